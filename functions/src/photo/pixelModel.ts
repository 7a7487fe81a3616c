import { createOnnxSession, importOnnxRuntime } from '@fernlark/functions/src/onnxSession';
import type { InferenceSession } from 'onnxruntime-node';
import { getModelFileName, type PhotoModelName } from './photoModelFiles';
import type { RgbImage } from './rgbImage';

export const PHOTO_SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 2,
  extra: {
    session: {
      // Each session has its own threads. By default they spin after a run and take a core from the next model.
      force_spinning_stop: '1',
      // Dequantizes the stored weights once, on loading, instead of on each run.
      disable_quant_qdq: '1',
    },
  },
};

export type PixelModel<Output extends string> = (image: RgbImage) => Promise<Record<Output, Float32Array>>;

/** Loads a converted model as a function from an image to the values of `outputNames`. */
export async function loadPixelModel<Output extends string>(
  modelDirectory: string,
  modelName: PhotoModelName,
  outputNames: Output[],
): Promise<PixelModel<Output>> {
  const session = await createOnnxSession(modelDirectory, getModelFileName(modelName), PHOTO_SESSION_OPTIONS);
  const { Tensor } = await importOnnxRuntime();

  return async ({ pixels, width, height }) => {
    const outputs = await session.run({ pixels: new Tensor('uint8', pixels, [1, height, width, 3]) });
    const entries = outputNames.map((name) => [name, outputs[name]?.data]);
    return Object.fromEntries(entries) as Record<Output, Float32Array>;
  };
}

export function findMaximum(values: Float32Array): { index: number; value: number } {
  let index = 0;
  let value = -Infinity;
  for (let candidateIndex = 0; candidateIndex < values.length; candidateIndex++) {
    const candidate = values[candidateIndex] ?? -Infinity;
    if (candidate <= value) continue;
    index = candidateIndex;
    value = candidate;
  }
  return { index, value };
}
