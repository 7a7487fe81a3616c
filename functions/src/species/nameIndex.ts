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

function indexNames(taxa: Taxon[], getKey: (name: string) => string): Map<string, Taxon> {
  const commonestFirst = taxa.toSorted((first, second) => second.commonness - first.commonness);
  const taxaByKey = new Map<string, Taxon>();
  for (const getNames of NAME_GETTERS) {
    for (const taxon of commonestFirst) {
      for (const key of getNames(taxon).map(getKey)) if (!taxaByKey.has(key)) taxaByKey.set(key, taxon);
    }
  }
  return taxaByKey;
}

/** Model labels are spelt exactly, so the costlier index of keys is built only when a name needs it. */
export function createTaxonFinder(taxa: Taxon[]): TaxonFinder {
  const taxaByName = indexNames(taxa, (name) => name);
  let taxaByKey: Map<string, Taxon> | undefined;
  return (name) =>
    taxaByName.get(name) ?? (taxaByKey ??= indexNames(taxa, getNameKey)).get(getNameKey(name)) ?? null;
}
