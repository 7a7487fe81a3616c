import { WHOLE_IMAGE, type Box } from '@fernlark/functions/src/photo/geometry';
import type { ActivationMap, ClassScore } from '@fernlark/functions/src/photo/photoClassifier';
import { readPhotoLabels } from '@fernlark/functions/src/photo/photoLabels';
import type { RgbImage } from '@fernlark/functions/src/photo/rgbImage';
import { ASSET_DIRECTORIES } from '../../../scripts/repositoryPaths';

export type Rgb = [number, number, number];

const { taxonByName } = await readPhotoLabels(ASSET_DIRECTORIES.dataDirectory);

/** Returns a 9 × 9 map that is 1 in `activeCells`, given as [column, row], and 0 elsewhere. */
export function createActivationMap(activeCells: [number, number][], view: Box = WHOLE_IMAGE): ActivationMap {
  const values = new Float32Array(81);
  for (const [column, row] of activeCells) values[row * 9 + column] = 1;
  return { view, values, cellAnchor: 0.5 };
}

/** `scientificName` must be in the committed label table. */
export function createClassScore(
  scientificName: string,
  probability: number,
  { variety = '', activationMap = createActivationMap([[4, 4]]) } = {},
): ClassScore {
  const taxon = taxonByName.get(scientificName);
  if (!taxon) throw new Error(`The label table has no taxon ${scientificName}.`);
  return { taxon, variety, probability, computeActivationMap: () => activationMap };
}

/** `getColour` receives each pixel's position as fractions of the image. */
export function drawImage(width: number, height: number, getColour: (x: number, y: number) => Rgb): RgbImage {
  const pixels = new Uint8Array(3 * width * height);
  for (let index = 0; index < width * height; index++) {
    pixels.set(getColour((index % width) / width, Math.floor(index / width) / height), 3 * index);
  }
  return { pixels, width, height };
}
