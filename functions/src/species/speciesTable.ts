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
const tableFileSchema = z.array(taxonRowSchema);

export type TaxonRow = z.infer<typeof taxonRowSchema>;

export function getTableFilePath(dataDirectory: string, taxonGroup: TaxonGroup): string {
  return path.join(dataDirectory, 'species', `${taxonGroup}.json`);
}

export function createTaxon(row: TaxonRow, taxonGroup: TaxonGroup): Taxon {
  return {
    scientificName: row.name,
    commonName: row.commonName,
    rank: row.rank ?? 'species',
    taxonGroup,
    synonyms: row.synonyms ?? [],
    otherCommonNames: row.otherNames ?? [],
    lineage: [],
    birdCode: row.code ?? null,
    commonness: row.commonness ?? 0,
    traits: row.traits ?? {},
    photo: row.photo ?? null,
    imageCredit: row.photo ? getImageCredit(row.photo) : null,
  };
}

/** Reads and validates the table's files, and links each taxon to its wider groups. */
export async function loadSpeciesTable(dataDirectory: string): Promise<Taxon[]> {
  const entriesByName = new Map<string, { taxon: Taxon; parentName: string | undefined }>();
  for (const taxonGroup of taxonGroupSchema.options) {
    const filePath = getTableFilePath(dataDirectory, taxonGroup);
    for (const row of parseDataFile(filePath, await readFile(filePath, 'utf8'), tableFileSchema)) {
      if (entriesByName.has(row.name)) throw new Error(`The species table lists ${row.name} twice.`);
      entriesByName.set(row.name, { taxon: createTaxon(row, taxonGroup), parentName: row.parent });
    }
  }

  return [...entriesByName.values()].map(({ taxon, parentName }) => {
    for (let name = parentName; name !== undefined;) {
      const ancestor = entriesByName.get(name);
      if (!ancestor || taxon.lineage.includes(ancestor.taxon)) {
        throw new Error(`Parent ${name} in the lineage of ${taxon.scientificName} is missing or circular.`);
      }
      taxon.lineage.push(ancestor.taxon);
      name = ancestor.parentName;
    }
    return taxon;
  });
}
