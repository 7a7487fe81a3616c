import type { TaxonGroup } from '@fernlark/contract';
import { describe, expect, it } from 'vitest';
import { createTaxon } from '../speciesTable';
import type { ContentTopic } from '../taxon';
import type { Traits } from '../traitsSchema';
import { describeTraits } from './traitSentences';

const CASES: [ContentTopic, TaxonGroup, Traits, string][] = [
  ['size', 'bird', { massG: 45.3 }, 'Adults weigh about {45 g}, roughly as much as a golf ball.'],
  [
    'size',
    'mammal',
    { lengthCm: 212, massG: 161_000 },
    'Adults measure about {2.1 m} in head and body and weigh about {160 kg}.',
  ],
  ['size', 'amphibian', { maxLengthCm: 2.9 }, 'Adults grow up to {29 mm} long.'],
  ['size', 'insect', { wingspanCm: [8.28, 13.9] }, 'Adults have a wingspan of {8.3-14 cm}.'],
  [
    'diet',
    'bird',
    { stapleFood: 'fruit', foods: ['seeds', 'nectar'] },
    'It eats mostly fruit, along with seeds and nectar.',
  ],
  ['diet', 'bird', { foods: ['fish', 'carrion'] }, 'Its diet is a mix of fish and carrion.'],
  ['diet', 'insect', { hostPlants: 'violets' }, 'Its caterpillars feed on violets.'],
  [
    'habitat',
    'bird',
    { mainHabitat: 'wetland', habitats: ['river'] },
    'It lives mainly in wetlands, but also along rivers.',
  ],

  ['range', 'mammal', { regions: ['Brazil', 'Peru'] }, 'It is found in Brazil and Peru.'],
  [
    'behaviour',
    'bird',
    { activity: 'diurnal', strata: ['canopy'] },
    'It finds most of its food in the treetops.',
  ],
  [
    'breeding',
    'bird',
    { nest: 'cup', broodSize: [4, 7], incubationDays: [12, 14] },
    'It builds a cup-shaped nest and lays 4–7 eggs, which hatch after 12–14 days.',
  ],
  [
    'breeding',
    'bird',
    { broodSize: [1, 1], incubationDays: [50, 50] },
    'The female lays a single egg, which hatches after about 50 days.',
  ],
  [
    'breeding',
    'bird',
    { nest: 'parasitic', broodSize: [1, 18] },
    'It lays its eggs in the nests of other birds, which raise its chicks.',
  ],
  [
    'breeding',
    'mammal',
    { bearsLiveYoung: true, broodSize: [1, 1], gestationDays: 182 },
    'The female gives birth to a single young, after a pregnancy of about 6 months.',
  ],
  ['lifespan', 'bird', { maxLifespanYears: 19.3 }, 'It has been recorded living for 19 years.'],
  ['conservation', 'bird', { iucnCategory: 'EX' }, 'The IUCN Red List rates it as Extinct.'],
  [
    'tips',
    'bird',
    { stapleFood: 'nectar' },
    'Wait near plants in full flower, as it returns to them for nectar.',
  ],
];

function createSpecies(taxonGroup: TaxonGroup, traits: Traits) {
  return createTaxon({ name: 'Genus species', commonName: 'Animal', traits }, taxonGroup);
}

describe('describeTraits', () => {
  it.each(CASES)('describes the %s of a %s with %j', (topic, taxonGroup, traits, expectedText) => {
    expect(describeTraits(createSpecies(taxonGroup, traits), topic)).toEqual([expectedText]);
  });

  it.each([...new Set(CASES.map(([topic]) => topic))])('has no %s text without a value', (topic) => {
    expect(describeTraits(createSpecies('bird', {}), topic)).toEqual([]);
  });

  it('gives a short lifespan in weeks', () => {
    const profileTraits = { diet: 'herbivore', activity: 'diurnal', migration: 'resident' } as const;
    expect(
      describeTraits(createSpecies('insect', {}), 'lifespan', {
        ...profileTraits,
        lifespanYears: [0.04, 0.12],
      }),
    ).toEqual(['Adults typically live for 2–6 weeks.']);
  });
});
