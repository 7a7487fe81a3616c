import {
  computeDotProduct,
  computeSoftmax,
  subtractVector,
  WEIGHT_STEP,
  type IntentModel,
} from '@fernlark/functions/src/chat/understanding/intentModel';
import { EMBEDDING_SIZE } from '@fernlark/functions/src/chat/understanding/sentenceEncoder';
import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import type { TrainingSet } from './trainingSamples';

const EPOCH_COUNT = 10;
const EMBEDDING_LEARNING_RATE = 1.2;
const FEATURE_LEARNING_RATE = 2;
/** A feature's learning rate falls with this power of its sample count, so that rare words still count. */
const FREQUENCY_EXPONENT = -0.4;
/** Hiding features at random stops the model from relying on one exact wording. */
const FEATURE_DROPOUT = 0.5;
/** Smaller gradients are skipped, which leaves most intents untouched by most samples. */
const MIN_GRADIENT = 0.002;
/** A refusal has no vocabulary of its own, so it also learns which words speak against it. */
const REFUSAL_INTENT = 'off_topic';

interface FeatureRow {
  /** By intent index. Only intents whose samples have the feature get a weight. */
  weights: Map<number, number>;
  sampleCount: number;
}

function createFeatureRows({ samples }: TrainingSet, intents: string[]): Map<string, FeatureRow> {
  const rows = new Map<string, FeatureRow>();
  for (const { intent, features } of samples) {
    for (const feature of features) {
      const row = rows.get(feature) ?? {
        weights: new Map([[intents.indexOf(REFUSAL_INTENT), 0]]),
        sampleCount: 0,
      };
      row.weights.set(intents.indexOf(intent), 0);
      row.sampleCount++;
      rows.set(feature, row);
    }
  }
  return rows;
}

function listOffTopicWords({ samples }: TrainingSet): string[] {
  const listWords = (isRefusal: boolean) =>
    new Set(
      samples
        .filter(({ intent }) => (intent === REFUSAL_INTENT) === isRefusal)
        .flatMap(({ text }) => text.split(' ')),
    );
  const onTopicWords = listWords(false);
  return [...listWords(true)].filter((word) => !onTopicWords.has(word));
}

function quantizeWeight(weight: number): number {
  return Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_STEP)));
}

/** Every feature is present at inference, so each weight shrinks by the share that training kept. */
function formatFeatureRow({ weights }: FeatureRow): string {
  return [...weights]
    .map(([intentIndex, weight]) => [intentIndex, quantizeWeight(weight * (1 - FEATURE_DROPOUT))] as const)
    .filter(([, weight]) => Math.abs(weight) > 1)
    .map((pair) => pair.join(':'))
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
  const samples = trainingSet.samples.map(({ text, ...sample }) => {
    const embedding = embeddings.get(text);
    if (!embedding) throw new Error(`embeddings has no entry for "${text}".`);
    return { ...sample, embedding };
  });
  const mean = new Float32Array(EMBEDDING_SIZE);
  for (const { embedding } of samples) addScaledVector(mean, embedding, 1 / samples.length);
  for (const sample of samples) sample.embedding = subtractVector(sample.embedding, mean);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const decay = 1 - epoch / EPOCH_COUNT;
    for (const { intent, embedding, features } of shuffler(random)(samples)) {
      const activeRows = features
        .filter(() => random() >= FEATURE_DROPOUT)
        .flatMap((feature) => featureRows.get(feature) ?? []);

      const logits = embeddingRows.map((row) => computeDotProduct(row, embedding));
      for (const { weights } of activeRows) {
        weights.forEach((weight, index) => (logits[index] = (logits[index] ?? 0) + weight));
      }
      computeSoftmax(logits).forEach((probability, index) => {
        const gradient = (intents[index] === intent ? 1 : 0) - probability;
        const embeddingRow = embeddingRows[index];
        if (!embeddingRow || Math.abs(gradient) < MIN_GRADIENT) return;
        addScaledVector(embeddingRow, embedding, gradient * decay * EMBEDDING_LEARNING_RATE);
        for (const { weights, sampleCount } of activeRows) {
          const weight = weights.get(index);
          const learningRate = decay * FEATURE_LEARNING_RATE * sampleCount ** FREQUENCY_EXPONENT;
          if (weight !== undefined) weights.set(index, weight + gradient * learningRate);
        }
      });
    }
  }

  return {
    trainingHash: trainingSet.hash,
    vocabulary: trainingSet.vocabulary.join(' '),
    offTopicWords: listOffTopicWords(trainingSet).join(' '),
    embeddingMean: Buffer.from(mean.buffer).toString('base64'),
    embeddingWeights: Object.fromEntries(
      intents.map((intent, index) => [
        intent,
        Buffer.from(Int8Array.from(embeddingRows[index] ?? [], quantizeWeight).buffer).toString('base64'),
      ]),
    ),

    featureWeights: Object.fromEntries(
      [...featureRows]
        .map(([feature, row]) => [feature, formatFeatureRow(row)] as const)
        .filter(([, pairs]) => pairs !== ''),
    ),
  };
}
