/** The general model decides the group, since a specialist names a species for any image. A specialist refines it. */
import type { TaxonGroup } from '@fernlark/contract';
import type { ClassScore } from './photoClassifier';
import type { PhotoTaxon } from './photoLabels';

/** The share of the general model's probability for a group that the group's specialist redistributes. */
const BIRD_MODEL_WEIGHT = 0.85;
const INSECT_MODEL_WEIGHT = 0.7;

export function sumProbabilities(scores: ClassScore[]): number {
  return scores.reduce((sum, { probability }) => sum + probability, 0);
}

export function getLikeliestScores(scores: ClassScore[], count: number): ClassScore[] {
  return scores.toSorted((first, second) => second.probability - first.probability).slice(0, count);
}

export function scaleScores(scores: ClassScore[], factor: number): ClassScore[] {
  return scores.map((score) => ({ ...score, probability: score.probability * factor }));
}

export function filterByGroup(scores: ClassScore[], taxonGroup: TaxonGroup): ClassScore[] {
  return scores.filter(({ taxon }) => taxon.taxonGroup === taxonGroup);
}

/** Adds `specialistScores` and takes as much probability from the other scores of `taxonGroup`. */
function moveProbability(scores: ClassScore[], taxonGroup: TaxonGroup, specialistScores: ClassScore[]) {
  const groupScores = filterByGroup(scores, taxonGroup);
  return [
    ...scores.filter(({ taxon }) => taxon.taxonGroup !== taxonGroup),
    ...scaleScores(groupScores, 1 - sumProbabilities(specialistScores) / sumProbabilities(groupScores)),
    ...specialistScores,
  ];
}

export function fuseBirdScores(scores: ClassScore[], birdScores: ClassScore[]): ClassScore[] {
  const birdProbability = sumProbabilities(filterByGroup(scores, 'bird'));
  return moveProbability(scores, 'bird', scaleScores(birdScores, BIRD_MODEL_WEIGHT * birdProbability));
}

function findOrder(taxon: PhotoTaxon): PhotoTaxon | undefined {
  return [taxon, ...taxon.lineage].find(({ rank }) => rank === 'order');
}

/** The insect model knows few species, so each counts only as far as the general model supports its order. */
export function fuseInsectScores(scores: ClassScore[], insectScores: ClassScore[]): ClassScore[] {
  const probabilityByOrder = new Map<PhotoTaxon | undefined, number>();
  for (const { taxon, probability } of filterByGroup(scores, 'insect')) {
    const order = findOrder(taxon);
    probabilityByOrder.set(order, (probabilityByOrder.get(order) ?? 0) + probability);
  }
  const anyOrderProbability = probabilityByOrder.get(undefined) ?? 0;
  const weightedScores = insectScores.map((score) => {
    const support = (probabilityByOrder.get(findOrder(score.taxon)) ?? 0) + anyOrderProbability;
    return { ...score, probability: INSECT_MODEL_WEIGHT * support * score.probability };
  });
  return moveProbability(scores, 'insect', weightedScores);
}
