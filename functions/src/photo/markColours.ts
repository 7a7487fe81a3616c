import { getColourName, type ColourName } from './colourNames';
import { getCellCentre, sampleMap, type EvidenceMap } from './evidenceMap';
import { resizeBoxWithinImage, type Box } from './geometry';
import type { RgbImage } from './rgbImage';

const SAMPLE_GRID_SIDE = 40;
/** The background is sampled from this multiple of the evidence map's view. */
const BACKGROUND_SCALE = 1.3;
const MAX_BACKGROUND_EVIDENCE = 0.05;
/** A colour is named when it holds this share of the animal's pixels in the box. */
const MIN_COLOUR_SHARE = 0.24;
/** The named colours together must hold this share. */
const MIN_NAMED_SHARE = 0.4;

/** People notice a bright colour on a smaller area than a dull one. */
const BRIGHT_COLOUR_WEIGHT = 2;
const BRIGHT_COLOURS: ColourName[] = ['red', 'orange', 'yellow', 'blue', 'purple'];
/** Two colours of one list are usually one surface in light and shade, so only the commoner is named. */
const SHADE_LISTS: ColourName[][] = [
  ['brown', 'tan', 'reddish-brown'],
  ['brown', 'grey', 'black'],
  ['grey', 'white'],
  ['grey', 'tan'],
  ['orange', 'reddish-brown', 'tan'],
  ['red', 'reddish-brown'],
];

interface PixelSample {
  rgb: [number, number, number];
  /** The index in a histogram with 8 levels for each channel. */
  bin: number;
  evidence: number;
}

function samplePixels(
  { pixels, width, height }: RgbImage,
  box: Box,
  evidenceMap: EvidenceMap,
): PixelSample[] {
  return Array.from({ length: SAMPLE_GRID_SIDE ** 2 }, (_, index) => {
    const point = getCellCentre(box, SAMPLE_GRID_SIDE, index);
    const offset = 3 * (Math.floor(point.y * height) * width + Math.floor(point.x * width));
    const red = pixels[offset] ?? 0;
    const green = pixels[offset + 1] ?? 0;
    const blue = pixels[offset + 2] ?? 0;
    const bin = ((red >> 5) << 6) | ((green >> 5) << 3) | (blue >> 5);
    return { rgb: [red, green, blue], bin, evidence: sampleMap(evidenceMap, point) };
  });
}

/** Returns each key's share of the total weight. */
function computeShares<Key>(weightedKeys: [Key, number][]): Map<Key, number> {
  const totalWeight = weightedKeys.reduce((sum, [, weight]) => sum + weight, Number.MIN_VALUE);
  const shareByKey = new Map<Key, number>();
  for (const [key, weight] of weightedKeys)
    shareByKey.set(key, (shareByKey.get(key) ?? 0) + weight / totalWeight);
  return shareByKey;
}

function computeHistogram(samples: PixelSample[]): Map<number, number> {
  return computeShares(samples.map(({ bin }) => [bin, 1]));
}

/**
 * Returns a function that names the one or two main colours of the animal in a box, or none if no colour prevails.
 * A box also holds background, so a pixel counts less the commoner its colour is where there is no evidence.
 */
export function createColourReader(image: RgbImage, evidenceMap: EvidenceMap): (box: Box) => ColourName[] {
  const { view } = evidenceMap;
  const surroundings = resizeBoxWithinImage(view, view.w * BACKGROUND_SCALE, view.h * BACKGROUND_SCALE);
  const backgroundHistogram = computeHistogram(
    samplePixels(image, surroundings, evidenceMap).filter(
      ({ evidence }) => evidence < MAX_BACKGROUND_EVIDENCE,
    ),
  );

  return (box) => {
    const samples = samplePixels(image, box, evidenceMap);
    const boxHistogram = computeHistogram(samples);
    const shareByColour = computeShares(
      samples.map(({ rgb, bin, evidence }) => {
        const boxShare = boxHistogram.get(bin) ?? 0;
        const foregroundProbability = boxShare / (boxShare + (backgroundHistogram.get(bin) ?? 0));
        const colour = getColourName(...rgb);
        const salience = BRIGHT_COLOURS.includes(colour) ? BRIGHT_COLOUR_WEIGHT : 1;
        return [colour, salience * (evidence * foregroundProbability) ** 3];
      }),
    );
    const [first, second] = [...shareByColour]
      .filter(([, share]) => share >= MIN_COLOUR_SHARE)
      .sort(([, firstShare], [, secondShare]) => secondShare - firstShare);
    if (!first || first[1] + (second?.[1] ?? 0) < MIN_NAMED_SHARE) return [];
    if (!second || SHADE_LISTS.some((shades) => shades.includes(first[0]) && shades.includes(second[0]))) {
      return [first[0]];
    }
    return [first[0], second[0]];
  };
}
