import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const rowSchema = z.object({
  file: z.string().min(1),
  scientific_name: z.string(),
  common_name: z.string(),
  taxon_group: z.string().min(1),
  label_level: z.enum(['species', 'group', 'multi', 'none']).optional(),
  source_repo: z.string().default(''),
});

export interface EvaluationItem {
  filePath: string;
  /** `none` holds no animal, `group` has only a known taxon group, and `multi` holds several species. */
  labelLevel: 'species' | 'group' | 'multi' | 'none';
  /** For each labelled species, its accepted scientific names. */
  expectedSpecies: string[][];
  commonName: string;
  taxonGroup: string;
  sourceRepository: string;
}

/** Reads `manifest.csv` in `directory`. */
export async function readManifest(directory: string): Promise<EvaluationItem[]> {
  const records = parse(await readFile(path.join(directory, 'manifest.csv')), { columns: true, bom: true });
  return z
    .array(rowSchema)
    .parse(records)
    .map((row) => ({
      filePath: path.join(directory, row.file),
      labelLevel: row.taxon_group === 'none' ? 'none' : (row.label_level ?? 'species'),
      expectedSpecies: row.scientific_name.split(';').map((names) => names.split('|')),
      commonName: row.common_name,
      taxonGroup: row.taxon_group,
      sourceRepository: row.source_repo,
    }));
}
