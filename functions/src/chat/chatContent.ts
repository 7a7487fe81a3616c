import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { topicPlanSchema, type TopicPlan } from './topicPlan';

const wordsSchema = z.array(z.string().min(1));

const lexiconSchema = z.strictObject({
  /** Contractions, text speak and variant spellings, with their plain forms. */
  replacements: z.record(z.string(), z.string()).transform((record) => new Map(Object.entries(record))),
  /** Words that sentence retrieval ignores. */
  stopWords: wordsSchema,
  /** Words that sentence retrieval treats as equal. */
  synonyms: z.array(wordsSchema),
  /** Words that share a classifier feature, so that an example with one of them covers the others. */
  wordClasses: z.record(z.string(), wordsSchema),
});
export type Lexicon = z.infer<typeof lexiconSchema>;

/** An everyday animal word, such as "fox". The list runs from narrow kinds to wide ones. */
const animalKindSchema = z.strictObject({
  /** The first name is the kind's id. */
  names: z.tuple([z.string()], z.string()),
  /** Names of its young that imply the kind, such as "tadpole". */
  youngNames: wordsSchema.default([]),
  /** Names of its males or females that otherwise mean another kind, such as "cow" for a moose. */
  sexNames: wordsSchema.default([]),
  /** Scientific names of its members. The first that the catalog knows answers questions about the kind. */
  taxa: wordsSchema,
});
export type AnimalKind = z.infer<typeof animalKindSchema>;

const generalAnswerSchema = z.strictObject({
  /** When set, the answer applies only if the question or its subject is of one of these kinds. */
  kinds: wordsSchema.optional(),
  text: z.string().min(1),
});
export type GeneralAnswer = z.infer<typeof generalAnswerSchema>;

/** Unless noted, each map is keyed by intent. */
export interface ChatContent {
  lexicon: Lexicon;
  animalKinds: AnimalKind[];
  /** Everyday animal words, in the singular, that need no taxon in the catalog. */
  otherAnimalNames: Set<string>;
  topics: Map<string, TopicPlan>;
  generalAnswers: Map<string, GeneralAnswer>;
  /** Fixed replies, in which `{name}` stands for the species. */
  replies: Map<string, string>;
  /** Keyed by animal kind, narrowest first. `other` covers the other invertebrates, `unlisted` unknown species. */
  kindWarnings: Map<string, string>;
}

export function getChatDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'chat');
}

export async function readDataFile<Value>(filePath: string, schema: z.ZodType<Value>): Promise<Value> {
  return schema.parse(JSON.parse(await readFile(filePath, 'utf8')));
}

async function readRecordFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
): Promise<Map<string, Value>> {
  return new Map(Object.entries(await readDataFile(filePath, z.record(z.string(), schema))));
}

/** Merges the records of every file in `directory`, in file name order. */
export async function readRecordDirectory<Value>(
  directory: string,
  schema: z.ZodType<Value>,
): Promise<Map<string, Value>> {
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith('.json')).sort();
  const records = await Promise.all(
    fileNames.map((fileName) => readRecordFile(path.join(directory, fileName), schema)),
  );
  return new Map(records.flatMap((record) => [...record]));
}

export async function loadChatContent(dataDirectory: string): Promise<ChatContent> {
  const getPath = (name: string) => path.join(getChatDirectory(dataDirectory), name);
  const [lexicon, animalKinds, otherNames, topics, generalAnswers, replies, kindWarnings] = await Promise.all(
    [
      readDataFile(getPath('lexicon.json'), lexiconSchema),
      readDataFile(getPath('animalKinds.json'), z.array(animalKindSchema)),
      readDataFile(getPath('otherAnimalNames.json'), wordsSchema),
      readRecordFile(getPath('topics.json'), topicPlanSchema),
      readRecordDirectory(getPath('generalAnswers'), generalAnswerSchema),
      readRecordFile(getPath('replies.json'), z.string()),
      readRecordFile(getPath('kindWarnings.json'), z.string()),
    ],
  );
  const otherAnimalNames = new Set(otherNames);
  return { lexicon, animalKinds, otherAnimalNames, topics, generalAnswers, replies, kindWarnings };
}
