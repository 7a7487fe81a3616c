import type { TaxonGroup } from '@fernlark/contract';
import { getColourName, type ColourName } from './colourNames';
import { getCellCentre, sampleMap, type EvidenceMap } from './evidenceMap';
import { containsPoint, resizeBoxWithinImage, type Box, type Point } from './geometry';
import type { RgbImage } from './rgbImage';

const SAMPLE_GRID_SIDE = 40;
/** The background is sampled from this multiple of the evidence map's view. */
const BACKGROUND_SCALE = 1.3;
const MAX_BACKGROUND_EVIDENCE = 0.15;
/** With a smaller share of the samples outside the detector's box, those inside it count as background too. */
const MIN_OUTSIDE_SHARE = 0.1;
/** A histogram bin with this share of the background is a plain backdrop, and never the animal's colour. */
const MIN_BACKDROP_SHARE = 0.5;
/** A colour is named when it holds this share of the animal's pixels in the box. */
const MIN_COLOUR_SHARE = 0.2;
/** A colour stands out when its share of the box is this many times its share of the background. */
const MIN_BACKGROUND_CONTRAST = 1.5;
/** The colours of plants, sky, water and snow. They are named only where they stand out. */
const SCENERY_COLOURS: ColourName[] = ['green', 'blue', 'white'];
/** A box is uniform when this share of its centre has the first colour or one of its shades. */
const MIN_UNIFORM_SHARE = 0.55;
/** One colour is patterned when this share of the neighbouring samples differ by `MIN_BRIGHTNESS_STEP` of 255. */
const MIN_PATTERNED_SHARE = 0.35;
const MIN_BRIGHTNESS_STEP = 24;

/** People notice a bright colour on a smaller area than a dull one. */
const BRIGHT_COLOUR_WEIGHT = 2;
const BRIGHT_COLOURS: ColourName[] = ['red', 'orange', 'yellow'];
/** Two colours of one list are usually one surface in light and shade, so only the commoner is named. */
const SHADE_LISTS: ColourName[][] = [
  ['brown', 'tan', 'reddish-brown'],
  ['brown', 'grey'],
  ['grey', 'black'],
  ['grey', 'white'],
  ['grey', 'tan'],
  ['orange', 'reddish-brown', 'tan'],
  ['red', 'reddish-brown'],
];

export interface MarkColours {
  /** The one or two main colours of the animal in the box, or none if no colour prevails. */
  names: ColourName[];
  /** `mixed` has several colours; `patterned` has one colour in light and dark spots, bars or scales. */
  texture: 'uniform' | 'patterned' | 'mixed';
}

interface PixelSample {
  point: Point;
  colour: ColourName;
  brightness: number;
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
    return {
      point,
      colour: getColourName(red, green, blue),
      brightness: (red + green + blue) / 3,
      bin,
      evidence: sampleMap(evidenceMap, point),
    };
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

function areShades(first: ColourName, second: ColourName): boolean {
  return first === second || SHADE_LISTS.some((shades) => shades.includes(first) && shades.includes(second));
}

/** Returns the colours by descending share. A pixel counts less the commoner its bin is in the background. */
function rankForegroundColours(
  samples: PixelSample[],
  backgroundShareByBin: Map<number, number>,
): ColourName[] {
  const shareByBin = computeShares(samples.map(({ bin }) => [bin, 1]));
  const shareByColour = computeShares(
    samples.map(({ colour, bin, evidence }) => {
      const share = shareByBin.get(bin) ?? 0;
      const backgroundShare = backgroundShareByBin.get(bin) ?? 0;
      const foregroundProbability =
        backgroundShare < MIN_BACKDROP_SHARE ? share / (share + backgroundShare) : 0;
      const salience = BRIGHT_COLOURS.includes(colour) ? BRIGHT_COLOUR_WEIGHT : 1;
      return [colour, salience * (evidence * foregroundProbability) ** 3];
    }),
  );
  return [...shareByColour]
    .filter(([, share]) => share >= MIN_COLOUR_SHARE)
    .sort(([, firstShare], [, secondShare]) => secondShare - firstShare)
    .map(([colour]) => colour);
}

function isPatterned(samples: PixelSample[]): boolean {
  const shareByStep = computeShares(
    samples.slice(SAMPLE_GRID_SIDE).map(({ brightness, evidence }, index) => {
      const brightnessAbove = samples[index]?.brightness ?? brightness;
      return [Math.abs(brightness - brightnessAbove) >= MIN_BRIGHTNESS_STEP, evidence ** 3];
    }),
  );
  return (shareByStep.get(true) ?? 0) >= MIN_PATTERNED_SHARE;
}

/** The background is where there is no evidence, outside `animalBox` if that leaves enough of it. */
function sampleBackground(image: RgbImage, evidenceMap: EvidenceMap, animalBox: Box | null): PixelSample[] {
  const { view } = evidenceMap;
  const surroundings = resizeBoxWithinImage(view, view.w * BACKGROUND_SCALE, view.h * BACKGROUND_SCALE);
  const samples = samplePixels(image, surroundings, evidenceMap).filter(
    ({ evidence }) => evidence < MAX_BACKGROUND_EVIDENCE,
  );
  const outsideSamples = samples.filter(({ point }) => !animalBox || !containsPoint(animalBox, point));
  return outsideSamples.length >= MIN_OUTSIDE_SHARE * samples.length ? outsideSamples : samples;
}

/** Returns a function that measures the animal's colours in a box. */
export function createColourReader(
  image: RgbImage,
  evidenceMap: EvidenceMap,
  animalBox: Box | null,
  taxonGroup: TaxonGroup,
): (box: Box) => MarkColours {
  const background = sampleBackground(image, evidenceMap, animalBox);
  const backgroundShareByBin = computeShares(background.map(({ bin }) => [bin, 1]));
  const backgroundShareByColour = computeShares(background.map(({ colour }) => [colour, 1]));

  return (box) => {
    const samples = samplePixels(image, box, evidenceMap);
    const shareByColour = computeShares(samples.map(({ colour, evidence }) => [colour, evidence ** 3]));
    const standsOut = (colour: ColourName) =>
      (shareByColour.get(colour) ?? 0) > MIN_BACKGROUND_CONTRAST * (backgroundShareByColour.get(colour) ?? 0);
    // No fur is green, so green on a mammal is a plant or its reflection.
    const animalSamples = samples.filter(({ colour }) => colour !== 'green' || taxonGroup !== 'mammal');
    const [first, ...others] = rankForegroundColours(animalSamples, backgroundShareByBin).filter(
      (colour) => standsOut(colour) || !SCENERY_COLOURS.includes(colour),
    );
    if (first === undefined) return { names: [], texture: 'mixed' };
    const second = others.find((colour) => standsOut(colour) && !areShades(first, colour));
    if (second !== undefined) return { names: [first, second], texture: 'mixed' };

    // Black has no shades here, since grey next to it is as often a pattern as a highlight.
    const firstShare = [...shareByColour]
      .filter(([colour]) => (first === 'black' ? colour === first : areShades(first, colour)))
      .reduce((sum, [, share]) => sum + share, 0);
    if (firstShare < MIN_UNIFORM_SHARE) return { names: [first], texture: 'mixed' };
    return { names: [first], texture: isPatterned(samples) ? 'patterned' : 'uniform' };
  };
}
