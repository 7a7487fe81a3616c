import { LOW_CONFIDENCE, MAX_CANDIDATE_COUNT, MIN_CONFIDENCE, type RangeHint } from '@fernlark/contract';
import type { ScoredLabel } from '@fernlark/functions/src/identification/label';
import type { RangeModel } from '@fernlark/functions/src/identification/rangeModel';
import { applyRangePrior, type WithRangePrior } from '@fernlark/functions/src/identification/rangePrior';
import { MIN_RELEVANT_SCORE } from '@fernlark/functions/src/identification/ranking';
import type { ClassScore } from './photoClassifier';
import { getLikeliestScores, sumProbabilities } from './scoreFusion';
import { getDisplayName, getOwnClassScores, rollUpScores, type TaxonScore } from './taxonScores';

export type PhotoAnswer = WithRangePrior<ScoredLabel & TaxonScore>;

/**
 * A photo shows an animal when its `LEADING_CLASS_COUNT` likeliest animal classes reach this total. The total over
 * all classes does not tell: grass, wood or water spreads probability thinly over thousands of them.
 */
const MIN_LEADING_PROBABILITY = 0.18;
const LEADING_CLASS_COUNT = 10;
/** A wider group must hold this share of the animal total. */
const MIN_GROUP_SHARE = 0.6;
/** An uncertain species gives way to a group whose own classes, such as "seahorse", score this many times higher. */
const GROUP_PREFERENCE_RATIO = 2;

/** These live wherever people do, while the range model knows only their wild or feral populations. */
const DOMESTIC_SPECIES = new Set([
  'Bos taurus',
  'Canis familiaris',
  'Capra hircus',
  'Cavia porcellus',
  'Equus asinus',
  'Equus caballus',
  'Felis catus',
  'Gallus gallus',
  'Ovis aries',
  'Sus domesticus',
]);

function addLabel(taxonScore: TaxonScore): ScoredLabel & TaxonScore {
  const { scientificName, taxonGroup } = taxonScore.taxon;
  const label = { scientificName, commonName: getDisplayName(taxonScore), taxonGroup };
  return { ...taxonScore, label, score: taxonScore.probability };
}

function compareByConfidence(first: PhotoAnswer, second: PhotoAnswer): number {
  return second.confidence - first.confidence;
}

async function rankSpecies(
  taxonScores: TaxonScore[],
  rangeHint: RangeHint | null,
  rangeModel: RangeModel,
): Promise<PhotoAnswer[]> {
  const species = taxonScores
    .filter(({ taxon, probability }) => taxon.rank === 'species' && probability >= MIN_RELEVANT_SCORE)
    .map(addLabel);
  const labels = species.map(({ label }) => label);
  const occurrences = rangeHint ? await rangeModel.predictOccurrences(labels, rangeHint) : [];
  const wildOccurrences = labels.map(({ scientificName }, index) =>
    DOMESTIC_SPECIES.has(scientificName) ? null : (occurrences[index] ?? null),
  );
  return applyRangePrior(species, wildOccurrences).sort(compareByConfidence);
}

/** Returns the narrowest named group that is likely, or else the likeliest class. */
function findWiderGroup(taxonScores: TaxonScore[], animalProbability: number): TaxonScore | undefined {
  const groups = taxonScores.filter(
    ({ taxon, probability }) =>
      taxon.rank !== 'species' && taxon.commonName !== '' && probability > MIN_CONFIDENCE,
  );
  const [narrowestGroup] = groups
    .filter(({ probability }) => probability >= MIN_GROUP_SHARE * animalProbability)
    .sort((first, second) => second.taxon.lineage.length - first.taxon.lineage.length);
  return narrowestGroup ?? groups.find(({ taxon }) => taxon.rank === 'class');
}

function isLikelySpecies({ confidence, score }: PhotoAnswer, taxonScores: TaxonScore[]): boolean {
  if (confidence <= MIN_CONFIDENCE) return false;
  return (
    score >= LOW_CONFIDENCE ||
    taxonScores.every(
      (other) =>
        other.taxon.rank === 'species' ||
        sumProbabilities(getOwnClassScores(other)) < GROUP_PREFERENCE_RATIO * score,
    )
  );
}

/**
 * Returns the answers by descending confidence, or none for a photo without an animal. The first is a species or,
 * if no species is likely, a wider group, and exceeds `MIN_CONFIDENCE`. The others are the next likeliest species.
 */
export async function selectAnswers(
  scores: ClassScore[],
  rangeHint: RangeHint | null,
  rangeModel: RangeModel,
): Promise<PhotoAnswer[]> {
  if (sumProbabilities(getLikeliestScores(scores, LEADING_CLASS_COUNT)) < MIN_LEADING_PROBABILITY) return [];

  const taxonScores = rollUpScores(scores);
  const species = await rankSpecies(taxonScores, rangeHint, rangeModel);
  const hasLikelySpecies = species[0] !== undefined && isLikelySpecies(species[0], taxonScores);
  const group = hasLikelySpecies ? undefined : findWiderGroup(taxonScores, sumProbabilities(scores));
  // Strong matches are taken first, so that the range prior cannot push one off the list.
  const answers = [
    ...applyRangePrior(group ? [addLabel(group)] : [], []),
    ...species.filter(({ score }) => score >= LOW_CONFIDENCE),
    ...species.filter(({ score }) => score < LOW_CONFIDENCE),
  ].slice(0, MAX_CANDIDATE_COUNT);
  return answers.some(({ confidence }) => confidence > MIN_CONFIDENCE)
    ? answers.sort(compareByConfidence)
    : [];
}
