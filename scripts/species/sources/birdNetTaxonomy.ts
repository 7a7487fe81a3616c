import { z } from 'zod';
import { parseQuantity, splitCell } from './cellValues';
import { indexSourceRows, readSourceRows, readSourceText } from './sourceFiles';

export interface BirdNetTaxonomy {
  /** Returns the older scientific names of the species that BirdNET calls `name`. */
  getAliases: (name: string) => string[];
  findCommonness: (names: string[]) => number | undefined;
  findBirdCode: (names: string[]) => string | undefined;
}

export function loadBirdNetTaxonomy(): BirdNetTaxonomy {
  const findRow = indexSourceRows(readSourceRows('taxonomy/birdnet_taxonomy.csv'), (row) =>
    row('scientific_name'),
  );
  const renamings = Object.entries(
    z.record(z.string(), z.string()).parse(JSON.parse(readSourceText('taxonomy/openfauna_aliases.json'))),
  );
  return {
    getAliases: (name) => [
      ...splitCell(findRow([name])?.('scientific_name_aliases'), '|'),
      ...renamings.filter(([, newName]) => newName === name).map(([oldName]) => oldName),
    ],
    findCommonness: (names) => parseQuantity(findRow(names)?.('commonness')),
    findBirdCode: (names) => findRow(names)?.('ebird_code') || undefined,
  };
}
