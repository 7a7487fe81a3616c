import { ARCHING_FROND, FIDDLEHEAD, SIMPLE_FROND } from './fern';
import { createCirclePath, createLensPath, formatPoint, movePoint } from './geometry';
import { LARK } from './lark';
import { PALETTE } from './palette';
import { fillPath, fillPathAt, strokePath, transformShapes, type Shape } from './shape';
import { SHORT_SONG } from './song';

export const SPOT_VIEW_BOX = '-100 -100 200 200';

const { peach, orange, coral, rose, magenta, purple, indigo, ink } = PALETTE;
const { background, sun, white, cream, mauve, paleGreen, lightGreen, green, darkGreen } = PALETTE;

/** Puts `subject` on a disc, in front of `plants`, whose stalks the ground covers. */
function createSpot(plants: Shape[], subject: Shape[]): Shape[] {
  return [
    fillPath(background, createCirclePath(0, 0, 98)),
    fillPath(sun, createCirclePath(0, -6, 62)),
    ...plants,
    fillPath(paleGreen, 'M-77.5 60C-50 52 -24 52 0 54C26 56 52 62 78.9 58.1A98 98 0 0 1 -77.5 60Z'),
    ...subject,
  ];
}

const TALL_FROND = fillPathAt(SIMPLE_FROND, lightGreen, { x: -52, y: 62, scale: 1.18, rotation: -26 });
const LEFT_FROND = fillPathAt(ARCHING_FROND, green, {
  x: -36,
  y: 62,
  scale: 0.68,
  rotation: -12,
  isMirrored: true,
});
const RIGHT_FROND = fillPathAt(ARCHING_FROND, darkGreen, { x: 37, y: 65, scale: 0.68, rotation: 12 });
const TALL_FRONDS = [TALL_FROND, fillPathAt(FIDDLEHEAD, green, { x: 58, y: 62, scale: 0.88, rotation: 9 })];
const LOW_FRONDS = [LEFT_FROND, RIGHT_FROND];

const MICROPHONE = [
  strokePath(indigo, 6, 'M-31 -4V2a31 31 0 0 0 62 0V-4M0 34V66M-19 68H19'),
  fillPath(purple, 'M-20 -42a20 20 0 0 1 40 0V2a20 20 0 0 1 -40 0Z'),
  fillPath(rose, 'M-20 -42a20 20 0 0 1 40 0V-10H-20Z'),
  strokePath(peach, 3, 'M-8 -48H8M-11 -39H11M-11 -30H11M-11 -21H11'),
  ...[-1, 1].flatMap((side) =>
    transformShapes(SHORT_SONG, { x: side * 38, y: -24, scale: 0.95, isMirrored: side < 0 }),
  ),
];

const CAMERA = [
  fillPath(coral, 'M30 -1a3 3 0 0 1 3 -3H42a3 3 0 0 1 3 3V6H30Z'),
  fillPath(
    purple,
    'M-42 4H-24L-18 -6Q-16 -9 -12 -9H12Q16 -9 18 -6L24 4H42Q52 4 52 14V60Q52 70 42 70H-42Q-52 70 -52 60V14Q-52 4 -42 4Z',
  ),
  fillPath(magenta, 'M-52 22H52V54H-52Z'),
  fillPath(cream, createCirclePath(0, 37, 26)),
  fillPath(indigo, createCirclePath(0, 37, 21)),
  fillPath(ink, createCirclePath(0, 37, 12)),
  strokePath(orange, 3, 'M-15 33A16 16 0 0 1 -4 22'),
  fillPath(peach, createCirclePath(-39, 13, 3.5), createCirclePath(5, 42, 2.5)),
  ...transformShapes(LARK, { x: 2, y: -10, scale: 0.46 }),
];

const MAP = [
  fillPath(white, 'M-58 6L-20 -6L20 6L58 -6V60L20 72L-20 60L-58 72Z'),
  fillPath(lightGreen, 'M-53 10L-20 -1L20 11L53 1V56L20 67L-20 55L-53 65Z'),
  fillPath(green, 'M-20 -1L20 11V67L-20 55Z'),
  strokePath(
    cream,
    3.5,
    'M-44 54l3 -4M-35 44l5 -2M-21 41l5 1M-8 44l5 0M6 42l3 -3M24 36l5 2M37 38l4 -2M45 28l1 -4',
  ),
  fillPath(rose, 'M10 30C2 12 -19 -6 -19 -30a29 29 0 0 1 58 0C39 -6 18 12 10 30Z'),
  fillPath(magenta, 'M10 -59a29 29 0 0 1 29 29C39 -6 18 12 10 30Z'),
  fillPath(cream, createCirclePath(10, -30, 18)),
  strokePath(purple, 3.5, 'M-2 -31v2M4 -36v12M10 -41v22M16 -35v10M22 -31v2'),
];

