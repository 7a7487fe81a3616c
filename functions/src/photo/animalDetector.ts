import type { Box } from './geometry';
import { findMaximum, loadPixelModel } from './pixelModel';
import { createPipeline, renderImage, type RgbImage } from './rgbImage';

/** Returns the box of the likeliest animal, or null. The detector knows ten kinds, so it only locates. */
export type AnimalDetector = (image: RgbImage) => Promise<Box | null>;

export const DETECTOR_INPUT_SIDE = 416;
const MIN_DETECTION_SCORE = 0.3;
const PADDING_COLOUR = { r: 114, g: 114, b: 114 };
/** The output has one row for each cell of these grids, in this order. */
const STRIDES = [8, 16, 32];
const LARGEST_STRIDE = 32;
/** A row holds the centre's offset, the logarithm of the size, the objectness and the 80 COCO classes. */
const ROW_LENGTH = 85;
const FIRST_ANIMAL_COLUMN = 19;
const ANIMAL_CLASS_COUNT = 10;

function padToStride(length: number): number {
  return Math.ceil(length / LARGEST_STRIDE) * LARGEST_STRIDE;
}

/** `width` and `height` are the size of the image within the detector's input, without the padding. */
export function findAnimalBox(output: Float32Array, width: number, height: number): Box | null {
  let bestBox: Box | null = null;
  let bestScore = MIN_DETECTION_SCORE;
  let offset = 0;
  for (const stride of STRIDES) {
    const columnCount = padToStride(width) / stride;
    const cellCount = (columnCount * padToStride(height)) / stride;
    for (let cell = 0; cell < cellCount; cell++, offset += ROW_LENGTH) {
      const objectness = output[offset + 4] ?? 0;
      if (objectness < bestScore) continue;
      const row = output.subarray(offset, offset + ROW_LENGTH);
      const bestClass = findMaximum(
        row.subarray(FIRST_ANIMAL_COLUMN, FIRST_ANIMAL_COLUMN + ANIMAL_CLASS_COUNT),
      );
      const score = objectness * bestClass.value;
      if (score < bestScore) continue;

      const [offsetX = 0, offsetY = 0, logWidth = 0, logHeight = 0] = row;
      const w = (Math.exp(logWidth) * stride) / width;
      const h = (Math.exp(logHeight) * stride) / height;
      const x = ((offsetX + (cell % columnCount)) * stride) / width - w / 2;
      const y = ((offsetY + Math.floor(cell / columnCount)) * stride) / height - h / 2;
      bestBox = { x, y, w, h };
      bestScore = score;
    }
  }
  return bestBox;
}

export async function loadAnimalDetector(modelDirectory: string): Promise<AnimalDetector> {
  const runModel = await loadPixelModel(modelDirectory, 'detector', ['output']);

  return async (image) => {
    const scale = DETECTOR_INPUT_SIDE / Math.max(image.width, image.height);
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));
    // Padding to the next stride, not to a square, spares a quarter of the work on a 4:3 photo.
    const padding = { right: padToStride(width) - width, bottom: padToStride(height) - height };
    const input = await renderImage(
      createPipeline(image)
        .resize(width, height, { fit: 'fill' })
        .extend({ ...padding, background: PADDING_COLOUR }),
    );
    return findAnimalBox((await runModel(input)).output, width, height);
  };
}
