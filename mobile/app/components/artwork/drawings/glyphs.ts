import type { TaxonGroup } from '@fernlark/contract';
import { createCirclePath, createLensPath, createTaperedPath, traceCurve, type Point } from './geometry';
import { createLarkSilhouette } from './lark';
import { PALETTE } from './palette';
import { fillPath, strokePath, transformShapes, type Shape } from './shape';
import { createSong } from './song';

interface Glyph {
  background: string;
  shapes: Shape[];
}

/** Each glyph stays within the inscribed circle, because map pins clip the tile to it. */
export const GLYPH_VIEW_BOX = '0 0 100 100';

function createDots(radius: number, ...centres: Point[]): string {
  return centres.map((centre) => createCirclePath(...centre, radius)).join('');
}

function drawBird(color: string): Shape[] {
  return transformShapes(createLarkSilhouette(color), { x: 60, y: 81, scale: 0.42 });
}

function drawButterfly(color: string, tint: string): Shape[] {
  const rightHalf = [
    fillPath(
      color,
      'M2 -5C8 -18 21 -27 33 -26C38 -25 36 -18 34 -13C32 -8 32 -2 27 0C19 2 9 1 2 0Z',
      'M2 2C10 3 19 3 25 3C30 8 28 15 24 19C23 23 25 27 27 31C23 31 20 27 18 24C9 25 4 14 2 2Z',
      'M0 -13C3 -13 3 -9 2 -7C4 0 2.5 12 0 18L-1 0Z',
    ),
    fillPath(
      tint,
      createLensPath([7, -5], [25, -19], 5),
      createLensPath([9, -3], [26, -7], 3),
      createLensPath([7, 6], [18, 18], 4.4),
      createDots(1.6, [30.5, -21], [29, -14], [23, 10]),
    ),
    strokePath(color, 1.4, 'M0.5 -12C2 -19 4 -24 9 -27'),
  ];
  return [false, true].flatMap((isMirrored) => transformShapes(rightHalf, { x: 50, y: 50, isMirrored }));
}

function drawFrog(color: string, tint: string): Shape[] {
  return [
    fillPath(
      color,
      'M19 65C20 52 32 42 46 37C50 35 53 33 55 30C56 21 68 20 71 28C77 29 83 32 85 36C85 42 76 46 72 52C70 57 67 60 64 63L66 71L76 72C78 73 77 76 75 76L62 76C59 73 57 69 56 66C52 68 48 69 44 70L53 72C56 73 55 76 53 76L28 76C21 76 18 71 19 65Z',
    ),
    fillPath(tint, createCirclePath(63.5, 30.5, 4.6), createDots(1.8, [46, 44], [39, 46], [52, 41])),
    fillPath(color, createCirclePath(64.3, 30.5, 2.6)),
    strokePath(
      tint,
      1.7,
      'M84 38C77 41 69 42 62 40M28 58C35 51 48 52 48 59C48 64 41 68 33 69.5H44M56 52C54 56 54 62 55.5 66.5',
    ),
  ];
}

function drawFox(color: string, tint: string): Shape[] {
  return [
    fillPath(
      color,
      'M51 29C49 23 49 18 50 13C55 16 58 19 60 23L63 14C67 18 69 23 69 28C72 32 77 34 82 35C82 39 76 42 69 43C72 51 70 58 67 64L67 79C71 79 72 81 72 83L42 83C26 84 15 74 15 61C15 53 19 46 25 42C24 51 31 56 32 64C32 68 33 71 35 73C33 60 40 52 46 45C49 40 49 35 51 29Z',
    ),
    fillPath(
      tint,
      createCirclePath(65.5, 32, 1.7),
      'M56 38C60 41 64 42 67 42C69 49 67 56 64 61C62 53 57 47 56 38Z',
      'M52.5 18C55 20 56 22 57 25L53.5 27Z',
      'M22.5 47C19 51 17.5 56 17.5 61L21 57L23 61L25 56L27.5 58C25 54 23 51 22.5 47Z',
    ),
    strokePath(tint, 1.6, 'M45 63C53 63 57 71 53 78C57 78 59 80 59 83M34.5 71C35 76 38 79 43 80'),
  ];
}

