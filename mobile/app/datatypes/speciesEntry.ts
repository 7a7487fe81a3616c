import { isIdentified, type Find, type IdentifiedFind } from './find';

export interface SpeciesEntry {
  firstFind: IdentifiedFind;
  findCount: number;
}

/** One entry per species, the most recently discovered first. `finds` is sorted newest first. */
export function listSpecies(finds: readonly Find[]): SpeciesEntry[] {
  const entries = new Map<string, SpeciesEntry>();
  for (const find of finds.filter(isIdentified).reverse()) {
    const entry = entries.get(find.species.scientificName);
    if (entry) entry.findCount += 1;
    else entries.set(find.species.scientificName, { firstFind: find, findCount: 1 });
  }
  return [...entries.values()].reverse();
}

export function getFindsOfSpecies(finds: readonly Find[], scientificName: string): Find[] {
  return finds.filter((find) => find.species?.scientificName === scientificName);
}
