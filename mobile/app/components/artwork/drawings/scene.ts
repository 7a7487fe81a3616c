import { ARCHING_FROND, FIDDLEHEAD, SIMPLE_FROND, UPRIGHT_FROND } from './fern';
import { createCirclePath } from './geometry';
import { LARK } from './lark';
import { PALETTE } from './palette';
import { fillPathAt, fillPath, transformShapes } from './shape';
import { createSong, type SongColumn } from './song';

/** Holds the lark and its song. The plants continue beyond its sides, to fill wider viewports. */
export const SCENE_VIEW_BOX = '0 0 300 164';

const SONG_LENGTHS = [1, 3, 6, 11, 7, 4, 10, 17, 23, 15, 7, 5, 12, 22, 30, 23, 13, 7, 11, 17, 11, 6, 3, 1];
const SONG_COLUMNS = SONG_LENGTHS.map((length, index): SongColumn => [
  8 - 8 * Math.cos(index * 0.21),
  length,
]);

const { background, sun, paleGreen, lightGreen, green, darkGreen, lilac, mauve } = PALETTE;

export const SCENE = [
  fillPath(sun, createCirclePath(96, 82, 64)),
  fillPath(
    paleGreen,
    'M-160 150C-90 112 -20 118 50 130C130 143 180 120 250 116C330 112 390 126 460 150V162H-160Z',
  ),

  fillPathAt(SIMPLE_FROND, lightGreen, { x: -62, y: 160, scale: 1.05, rotation: -18 }),
  fillPathAt(SIMPLE_FROND, lightGreen, { x: 6, y: 162, scale: 1.5, rotation: -16 }),
  fillPathAt(SIMPLE_FROND, lightGreen, { x: 140, y: 162, scale: 0.76, rotation: 6 }),
  fillPathAt(SIMPLE_FROND, lightGreen, { x: 296, y: 162, scale: 1.5, rotation: 20, isMirrored: true }),
  fillPathAt(SIMPLE_FROND, lightGreen, { x: 362, y: 160, scale: 1, rotation: 14, isMirrored: true }),

  fillPathAt(FIDDLEHEAD, green, { x: 27, y: 158, scale: 1, rotation: 8 }),
  fillPathAt(ARCHING_FROND, darkGreen, { x: 12, y: 162, scale: 1.15, rotation: 0, isMirrored: true }),
  fillPathAt(ARCHING_FROND, green, { x: 130, y: 162, scale: 0.78, rotation: 24 }),
  fillPathAt(UPRIGHT_FROND, green, { x: 294, y: 162, scale: 1.05, rotation: 8 }),
  fillPathAt(FIDDLEHEAD, green, { x: 275, y: 158, scale: 0.8, rotation: -2, isMirrored: true }),
  fillPathAt(ARCHING_FROND, darkGreen, { x: 280, y: 162, scale: 0.95, rotation: -20, isMirrored: true }),

  // The stone.
  fillPath(mauve, 'M66 162L73 146Q75 142 79 140L88 136L122 137Q126 138 128 142L139 162Z'),
  fillPath(
    lilac,
    'M66 162L73 146Q75 142 79 140L86 136Q89 134 93 134L116 133Q121 134 124 138L112 144L88 146L80 162Z',
  ),
  ...transformShapes(LARK, { x: 104, y: 136, scale: 0.75 }),
  ...transformShapes(createSong(SONG_COLUMNS, { spacing: 5.4, strokeWidth: 3.2, harmonicCount: 2 }), {
    x: 152,
    y: 37,
  }),

  // The foreground has the background's colour, so the scene merges with a card that continues below it.
  fillPath(
    background,
    'M-160 146C-90 160 -40 150 20 152C70 154 100 161 160 158C230 154 300 146 460 158V180H-160Z',
  ),
];
