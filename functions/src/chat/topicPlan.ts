import type { ContentTopic } from '@fernlark/functions/src/species/taxon';
import { z } from 'zod';

/** Every topic of the species content, in the order in which "tell me more" offers them. */
export const CONTENT_TOPICS = [
  'highlight',
  'behaviour',
  'diet',
  'voice',
  'breeding',
  'habitat',
  'migration',
  'appearance',
  'sexes',
  'range',
  'threats',
  'size',
  'lifespan',
  'activity',
  'conservation',
  'lookAlikes',
  'tips',
  'safety',
  'caution',
] as const satisfies ContentTopic[];

const contentTopicsSchema = z.array(z.enum(CONTENT_TOPICS));
/** A pattern matches from the start of a word, so that "sting" misses "nesting". */
const patternSchema = z.string().transform((source) => new RegExp(`\\b(?:${source})`, 'i'));

/** How to answer one kind of question about a species. */
export const topicPlanSchema = z.strictObject({
  /** Completes "I have no notes on … for the Barn Owl". */
  label: z.string(),
  /** The content topics that may hold the answer, best first. */
  sources: contentTopicsSchema,
  /** Each source contributes a sentence. By default one source gives the whole answer. */
  combinesSources: z.boolean().optional(),
  /** A sentence answers only if it matches. */
  cue: patternSchema.optional(),
  /** Matching sentences are preferred, and a supplement must match. */
  rankingCue: patternSchema.optional(),
  /** A sentence answers only if it shares a keyword with the question. */
  needsKeyword: z.boolean().optional(),
  /** The sources describe but give no reasons, which the answer to a "why" question admits. */
  cannotExplain: z.boolean().optional(),
  /** Offered when the answer is not known, and after "tell me more". */
  related: contentTopicsSchema.default([]),
  /** Answers by animal kind, used when the species' own content has none. The first matching kind wins. */
  notes: z.record(z.string(), z.string()).default({}),
  /** The note opens the answer even when the species' own content has one. */
  addsNote: z.boolean().optional(),
  /** The first related text follows a note that stands alone. */
  addsRelatedText: z.boolean().optional(),
  lead: z.string().optional(),
  /** Opens the answer when no sentence answers. `{name}` stands for the species. */
  leadWithoutFacts: z.string().optional(),
  /** The answer has the species' caution, or the warning on its kind. See `selectSafetyFacts`. */
  warns: z.boolean().optional(),
  /** The species' own first sentence on this topic rounds the answer off. */
  supplement: z.enum(CONTENT_TOPICS).optional(),
  advice: z.string().optional(),
  /** Ids of general answers that replace the plan for the kinds that they cover. */
  redirects: z.array(z.string()).default([]),
  /** If a yes-or-no question matches `question`, an answer that matches `yes` or `no` opens with that word. */
  verdicts: z
    .array(z.strictObject({ question: patternSchema, yes: patternSchema, no: patternSchema }))
    .default([]),
  /**
   * The intent that a short follow-up continues with. A key is `where`, `when`, `count`, `duration` or `reason`,
   * or the intent that an elliptical question such as "and in winter?" would have on its own.
   */
  followUps: z.record(z.string(), z.string()).default({}),
  variesByBreed: z.boolean().optional(),
});

export type TopicPlan = z.infer<typeof topicPlanSchema>;
