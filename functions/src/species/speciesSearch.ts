import { splitName } from './nameIndex';
import type { Taxon } from './taxon';

/** Each result may carry a photo of about 25 KB, which sets the size of the response. */
const SEARCH_RESULT_COUNT = 10;

/** Added to a taxon's popularity, which runs from 0 to 130. */
const MATCH_SCORES = { wholeName: 400, wholeWords: 240, wordPrefix: 200, substring: 0 };
const NAME_START_BONUS = 5;
const SECONDARY_NAME_PENALTY = 50;
const PROFILE_BONUS = 30;
/** The commonness assumed for a profiled species that the source of commonness lacks. */
const PROFILED_COMMONNESS = 95;

interface SearchEntry {
  taxon: Taxon;
  /** The words of one of the taxon's names, joined without spaces. */
  key: string;
  /** The index in `key` at which each word starts, and the key's length. */
  wordBoundaries: number[];
  baseScore: number;
}

function createEntries(taxon: Taxon, hasProfile: boolean): SearchEntry[] {
  const isProfiledSpecies = hasProfile && taxon.rank === 'species';
  const popularity = isProfiledSpecies
    ? (taxon.commonness || PROFILED_COMMONNESS) + PROFILE_BONUS
    : taxon.commonness;
  const names = [taxon.commonName, taxon.scientificName, ...taxon.otherCommonNames, ...taxon.synonyms];
  return names.map((name, index) => {
    let key = '';
    const wordBoundaries = [0, ...splitName(name).map((word) => (key += word).length)];
    return { taxon, key, wordBoundaries, baseScore: popularity - (index === 0 ? 0 : SECONDARY_NAME_PENALTY) };
  });
}

function scoreMatch({ key, wordBoundaries }: SearchEntry, queryKey: string): number {
  if (key === queryKey) return MATCH_SCORES.wholeName;
  const startIndex = wordBoundaries.find((boundary) => key.startsWith(queryKey, boundary));
  if (startIndex === undefined) return MATCH_SCORES.substring;
  const endsAtBoundary = wordBoundaries.includes(startIndex + queryKey.length);
  return (
    (endsAtBoundary ? MATCH_SCORES.wholeWords : MATCH_SCORES.wordPrefix) +
    (startIndex === 0 ? NAME_START_BONUS : 0)
  );
}

/** Leaves out genera and any group that repeats the name of a species or of a wider group. */
function selectSearchableTaxa(taxa: Taxon[]): Taxon[] {
  const species = taxa.filter(({ rank }) => rank === 'species');
  const usedNames = new Set(species.map(({ commonName }) => commonName));
  const groups = taxa
    .filter(
      ({ rank, commonName, scientificName }) =>
        !['species', 'genus'].includes(rank) && commonName !== scientificName,
    )
    .sort((first, second) => first.lineage.length - second.lineage.length)
    .filter(({ commonName }) => !usedNames.has(commonName) && usedNames.add(commonName));
  return [...species, ...groups];
}

/** Returns a search for the taxa that have every word of the query in one name, best match first. */
export function createTaxonSearch(
  taxa: Taxon[],
  hasProfile: (taxon: Taxon) => boolean,
): (query: string) => Taxon[] {
  let entries: SearchEntry[] | undefined;
  return (query) => {
    const queryWords = splitName(query);
    if (queryWords.length === 0) return [];
    const queryKey = queryWords.join('');
    entries ??= selectSearchableTaxa(taxa).flatMap((taxon) => createEntries(taxon, hasProfile(taxon)));
    const rankedTaxa = entries
      .filter(({ key }) => queryWords.every((word) => key.includes(word)))
      .map((entry) => ({ taxon: entry.taxon, score: entry.baseScore + scoreMatch(entry, queryKey) }))
      .sort((first, second) => second.score - first.score)
      .map(({ taxon }) => taxon);
    return [...new Set(rankedTaxa)].slice(0, SEARCH_RESULT_COUNT);
  };
}
