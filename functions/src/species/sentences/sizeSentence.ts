import type { SpeciesProfile } from '@fernlark/functions/src/species/profileSchema';
import type { Taxon } from '@fernlark/functions/src/species/taxon';
import type { Range } from '@fernlark/functions/src/species/traitsSchema';
import { createLengthToken, createMassToken, joinPhrases } from './wording';

const REFERENCE_MASSES_G = {
  'a teaspoon of sugar': 4,
  'a pencil': 6,
  'a house key': 9,
  'an AAA battery': 11.5,
  'a compact disc': 16,
  'an AA battery': 23,
  'a slice of bread': 35,
  'a golf ball': 46,
  'a tennis ball': 58,
  'a pack of cards': 95,
  'a banana': 120,
  'an apple': 180,
  'a block of butter': 250,
  'a full can of drink': 370,
  'a basketball': 600,
  'a loaf of bread': 800,
  'a bag of sugar': 1000,
  'a pineapple': 1500,
  'a house cat': 4500,
  'an adult person': 70_000,
};
const REFERENCE_MASS_TOLERANCE = 0.15;

function findReferenceObject(massG: number): string | undefined {
  return Object.entries(REFERENCE_MASSES_G).find(
    ([, referenceG]) => Math.abs(massG / referenceG - 1) <= REFERENCE_MASS_TOLERANCE,
  )?.[0];
}

/** A table's mean reads "about {14 cm}", and a profile's range "{12-14 cm}". */
function formatEstimate(value: number | Range, createToken: (value: number | Range) => string): string {
  const isSingleValue = typeof value === 'number' || value[0] === value[1];
  return `${isSingleValue ? 'about ' : ''}${createToken(value)}`;
}

function describeLength(taxon: Taxon, profileLengthCm: Range | undefined): string | null {
  const { maxLengthCm, lengthCm = profileLengthCm } = taxon.traits;
  if (maxLengthCm) {
    const isTurtle = taxon.lineage.some((group) => group.scientificName === 'Testudines');
    return `${isTurtle ? 'have a shell' : 'grow'} up to ${createLengthToken(maxLengthCm)} long`;
  }
  if (!lengthCm) return null;
  const length = formatEstimate(lengthCm, createLengthToken);
  return taxon.taxonGroup === 'mammal' ? `measure ${length} in head and body` : `are ${length} long`;
}

/** Each measurement comes from the table where it has one, and otherwise from `profileTraits`. */
export function describeSize(taxon: Taxon, profileTraits?: SpeciesProfile['traits']): string | null {
  const { massG = profileTraits?.massG, wingspanCm = profileTraits?.wingspanCm } = taxon.traits;
  const clauses = [
    describeLength(taxon, profileTraits?.lengthCm),
    wingspanCm && `have a wingspan of ${formatEstimate(wingspanCm, createLengthToken)}`,
    massG && `weigh ${formatEstimate(massG, createMassToken)}`,
  ].filter((clause) => typeof clause === 'string');
  if (clauses.length === 0) return null;

  const referenceObject = clauses.length === 1 && typeof massG === 'number' && findReferenceObject(massG);
  return `Adults ${joinPhrases(clauses)}${referenceObject ? `, roughly as much as ${referenceObject}` : ''}.`;
}