function drawLizard(color: string, tint: string): Shape[] {
  const tail = traceCurve([49.5, 58], 52, 26, (progress) => 1.45 - 1.7 * progress - 2.6 * progress ** 3);
  const lizard = [
    fillPath(
      color,
      'M53 10C58 12 61 21 58 26C57 28 55 29 55 31C57 41 54 48 54.5 58L45 60C41 50 42 40 46 30C46 27 44 25 45 21C46 15 49 10 53 10Z',
      createTaperedPath(tail, (progress) => 4.7 * (1 - progress) ** 1.1 + 0.5),
    ),
    strokePath(color, 4, 'M53 35L63 39L68 32M47 34L37 33L34 25M52 54L61 51L66 57M47 57L37 58L35 67'),
    strokePath(
      color,
      2,
      'M66 26L68 32L72 27M68 32L74 32M28 24L34 25L31 19.5M34 25L37 20M72 56L66 57L71 61M66 57L65 63M29 68L35 67L33 73M35 67L39 72',
    ),
    fillPath(
      tint,
      createDots(1.5, [48.6, 19], [56, 20], [50.4, 35], [49.4, 41.5], [48.8, 48], [49.2, 54.5], [50.4, 61]),
    ),
  ];
  return transformShapes(transformShapes(lizard, { x: -52, y: -45 }), {
    x: 52,
    y: 45,
    rotation: 40,
    scale: 1.02,
  });
}

function drawFish(color: string, tint: string): Shape[] {
  return [
    fillPath(
      color,
      'M88 50C81 60 69 66 56 65C46 64 37 58 29 54C25 60 19 64 12 66C14 60 16 55 19 50C16 45 14 40 12 34C19 36 25 40 29 46C37 42 46 35 58 35C70 35 81 41 88 50Z',
      'M38 39C42 36 43 32 43 26C52 25 61 28 66 34C56 32 47 34 38 39Z',
      'M62 67C59 71 55 74 50 75C50 72 51 69 52 66.5ZM45 64C42 66 38 67 35 67L37 60Z',
    ),
    fillPath(tint, createCirclePath(77, 47.5, 2.3), createLensPath([65, 53], [54, 58], 4)),
    strokePath(tint, 1.7, 'M70 41Q64 50 70 59M56 42Q53 45 55 49M48 44Q44 49 47 55M40 47Q38 50 40 53'),
  ];
}

function drawSnail(color: string, tint: string): Shape[] {
  return [
    fillPath(
      color,
      createCirclePath(42, 46, 21),
      'M13 73C20 71 25 69 29 66C42 73 57 68 63 57C66 51 66 42 74 41C81 41 83 47 81 52C78 58 79 64 74 70C71 74 66 75 60 75L15 75Z',
      createDots(2.3, [70, 28], [84, 31]),
    ),
    strokePath(color, 2, 'M73 43Q73 34 70 28M77 43Q80 36 84 31'),
    strokePath(tint, 2, 'M53 63C59 51 54 34 41 34C28 35 27 54 39 56C48 57 50 44 42 43C38 43 37 48 41 49'),
  ];
}

function createGlyph(draw: (color: string, tint: string) => Shape[], color: string, tint: string): Glyph {
  return { background: tint, shapes: draw(color, tint) };
}

export const TAXON_GLYPHS: Record<TaxonGroup, Glyph> = {
  bird: createGlyph(drawBird, PALETTE.purple, '#F0E0F3'),
  insect: createGlyph(drawButterfly, PALETTE.rose, '#FFE3E6'),
  amphibian: createGlyph(drawFrog, PALETTE.darkGreen, '#DAF0DC'),
  mammal: createGlyph(drawFox, '#BF5327', '#FFE6CC'),
  reptile: createGlyph(drawLizard, '#5F7420', '#EEF2C6'),
  fish: createGlyph(drawFish, '#2B5A94', '#DCEBF8'),
  other: createGlyph(drawSnail, '#7A4A45', '#F3E7DC'),
};

const UNIDENTIFIED_SONG = createSong(
  [3, 14, 30, 19, 8, 16, 3].map((length) => [0, length]),
  { spacing: 10, strokeWidth: 6, harmonicCount: 1 },
);

export const UNIDENTIFIED_GLYPH: Glyph = {
  background: PALETTE.background,
  shapes: transformShapes(UNIDENTIFIED_SONG, { x: 21.5, y: 50, scale: 0.95 }),
};
