import type { Taxon } from './taxon';

export type TaxonFinder = (name: string) => Taxon | null;

/** Splits `name` into lower-case words without accents or apostrophes, in British spelling. */
export function splitName(name: string): string[] {
  const plainName = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’ʻ]/gu, '')
    .replaceAll('gray', 'grey')
    .replaceAll('color', 'colour');
  return plainName.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns a key that is equal for names that differ only in case, accents, punctuation or spacing. */
export function getNameKey(name: string): string {
  return splitName(name).join('');
}

/** The kinds of name, by priority: a synonym of one taxon never hides the accepted name of another. */
const NAME_GETTERS: ((taxon: Taxon) => string[])[] = [
  (taxon) => [taxon.scientificName],
  (taxon) => taxon.synonyms,
  (taxon) => [taxon.commonName],
  (taxon) => taxon.otherCommonNames,
];

export function listNames(taxon: Taxon): string[] {
  return NAME_GETTERS.flatMap((getNames) => getNames(taxon));
}

function indexNameKeys(taxa: Taxon[]): Map<string, Taxon> {
  const commonestFirst = taxa.toSorted((first, second) => second.commonness - first.commonness);
  const taxaByKey = new Map<string, Taxon>();
  for (const getNames of NAME_GETTERS) {
    for (const taxon of commonestFirst) {
      for (const key of getNames(taxon).map(getNameKey)) if (!taxaByKey.has(key)) taxaByKey.set(key, taxon);
    }
  }
  return taxaByKey;
}

/** Labels and profiles spell scientific names exactly, so the costly index of keys is built only on demand. */
export function createTaxonFinder(taxa: Taxon[]): TaxonFinder {
  const taxaByScientificName = new Map<string, Taxon>();
  for (const taxon of taxa) {
    taxaByScientificName.set(taxon.scientificName, taxon);
    for (const synonym of taxon.synonyms) {
      if (!taxaByScientificName.has(synonym)) taxaByScientificName.set(synonym, taxon);
    }
  }
  let taxaByKey: Map<string, Taxon> | undefined;
  return (name) =>
    taxaByScientificName.get(name) ?? (taxaByKey ??= indexNameKeys(taxa)).get(getNameKey(name)) ?? null;
}
