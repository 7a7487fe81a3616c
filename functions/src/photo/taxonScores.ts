import type { ClassScore } from './photoClassifier';
import type { PhotoTaxon } from './photoLabels';
import { sumProbabilities } from './scoreFusion';

export interface TaxonScore {
  taxon: PhotoTaxon;
  /** The sum over `classScores`. */
  probability: number;
  /** The classes of the taxon itself and of every taxon within it. */
  classScores: ClassScore[];
}

/** A variety names the answer when it holds this share of the taxon's probability. */
const MIN_VARIETY_SHARE = 0.5;

/** Sums the class probabilities up every rank, and returns the taxa by descending probability. */
export function rollUpScores(scores: ClassScore[]): TaxonScore[] {
  const scoreByTaxon = new Map<PhotoTaxon, TaxonScore>();
  for (const score of scores) {
    for (const taxon of [score.taxon, ...score.taxon.lineage]) {
      const taxonScore = scoreByTaxon.get(taxon) ?? { taxon, probability: 0, classScores: [] };
      // Rounding can take a sum of float32 values above 1.
      taxonScore.probability = Math.min(1, taxonScore.probability + score.probability);
      taxonScore.classScores.push(score);
      scoreByTaxon.set(taxon, taxonScore);
    }
  }
  return [...scoreByTaxon.values()].sort((first, second) => second.probability - first.probability);
}

/** Returns the classes that stand for the taxon as a whole, not for a taxon within it. */
export function getOwnClassScores({ taxon, classScores }: TaxonScore): ClassScore[] {
  return classScores.filter((score) => score.taxon === taxon);
}

/** A breed is added to its species, as in "Dog (Beagle)". A popular group, such as "Eagle", replaces its family's name. */
export function getDisplayName(taxonScore: TaxonScore): string {
  const { taxon, probability } = taxonScore;
  const varietyScores = getOwnClassScores(taxonScore).filter(({ variety }) => variety !== '');
  const variety = varietyScores.find(
    (score) =>
      sumProbabilities(varietyScores.filter((other) => other.variety === score.variety)) >
      MIN_VARIETY_SHARE * probability,
  )?.variety;
  if (variety === undefined) return taxon.commonName;
  return taxon.rank === 'species' ? `${taxon.commonName} (${variety})` : variety;
}
