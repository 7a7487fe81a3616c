import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { taxonGroupSchema, type TaxonGroup } from '@fernlark/contract';
import { z } from 'zod';
import { parseDataFile } from './parseDataFile';
import { commonsPhotoSchema, getImageCredit } from './speciesPhotos';
import { TAXON_RANKS, type Taxon } from './taxon';
import { traitsSchema } from './traitsSchema';

const nameSchema = z.string().min(1);

const taxonRowSchema = z.strictObject({
  name: nameSchema,
  commonName: nameSchema,
  /** Absent for a species. */
  rank: z.enum(TAXON_RANKS).optional(),
  /** The `name` of the nearest wider group. */
  parent: nameSchema.optional(),
  synonyms: z.array(nameSchema).optional(),
  otherNames: z.array(nameSchema).optional(),
  code: nameSchema.optional(),
  commonness: z.number().min(0).max(100).optional(),
  photo: commonsPhotoSchema.optional(),
  traits: traitsSchema.optional(),
});
/** Compiled, because every cold start validates the whole table. */
const tableFileSchema = z.compile(z.array(taxonRowSchema), { strict: true });

export type TaxonRow = z.infer<typeof taxonRowSchema>;

export function getTableFilePath(dataDirectory: string, taxonGroup: TaxonGroup): string {
  return path.join(dataDirectory, 'species', `${taxonGroup}.json`);
}

/** A class, so that a cold start does not build thousands of `imageCredit` URLs. */
class TableTaxon implements Taxon {
  scientificName;
  commonName;
  rank;
  synonyms;
  otherCommonNames;
  lineage: Taxon[] = [];
  birdCode;
  commonness;
  traits;
  photo;
  taxonGroup;

  constructor(row: TaxonRow, taxonGroup: TaxonGroup) {
    this.scientificName = row.name;
    this.commonName = row.commonName;
    this.rank = row.rank ?? 'species';
    this.synonyms = row.synonyms ?? [];
    this.otherCommonNames = row.otherNames ?? [];
    this.birdCode = row.code ?? null;
    this.commonness = row.commonness ?? 0;
    this.traits = row.traits ?? {};
    this.photo = row.photo ?? null;
    this.taxonGroup = taxonGroup;
  }

  get imageCredit() {
    return this.photo && getImageCredit(this.photo);
  }
}

export function createTaxon(row: TaxonRow, taxonGroup: TaxonGroup): Taxon {
  return new TableTaxon(row, taxonGroup);
}

async function readTableFile(dataDirectory: string, taxonGroup: TaxonGroup): Promise<TaxonRow[]> {
  const filePath = getTableFilePath(dataDirectory, taxonGroup);
  // `toString` decodes in one pass; with an encoding, `readFile` decodes chunks and joins them.
  return parseDataFile(filePath, (await readFile(filePath)).toString(), tableFileSchema);
}

/** Reads and validates the table's files, and links each taxon to its wider groups. */
export async function loadSpeciesTable(dataDirectory: string): Promise<Taxon[]> {
  const entriesByName = new Map<string, { taxon: Taxon; parentName: string | undefined }>();
  for (const taxonGroup of taxonGroupSchema.options) {
    for (const row of await readTableFile(dataDirectory, taxonGroup)) {
      if (entriesByName.has(row.name)) throw new Error(`The species table lists ${row.name} twice.`);
      entriesByName.set(row.name, { taxon: createTaxon(row, taxonGroup), parentName: row.parent });
    }
  }

  // The members of a group share one array.
  const lineagesByParentName = new Map<string, Taxon[]>();
  function getLineage(parentName: string | undefined): Taxon[] {
    if (parentName === undefined) return [];
    const parent = entriesByName.get(parentName);
    if (!parent) throw new Error(`The species table lacks the parent ${parentName}.`);
    const lineage = lineagesByParentName.get(parentName) ?? [parent.taxon, ...getLineage(parent.parentName)];
    lineagesByParentName.set(parentName, lineage);
    return lineage;
  }

  return Array.from(entriesByName.values(), ({ taxon, parentName }) => {
    taxon.lineage = getLineage(parentName);
    return taxon;
  });
}
