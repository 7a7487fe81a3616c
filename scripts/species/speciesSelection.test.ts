import { describe, expect, it } from 'vitest';
import type { SourceSpecies } from './sources/sourceSpecies';
import { selectSpecies, type SpeciesRequest } from './speciesSelection';

const BULLFROG: SourceSpecies = {
  name: 'Rana catesbeiana',
  taxonGroup: 'amphibian',
  family: 'Ranidae',
  order: 'Anura',
  commonNames: ['American Bullfrog'],
  synonyms: ['Lithobates catesbeianus'],
  traits: {},
};

function createRequest(scientificName: string, fields: Partial<SpeciesRequest> = {}): SpeciesRequest {
  return { scientificName, commonName: '', taxonGroup: 'amphibian', origin: 'sound', aliases: [], ...fields };
}

function selectNames(requests: SpeciesRequest[], extraNames: string[] = []): string[] {
  return selectSpecies([BULLFROG], requests, extraNames).map(({ source }) => source.name);
}

describe('selectSpecies', () => {
  it.each([
    ['a synonym', createRequest('Lithobates catesbeianus')],
    ['an alias', createRequest('Aquarana catesbeiana', { aliases: ['Rana catesbeiana'] })],
    ['a common name', createRequest('Aquarana catesbeiana', { commonName: 'American bullfrog' })],
  ])('matches a request by %s', (_kind, request) => {
    expect(selectNames([request])).toEqual(['Rana catesbeiana']);
  });

  it('merges a profile with the label of the same species', () => {
    const requests = [
      createRequest('Lithobates catesbeianus'),
      createRequest('Rana catesbeiana', { origin: 'profile' }),
    ];
    expect(selectSpecies([BULLFROG], requests, [])).toEqual([{ source: BULLFROG, requests }]);
  });

  it('keeps two sound labels apart where the checklist lumps them', () => {
    const names = ['Lithobates catesbeianus', 'Rana catesbeiana'];
    expect(selectNames(names.map((name) => createRequest(name)))).toEqual(names);
  });

  it('adds an extra name only when a checklist has it', () => {
    expect(selectNames([], ['Rana catesbeiana', 'Rana nova'])).toEqual(['Rana catesbeiana']);
  });
});
