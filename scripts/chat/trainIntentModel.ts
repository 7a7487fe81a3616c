import {
  computeDotProduct,
  computeSoftmax,
  WEIGHT_STEP,
  type IntentModel,
} from '@fernlark/functions/src/chat/understanding/intentModel';
import { EMBEDDING_SIZE } from '@fernlark/functions/src/chat/understanding/sentenceEncoder';
import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import type { TrainingSet } from './trainingSamples';

const EPOCH_COUNT = 8;
const EMBEDDING_LEARNING_RATE = 1.2;
const FEATURE_LEARNING_RATE = 0.25;
/** Hiding features at random stops the model from relying on one exact wording. */
const FEATURE_DROPOUT = 0.25;
/** Smaller gradients are skipped, which leaves most intents untouched by most samples. */
const MIN_GRADIENT = 0.002;
/** A refusal has no vocabulary of its own, so it also learns which words speak against it. */
const REFUSAL_INTENT = 'off_topic';

/** The weights of one feature, by intent index. Only intents whose samples have the feature get one. */
type FeatureRow = Map<number, number>;

function createFeatureRows({ samples }: TrainingSet, intents: string[]): Map<string, FeatureRow> {
  const rows = new Map<string, FeatureRow>();
  for (const { intent, features } of samples) {
    for (const feature of features) {
      const row = rows.get(feature) ?? new Map([[intents.indexOf(REFUSAL_INTENT), 0]]);
      rows.set(feature, row.set(intents.indexOf(intent), 0));
    }
  }
  return rows;
}

function quantizeWeight(weight: number): number {
  return Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_STEP)));
}

function formatFeatureRow(row: FeatureRow): string {
  return [...row]
    .filter(([, weight]) => Math.abs(quantizeWeight(weight)) > 1)
    .map(([intentIndex, weight]) => `${intentIndex}:${quantizeWeight(weight)}`)
    .join(' ');
}

function addScaledVector(target: Float32Array, vector: Float32Array, factor: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] ?? 0) + factor * (vector[index] ?? 0);
  }
}

/** Fits the model by seeded stochastic gradient descent, with a learning rate that decays to zero. */
export function trainIntentModel(
  trainingSet: TrainingSet,
  embeddings: Map<string, Float32Array>,
): IntentModel {
  const random = randomLcg(0.5);
  const intents = [...new Set(trainingSet.samples.map(({ intent }) => intent))];
  const embeddingRows = intents.map(() => new Float32Array(EMBEDDING_SIZE));
  const featureRows = createFeatureRows(trainingSet, intents);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const decay = 1 - epoch / EPOCH_COUNT;
    for (const { intent, text, features } of shuffler(random)([...trainingSet.samples])) {
      const embedding = embeddings.get(text);
      if (!embedding) throw new Error(`embeddings has no entry for "${text}".`);
      const activeRows = features
        .filter(() => random() >= FEATURE_DROPOUT)
        .flatMap((feature) => featureRows.get(feature) ?? []);

      const logits = embeddingRows.map((row) => computeDotProduct(row, embedding));
      for (const row of activeRows) {
        row.forEach((weight, index) => (logits[index] = (logits[index] ?? 0) + weight));
      }
      computeSoftmax(logits).forEach((probability, index) => {
        const gradient = (intents[index] === intent ? 1 : 0) - probability;
        const embeddingRow = embeddingRows[index];
        if (!embeddingRow || Math.abs(gradient) < MIN_GRADIENT) return;
        addScaledVector(embeddingRow, embedding, gradient * decay * EMBEDDING_LEARNING_RATE);
        for (const row of activeRows) {
          const weight = row.get(index);
          if (weight !== undefined) row.set(index, weight + gradient * decay * FEATURE_LEARNING_RATE);
        }
      });
    }
  }

  return {
    trainingHash: trainingSet.hash,
    vocabulary: trainingSet.vocabulary.join(' '),
    embeddingWeights: Object.fromEntries(
      intents.map((intent, index) => [
        intent,
        Buffer.from(Int8Array.from(embeddingRows[index] ?? [], quantizeWeight).buffer).toString('base64'),
      ]),
    ),
    // Every feature is present at inference, so the weights shrink by the share that training kept.
    featureWeights: Object.fromEntries(
      [...featureRows]
        .map(([feature, row]) => {
          const scaledRow = new Map(
            [...row].map(([index, weight]) => [index, weight * (1 - FEATURE_DROPOUT)]),
          );
          return [feature, formatFeatureRow(scaledRow)] as const;
        })
        .filter(([, pairs]) => pairs !== ''),
    ),
  };
}
