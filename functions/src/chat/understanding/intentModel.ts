import path from 'node:path';
import { getChatDirectory, readDataFile } from '@fernlark/functions/src/chat/chatContent';
import { z } from 'zod';

/** Weights are stored as integers, in units of this value. */
export const WEIGHT_STEP = 0.1;

/** A multinomial logistic regression over a sentence embedding and sparse lexical features. */
const intentModelSchema = z.strictObject({
  /** SHA-256 of the training samples and their features. */
  trainingHash: z.string(),
  /** The words of the examples, commonest first, separated by spaces. */
  vocabulary: z.string(),
  /** The words of `vocabulary` that only off-topic examples use. */
  offTopicWords: z.string(),
  /** The mean embedding of the samples, as 32-bit floats in base64. It is subtracted from each embedding. */
  embeddingMean: z.base64(),
  /** For each intent, one signed byte per embedding dimension, in base64. */
  embeddingWeights: z.record(z.string(), z.base64()),
  /** For each feature, "intent index:weight" pairs separated by spaces. */
  featureWeights: z.record(z.string(), z.string()),
});
export type IntentModel = z.infer<typeof intentModelSchema>;

/** Returns the probability of each intent. */
export type IntentScorer = (embedding: number[], features: string[]) => Map<string, number>;

export function getIntentModelPath(dataDirectory: string): string {
  return path.join(getChatDirectory(dataDirectory), 'intentModel.json');
}

export function loadIntentModel(dataDirectory: string): Promise<IntentModel> {
  return readDataFile(getIntentModelPath(dataDirectory), intentModelSchema);
}

export function computeDotProduct(first: ArrayLike<number>, second: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += (first[index] ?? 0) * (second[index] ?? 0);
  return sum;
}

export function subtractVector(first: ArrayLike<number>, second: Float32Array): Float32Array {
  return second.map((value, index) => (first[index] ?? 0) - value);
}

export function computeSoftmax(logits: number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

export function createIntentScorer(model: IntentModel): IntentScorer {
  const intents = Object.keys(model.embeddingWeights);
  const rows = Object.values(model.embeddingWeights).map((row) => new Int8Array(Buffer.from(row, 'base64')));
  const mean = new Float32Array(Uint8Array.from(Buffer.from(model.embeddingMean, 'base64')).buffer);
  const featureWeights = new Map(Object.entries(model.featureWeights));

  return (embedding, features) => {
    const centredEmbedding = subtractVector(embedding, mean);
    const logits = rows.map((row) => computeDotProduct(row, centredEmbedding));
    for (const pair of features.flatMap((feature) => featureWeights.get(feature)?.split(' ') ?? [])) {
      const [intentIndex = 0, weight = 0] = pair.split(':').map(Number);
      logits[intentIndex] = (logits[intentIndex] ?? 0) + weight;
    }
    const probabilities = computeSoftmax(logits.map((logit) => logit * WEIGHT_STEP));
    return new Map(intents.map((intent, index) => [intent, probabilities[index] ?? 0]));
  };
}
