import { readFile } from 'node:fs/promises';
import { resolveModelFile } from '@fernlark/functions/src/onnxSession';
import type { Box } from './geometry';
import type { ClassScore } from './photoClassifier';
import type { ClassifierName, ClassLabel } from './photoLabels';
import { CLASSIFIER_INPUT_SIDE, getClassWeightFileName } from './photoModelFiles';
import { findMaximum, loadPixelModel } from './pixelModel';
import { cropImage, type RgbImage } from './rgbImage';

/** Runs one classifier on the part of `image` in `view`, and returns its animal classes. */
export type ViewClassifier = (image: RgbImage, view: Box) => Promise<ClassScore[]>;

/** Each classifier's feature map has one cell for this many input pixels a side. */
const FEATURE_STRIDE = 32;
const MIN_CLASS_PROBABILITY = 0.0001;
/** The bird model is underconfident at a temperature of 1. */
const SOFTMAX_TEMPERATURE: Record<ClassifierName, number> = { general: 1, bird: 0.7, insect: 1 };

/**
 * The padding of strided convolutions moves a feature's receptive field off the centre of its cell. With these
 * values, the activation map of a mirrored image is on average the mirrored map.
 */
const CELL_ANCHOR: Record<ClassifierName, number> = { general: 0.6, bird: 0.35, insect: 0.7 };

function computeSoftmax(logits: Float32Array, temperature: number): Float32Array {
  const maxLogit = findMaximum(logits).value;
  const exponentials = logits.map((logit) => Math.exp((logit - maxLogit) / temperature));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

/** The output layer is linear in the mean of `features` ([channel, cell]), so this decomposes a logit by cell. */
function weighFeatures(features: Float32Array, weights: Int8Array): Float32Array {
  const cellCount = features.length / weights.length;
  const values = new Float32Array(cellCount);
  for (let cell = 0; cell < cellCount; cell++) {
    let sum = 0;
    for (let channel = 0; channel < weights.length; channel++) {
      sum += (weights[channel] ?? 0) * (features[channel * cellCount + cell] ?? 0);
    }
    values[cell] = sum;
  }
  return values;
}

export async function loadViewClassifier(
  modelDirectory: string,
  name: ClassifierName,
  labelByRow: Map<number, ClassLabel>,
): Promise<ViewClassifier> {
  const runModel = await loadPixelModel(modelDirectory, name, ['logits', 'features']);
  const weightBytes = await readFile(resolveModelFile(modelDirectory, getClassWeightFileName(name)));
  const classWeights = new Int8Array(weightBytes.buffer, weightBytes.byteOffset, weightBytes.length);
  const inputSide = CLASSIFIER_INPUT_SIDE[name];

  return async (image, view) => {
    const { logits, features } = await runModel(await cropImage(image, view, inputSide));
    const probabilities = computeSoftmax(logits, SOFTMAX_TEMPERATURE[name]);
    const channelCount = features.length / (inputSide / FEATURE_STRIDE) ** 2;
    const scores: ClassScore[] = [];
    for (const [row, label] of labelByRow) {
      const probability = probabilities[row] ?? 0;
      if (probability < MIN_CLASS_PROBABILITY) continue;
      const weights = classWeights.subarray(row * channelCount, (row + 1) * channelCount);
      const computeActivationMap = () => ({
        view,
        values: weighFeatures(features, weights),
        cellAnchor: CELL_ANCHOR[name],
      });
      scores.push({ ...label, probability, computeActivationMap });
    }
    return scores;
  };
}
