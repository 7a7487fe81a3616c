import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { TaxonGroup } from '@fernlark/contract';
import { TAXON_RANKS, type TaxonRank } from '@fernlark/functions/src/species/taxon';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** A node of the one taxonomy that the three classifiers share. */
export interface PhotoTaxon {
  scientificName: string;
  /** Empty for a taxon that people have no name for. Such a taxon is never an answer. */
  commonName: string;
  rank: TaxonRank | 'kingdom';
  taxonGroup: TaxonGroup;
  /** The wider taxa that contain this one, nearest first. */
  lineage: PhotoTaxon[];
}

/** The meaning of one output row of a classifier. */
export interface ClassLabel {
  taxon: PhotoTaxon;
  /** A breed or a popular group within `taxon`, such as "Border Collie" or "Eagle"; otherwise empty. */
  variety: string;
}

export type ClassifierName = 'general' | 'bird' | 'insect';

export interface PhotoLabels {
  taxonByName: Map<string, PhotoTaxon>;
  /** Per classifier, the label of each output row that is an animal. */
  labelByRow: Record<ClassifierName, Map<number, ClassLabel>>;
}

export const TAXA_FILE = 'photo/taxa.tsv';
export const GENERAL_LABELS_FILE = 'photo/generalLabels.tsv';

const TAXON_GROUP_BY_CLASS: Record<string, TaxonGroup> = {
  Aves: 'bird',
  Mammalia: 'mammal',
  Amphibia: 'amphibian',
  Reptilia: 'reptile',
  Insecta: 'insect',
  Actinopterygii: 'fish',
  Chondrichthyes: 'fish',
  Coelacanthi: 'fish',
  Dipnoi: 'fish',
  Myxini: 'fish',
  Petromyzonti: 'fish',
};

export const taxonRecordSchema = z.object({
  scientificName: z.string().min(1),
  rank: z.enum([...TAXON_RANKS, 'kingdom']),
  parent: z.string(),
  commonName: z.string(),
});
export type TaxonRecord = z.infer<typeof taxonRecordSchema>;

const rowListSchema = z.string().transform((text) => (text === '' ? [] : text.split(' ').map(Number)));
const compiledTaxonSchema = taxonRecordSchema.extend({ birdRows: rowListSchema, insectRows: rowListSchema });

export const generalLabelSchema = z.object({
  row: z.coerce.number().int(),
  taxon: z.string().min(1),
  variety: z.string(),
});

export async function readTsvFile<Value>(filePath: string, schema: z.ZodType<Value>): Promise<Value[]> {
  return z.array(schema).parse(parse(await readFile(filePath), { columns: true, delimiter: '\t' }));
}

export async function readPhotoLabels(dataDirectory: string): Promise<PhotoLabels> {
  const [taxonRecords, generalLabels] = await Promise.all([
    readTsvFile(path.join(dataDirectory, TAXA_FILE), compiledTaxonSchema),
    readTsvFile(path.join(dataDirectory, GENERAL_LABELS_FILE), generalLabelSchema),
  ]);
  const taxonByName = new Map<string, PhotoTaxon>();
  const labelByRow: PhotoLabels['labelByRow'] = { general: new Map(), bird: new Map(), insect: new Map() };

  // The file lists each parent before its children.
  for (const { scientificName, commonName, rank, parent, birdRows, insectRows } of taxonRecords) {
    const parentTaxon = taxonByName.get(parent);
    const taxon: PhotoTaxon = {
      scientificName,
      commonName,
      rank,
      taxonGroup: TAXON_GROUP_BY_CLASS[scientificName] ?? parentTaxon?.taxonGroup ?? 'other',
      lineage: parentTaxon ? [parentTaxon, ...parentTaxon.lineage] : [],
    };
    taxonByName.set(scientificName, taxon);
    for (const row of birdRows) labelByRow.bird.set(row, { taxon, variety: '' });
    for (const row of insectRows) labelByRow.insect.set(row, { taxon, variety: '' });
  }
  for (const { row, taxon: scientificName, variety } of generalLabels) {
    const taxon = taxonByName.get(scientificName);
    if (!taxon) throw new Error(`${TAXA_FILE} lacks ${scientificName}. Run npm run photo-labels:compile.`);
    labelByRow.general.set(row, { taxon, variety });
  }
  return { taxonByName, labelByRow };
}

/** Lists every taxon that a photo can be answered with, each parent before its children. */
export async function listPhotoAnswerTaxa(dataDirectory: string): Promise<PhotoTaxon[]> {
  const { taxonByName } = await readPhotoLabels(dataDirectory);
  return [...taxonByName.values()].filter(({ commonName }) => commonName !== '');
}
