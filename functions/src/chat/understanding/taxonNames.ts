import { listNames } from '@fernlark/functions/src/species/nameIndex';
import type { SpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import type { Taxon } from '@fernlark/functions/src/species/taxon';
import { splitWords } from './questionText';

/** `name` is in lower case, with single spaces between its words. */
export type CasualNameFinder = (name: string) => Taxon | null;

/** Indexes the profiled species by each ending of their names: "blue tit" and "tit" for the Eurasian Blue Tit. */
function indexNameEndings(catalog: SpeciesCatalog): Map<string, Taxon> {
  const commonestLast = catalog.taxa
    .filter((taxon) => taxon.rank === 'species' && catalog.hasProfile(taxon))
    .sort((first, second) => first.commonness - second.commonness);
  return new Map(
    commonestLast.flatMap((taxon) =>
      [taxon.commonName, ...taxon.otherCommonNames]
        .map(splitWords)
        .flatMap((words) => words.map((_, index) => [words.slice(index).join(' '), taxon] as const)),
    ),
  );
}

/** Returns a finder for names as people say them, which often leave out "Eurasian" or "Common". */
export function createCasualNameFinder(catalog: SpeciesCatalog): CasualNameFinder {
  const speciesByEnding = indexNameEndings(catalog);

  return (name) => {
    const taxon = catalog.findTaxon(name);
    // The catalog ignores spaces, so "red throat" would find the Redthroat.
    const wordCount = name.split(' ').length;
    const isMatch =
      taxon &&
      listNames(taxon).some(
        (other) =>
          splitWords(other).length >= wordCount && splitWords(other).join('') === name.replaceAll(' ', ''),
      );
    if (isMatch && taxon.rank === 'species') return taxon;
    // Many genera share a name such as "Warbler", so that name stands for the family.
    const group = isMatch && (taxon.rank === 'genus' ? taxon.lineage[0] : taxon);
    return speciesByEnding.get(name) ?? (group || null);
  };
}
