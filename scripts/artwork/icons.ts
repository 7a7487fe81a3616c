import { ARCHING_FROND, FIDDLEHEAD } from '@fernlark/mobile/app/components/artwork/drawings/fern';
import { createCirclePath } from '@fernlark/mobile/app/components/artwork/drawings/geometry';
import { createLarkSilhouette, LARK } from '@fernlark/mobile/app/components/artwork/drawings/lark';
import { PALETTE } from '@fernlark/mobile/app/components/artwork/drawings/palette';
import {
  fillPath,
  fillPathAt,
  transformShapes,
} from '@fernlark/mobile/app/components/artwork/drawings/shape';
import { SHORT_SONG } from '@fernlark/mobile/app/components/artwork/drawings/song';
import { SPOT_VIEW_BOX, SPOTS } from '@fernlark/mobile/app/components/artwork/drawings/spots';

export const ICON_VIEW_BOX = SPOT_VIEW_BOX;

/** A close-up that runs off the bottom and left edges, so that the head is legible at 29 pt. */
export const STORE_ICON = [
  fillPath(PALETTE.peach, createCirclePath(-42, 30, 92)),
  fillPathAt(FIDDLEHEAD, PALETTE.green, { x: -80, y: 66, scale: 1.2, rotation: 2 }),
  fillPathAt(ARCHING_FROND, PALETTE.darkGreen, { x: 30, y: 120, scale: 1.2, rotation: -4 }),
  ...transformShapes(LARK, { x: -34, y: 142, scale: 1.36 }),
  ...transformShapes(SHORT_SONG, { x: 48, y: -34, scale: 1 }),
];

/** Launchers show the central 72 of 108 dp; the head and the song stay within the 66 dp safe circle. */
export const ADAPTIVE_ICON = transformShapes(STORE_ICON, { x: -2, y: 4, scale: 0.6 });

export const MONOCHROME_ICON = [
  ...transformShapes(createLarkSilhouette(PALETTE.ink), { x: 2, y: 39, scale: 0.46 }),
  ...transformShapes(
    SHORT_SONG.map((shape) => ({ ...shape, stroke: PALETTE.ink })),
    { x: 32, y: -17, scale: 0.48 },
  ),
];

/** Android 12 and later clip the splash image to a circle, which this disc fits. */
export const SPLASH_ICON = transformShapes(SPOTS.listening, { x: 0, y: 0, scale: 0.96 });
