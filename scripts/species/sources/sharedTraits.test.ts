import { describe, expect, it } from 'vitest';
import { createDietTraits, parseIucnCategory } from './sharedTraits';

describe('parseIucnCategory', () => {
  it.each([
    ['CR (PE)', 'CR'],
    ['NT (as Bison bison)', 'NT'],
    ['Extinct in the Wild (EW)', 'EW'],
    ['Extinct', 'EX'],
    ['Endangered (EN) - Provisional', undefined],
    ['NE', undefined],
  ])('reads "%s"', (cell, expectedCategory) => {
    expect(parseIucnCategory(cell)).toBe(expectedCategory);
  });
});

describe('createDietTraits', () => {
  it('separates a staple from the other foods, and drops traces', () => {
    expect(
      createDietTraits([
        ['fruit', 3],
        ['invertebrates', 6.5],
        ['seeds', 0.5],
      ]),
    ).toEqual({
      diet: 'omnivore',
      stapleFood: 'invertebrates',
      foods: ['fruit'],
    });
  });

  it('has no staple when no food exceeds half of the diet', () => {
    expect(
      createDietTraits([
        ['fruit', 50],
        ['seeds', 50],
      ]),
    ).toEqual({ diet: 'herbivore', foods: ['fruit', 'seeds'] });
  });

  it('states nothing without weights', () => {
    expect(createDietTraits([['fruit', undefined]])).toEqual({});
  });
});
