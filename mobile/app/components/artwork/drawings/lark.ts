import { createCirclePath, createLensPath } from './geometry';
import { PALETTE } from './palette';
import { fillPath, strokePath, transformShapes, type Shape } from './shape';

// The lark is drawn in a 200-unit square, facing right.
const BODY =
  'M150 41L146 50L154 55C157 63 155 70 156 80C159 112 137 141 104 145C88 147 74 143 60 145L44 132C56 116 70 97 86 84C97 75 105 69 108 57C111 42 119 32 133 32C140 32 146 35 150 41Z';
const CREST =
  'M146 37C136 41 124 44 113 46C115 41 114 38 109 34C112 34 115 34 117 35C114 30 109 26 103 22C109 22 115 24 119 26C116 20 112 15 106 10C118 12 126 20 131 26C135 31 141 32 146 37Z';
const TAIL =
  'M58 117L72 141C56 148 40 159 25 171C21 172 19 169 19 166C15 167 12 165 11 161C26 148 41 135 58 117Z';
const BILL =
  'M148.5 39.5C155 35 163 32.5 172 33C164 37 156 43 150 48.5C157 49 164 48 170 47C165 51 159 54 154 55.5L144 50Z';
const WING = 'M124 80C135 88 133 105 120 117C104 131 74 137 42 139C56 120 72 100 90 87C102 78 115 74 124 80Z';
const LEGS =
  'M98 144L95 152L103 172M91 175L103 172L115 175M103 172L109 177M116 140L114 150L125 170M116 172L125 170L138 173M125 170L132 175';

function outlineFeather(d: string): Shape {
  return { d, fill: PALETTE.umber, stroke: PALETTE.peach, strokeWidth: 1 };
}

const WING_SHAPES = [
  fillPath(PALETTE.umber, WING),
  ...[
    'M118 117C100 132 70 139 38 141C60 126 84 112 104 104Z',
    'M112 114C94 127 70 134 46 135C62 121 82 108 100 102Z',
    'M106 108C92 121 72 129 53 129C60 117 76 104 92 97Z',
    'M98 103C88 114 75 120 62 120C66 110 77 100 88 94Z',
    'M94 96C88 105 79 110 70 110C73 101 80 94 89 88Z',
    'M128 105C123 115 113 123 102 125C104 117 112 107 121 101Z',
    'M122 101C117 112 107 119 96 120C98 112 106 102 115 97Z',
    'M115 96C110 106 100 113 90 114C91 106 99 97 108 92Z',
    'M108 91C103 100 94 106 85 107C86 99 93 91 102 86Z',
    'M130 95C129 103 123 109 116 110C116 103 120 97 125 93Z',
    'M124 91C123 99 116 105 109 105C109 99 113 93 119 89Z',
    'M117 87C115 95 109 100 102 100C102 94 107 88 112 85Z',
    'M110 83C108 90 102 95 95 95C96 89 100 84 105 81Z',
  ].map(outlineFeather),
  fillPath(
    PALETTE.tawny,
    'M118 73C128 77 134 87 131 98C128 100 125 99 123 96C120 97 117 95 116 92C112 93 110 91 109 88C101 92 88 96 77 97C88 84 102 73 118 73Z',
  ),
];

const BACK_STREAKS = [
  createLensPath([110, 68], [98, 79], 2.4),
  createLensPath([116, 71], [105, 82], 2.4),
  createLensPath([99, 81], [86, 91], 2.4),
  createLensPath([121, 80], [115, 87], 2.2),
  createLensPath([127, 85], [123, 92], 2.2),
  createLensPath([131, 34], [113, 15], 2),
  createLensPath([124, 36], [110, 25], 1.6),
];

const BREAST_STREAKS = [
  createLensPath([137, 76], [138, 85], 2.6),
  createLensPath([144, 77], [145, 87], 2.8),
  createLensPath([151, 77], [152, 86], 2.4),
  createLensPath([141, 89], [140, 99], 2.6),
  createLensPath([149, 90], [147, 100], 2.6),
  createLensPath([136, 101], [133, 110], 2.2),
  createLensPath([144, 103], [141, 111], 2),
  createLensPath([135, 114], [131, 120], 1.6),
];

const FEET_OFFSET = { x: -116, y: -173 };

/** A singing crested lark, 165 units tall, with its feet at the origin and its bill tip at (56, -133). */
export const LARK = transformShapes(
  [
    strokePath(PALETTE.russet, 2.6, LEGS),
    fillPath(PALETTE.umber, TAIL),
    strokePath(PALETTE.tawny, 1.1, 'M52 136L20 165M60 143C48 150 37 159 26 168'),
    fillPath(PALETTE.cream, BODY),
    // Breast and flank.
    fillPath(
      PALETTE.buff,
      'M126 66C136 74 147 76 155.6 72C156 80 157 86 155.6 95C150 108 138 122 120 130C102 138 78 141 60 145L48 133L100 90Z',
    ),
    // Crown, nape and back.
    fillPath(
      PALETTE.tawny,
      'M150 41C146 35 140 32 133 32C119 32 111 42 108 57C105 69 97 75 86 84C70 97 56 116 44 132L50 136L100 110L131 92C134 82 130 74 125 68C134 68 142 60 146 50Z',
    ),
    fillPath(PALETTE.tawny, CREST),
    ...WING_SHAPES,
    // Ear coverts, then the pale eyebrow and collar.
    fillPath(PALETTE.russet, 'M144 51C140 60 133 67 126 66C120 63 119 55 122 50C129 47 137 47 144 51Z'),
    fillPath(
      PALETTE.cream,
      'M147 42.5C139 38.5 127 40 117 50C124 46 129 44.5 133 44.5L141 44.5Z',
      createCirclePath(136.5, 46.5, 4.2),
      'M118 56C121 66 131 67 138 60C140 58 143 54 146 50L148 60L134 71C125 72 118 66 118 56Z',
    ),
    fillPath(
      PALETTE.umber,
      ...BACK_STREAKS,
      ...BREAST_STREAKS,
      createLensPath([148, 56], [140, 71], 1.8),
      createLensPath([133, 47], [120, 52], 1.4),
    ),
    fillPath(PALETTE.coral, 'M147 49L156 42.5Q154 46 157 50Z'),
    fillPath(PALETTE.umber, BILL),
    fillPath(PALETTE.ink, createCirclePath(136.5, 46.5, 3.5)),
    fillPath(PALETTE.white, createCirclePath(137.7, 45.3, 1.1)),
  ],
  FEET_OFFSET,
);

/** The lark in one colour, in the coordinates of `LARK`. The eye and the wing line are holes. */
export function createLarkSilhouette(color: string): Shape[] {
  // These two subpaths wind against the body, so the nonzero fill rule cuts them out.
  const eye = 'M132 47a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z';
  const wingLine = 'M126 82C132 108 104 128 66 132C110 136 142 110 126 82Z';
  return transformShapes(
    [
      fillPath(color, BODY, eye, wingLine, CREST, TAIL, BILL),
      strokePath(color, 4, 'M98 142L95 152L103 173M93 174H112M116 138L114 150L126 173M120 174H138'),
    ],
    FEET_OFFSET,
  );
}