const LADYBIRD = [
  strokePath(ink, 1.6, 'M-18 -7L0 0L18 -7M-19 3H19M-16 14L0 4L16 14M-7 -23L0 -14L7 -23'),
  fillPath(ink, createCirclePath(0, -11, 7.5)),
  fillPath(coral, createCirclePath(0, 3, 14.5)),
  strokePath(ink, 1.3, 'M0 -11V17'),
  fillPath(
    ink,
    ...[-1, 1].flatMap((side) => [
      createCirclePath(side * 6, -3, 2.6),
      createCirclePath(side * 8, 5, 2.2),
      createCirclePath(side * 4.5, 11.5, 1.8),
    ]),
  ),
];

const MAGNIFIER = [
  strokePath(indigo, 7, 'M15 21L24 38'),
  strokePath(indigo, 13, 'M24 38L40 68'),
  { ...strokePath(purple, 8, createCirclePath(-6, -18, 43)), fill: cream },
  fillPath(lightGreen, createLensPath([-33, 9], [22, -44], 36)),
  strokePath(green, 1.8, 'M-33 9L14 -36'),
  ...transformShapes(LADYBIRD, { x: -6, y: -18, rotation: 35, scale: 1.05 }),
  strokePath(peach, 3.5, 'M-39 -24A34 34 0 0 1 -20 -48'),
];

const CLOUD = [
  fillPath(mauve, 'M-36 16a23 23 0 0 1 -5 -45.5A34 34 0 0 1 24 -38A27.5 27.5 0 1 1 34 16Z'),
  strokePath(sun, 16, 'M-28 -49L32 24'),
  strokePath(indigo, 7, 'M-34 -57L36 29'),
  strokePath(rose, 4, 'M-24 27l-3 9M8 29l-3 9'),
  strokePath(orange, 4, 'M-9 31l-5 14'),
];

const WARNING_SIGN = [
  strokePath(indigo, 7, 'M0 20L-4 70'),
  ...transformShapes(
    [
      { ...strokePath(coral, 10, 'M0 -48L46 32H-46Z'), fill: cream },
      fillPath(indigo, 'M-5.5 -15a5.5 5.5 0 0 1 11 0L3 4a3 3 0 0 1 -6 0Z', createCirclePath(0, 16.5, 4.6)),
    ],
    { x: 3, y: -14, rotation: 5 },
  ),
];

/** Strokes that radiate from the sun, in two lengths. */
const RAYS = [coral, purple, orange, magenta].map((color, colorIndex, colors) => {
  const rays = [0, 1, 2, 3].map((repetition) => {
    const angle = Math.PI * (0.96 + (repetition * colors.length + colorIndex) * 0.072);
    const [start, end] = colorIndex % 2 === 0 ? [72, 77] : [70, 84];
    return `M${formatPoint(movePoint([0, -6], angle, start))}L${formatPoint(movePoint([0, -6], angle, end))}`;
  });
  return strokePath(color, 4.5, ...rays);
});

const SPEECH_BUBBLES = [
  fillPath(
    purple,
    'M22 -66H52Q66 -66 66 -52V-44Q66 -30 52 -30H32L18 -19L20 -30Q8 -32 8 -44V-52Q8 -66 22 -66Z',
  ),
  strokePath(peach, 3.5, 'M21 -49v2M27.5 -53v10M34 -58v20M40.5 -52v8M47 -55v14M53.5 -49v2'),
  fillPath(coral, 'M48 -20H74Q85 -20 85 -9V-4Q85 5 77 7L79 16L67 7H48Q37 7 37 -4V-9Q37 -20 48 -20Z'),
  fillPath(cream, ...[50, 61, 72].map((x) => createCirclePath(x, -6.5, 3.2))),
];

export const SPOTS = {
  listening: createSpot(
    [TALL_FROND, RIGHT_FROND],
    [
      ...transformShapes(LARK, { x: 1, y: 63, scale: 0.74 }),
      ...transformShapes(SHORT_SONG, { x: 50, y: -31, scale: 0.8 }),
    ],
  ),
  microphone: createSpot(LOW_FRONDS, MICROPHONE),
  camera: createSpot(TALL_FRONDS, CAMERA),
  map: createSpot(TALL_FRONDS, transformShapes(MAP, { x: -1, y: 2, scale: 0.94 })),
  search: createSpot(TALL_FRONDS, MAGNIFIER),
  offline: createSpot(LOW_FRONDS, transformShapes(CLOUD, { x: 0, y: -4, scale: 0.94 })),
  problem: createSpot(TALL_FRONDS, WARNING_SIGN),
  celebration: createSpot([RIGHT_FROND], [...RAYS, ...transformShapes(LARK, { x: 5, y: 64, scale: 0.72 })]),
  chat: createSpot(
    [TALL_FROND, RIGHT_FROND],
    [
      ...transformShapes(LARK, { x: -12, y: 64, scale: 0.62 }),
      ...transformShapes(SPEECH_BUBBLES, { x: 6, y: -7, scale: 0.9 }),
    ],
  ),
};
