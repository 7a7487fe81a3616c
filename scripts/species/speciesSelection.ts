import { getNameKey } from '@fernlark/functions/src/species/nameIndex';
import type { TaxonLabel } from '@fernlark/functions/src/species/taxon';
import type { SourceSpecies } from './sources/sourceSpecies';

/** A species that a model's label or a profile needs in the table. */
export interface SpeciesRequest extends TaxonLabel {
  origin: 'sound' | 'photo' | 'profile';
  aliases: string[];
  /** The nearest wider group above the genus, where the origin gives one. */
  parent?: string;
}

export interface SelectedSpecies {
  source: SourceSpecies;
  requests: SpeciesRequest[];
}

function getCommonNameKey({ taxonGroup }: Pick<TaxonLabel, 'taxonGroup'>, commonName: string): string {
  return `${taxonGroup} ${getNameKey(commonName)}`;
}

function createUnlistedSpecies({ scientificName, taxonGroup }: TaxonLabel): SourceSpecies {
  return {
    name: scientificName,
    taxonGroup,
    family: undefined,
    order: undefined,
    commonNames: [],
    synonyms: [],
    traits: {},
  };
}

/**
 * Matches each request to a checklist's species, by scientific name, synonym or common name, and returns those
 * species with the ones named in `extraNames`. A request without a match becomes a species of its own.
 */
export function selectSpecies(
  checklist: SourceSpecies[],
  requests: SpeciesRequest[],
  extraNames: string[],
): SelectedSpecies[] {
  const sourcesByName = new Map<string, SourceSpecies>([
    ...checklist.flatMap((source) =>
      source.commonNames.slice(0, 1).map((name) => [getCommonNameKey(source, name), source] as const),
    ),
    ...checklist.flatMap((source) => source.synonyms.map((name) => [name, source] as const)),
    ...checklist.map((source) => [source.name, source] as const),
  ]);
  const soundNames = new Set(
    requests.filter(({ origin }) => origin === 'sound').map(({ scientificName }) => scientificName),
  );
  const requestsBySource = new Map<SourceSpecies, SpeciesRequest[]>();

  /** The sound model tells its labels apart, so two of them never share a row, even where a checklist lumps them. */
  function isTakenByOtherSoundLabel(source: SourceSpecies, request: SpeciesRequest): boolean {
    if (request.origin !== 'sound' || source.name === request.scientificName) return false;
    return (
      soundNames.has(source.name) ||
      (requestsBySource.get(source) ?? []).some(({ origin }) => origin === 'sound')
    );
  }

  for (const request of requests) {
    const commonNameKey = getCommonNameKey(request, request.commonName);
    const source =
      [request.scientificName, ...request.aliases, ...(request.commonName ? [commonNameKey] : [])]
        .map((name) => sourcesByName.get(name))
        .find(
          (match) => match?.taxonGroup === request.taxonGroup && !isTakenByOtherSoundLabel(match, request),
        ) ?? createUnlistedSpecies(request);
    requestsBySource.set(source, [...(requestsBySource.get(source) ?? []), request]);
    sourcesByName.set(request.scientificName, source);
    for (const alias of request.aliases) if (!sourcesByName.has(alias)) sourcesByName.set(alias, source);
  }

  for (const name of extraNames) {
    const source = sourcesByName.get(name);
    if (source && source.commonNames.length > 0 && !requestsBySource.has(source))
      requestsBySource.set(source, []);
  }
  return [...requestsBySource].map(([source, sourceRequests]) => ({ source, requests: sourceRequests }));
}
