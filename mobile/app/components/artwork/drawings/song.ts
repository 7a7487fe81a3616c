import { formatPoint } from './geometry';
import { PALETTE } from './palette';
import { strokePath, type Shape } from './shape';

/** One spectrogram column: the centre and the length of its fundamental. */
export type SongColumn = readonly [y: number, length: number];

interface SongStyle {
  spacing: number;
  strokeWidth: number;
  /** The number of quieter strokes above and below each fundamental. */
  harmonicCount: number;
}

const { peach, orange, coral, rose, magenta, purple, indigo } = PALETTE;
const LOUDNESS_COLORS = [peach, orange, coral, rose, magenta, purple, indigo];
const QUIETEST_FUNDAMENTAL_LEVEL = 2;

/** Draws `columns` rightwards from x = 0, as one path per colour. Longer strokes are louder, so darker. */
export function createSong(
  columns: SongColumn[],
  { spacing, strokeWidth, harmonicCount }: SongStyle,
): Shape[] {
  const maxLength = Math.max(...columns.map(([, length]) => length));
  const levelRange = LOUDNESS_COLORS.length - 1 - QUIETEST_FUNDAMENTAL_LEVEL;
  const strokes = columns.flatMap(([y, length], index) => {
    const createStroke = (offset: number, strokeLength: number, level: number) => ({
      level,
      d: `M${formatPoint([index * spacing, y + offset - strokeLength / 2])}V${(y + offset + strokeLength / 2).toFixed(1)}`,
    });
    const level = QUIETEST_FUNDAMENTAL_LEVEL + Math.round((length / maxLength) * levelRange);
    const columnStrokes = [createStroke(0, length, level)];
    let edge = length / 2;
    for (let order = 1; order <= harmonicCount && level - order * 2 > 0; order++) {
      const harmonicLength = length * 0.36 ** order;
      const offset = edge + strokeWidth * 1.5 + harmonicLength / 2;
      const harmonicLevel = level - order * 2 - 1;
      columnStrokes.push(
        ...[-offset, offset].map((value) => createStroke(value, harmonicLength, harmonicLevel)),
      );
      edge = offset + harmonicLength / 2;
    }
    return columnStrokes;
  });
  return LOUDNESS_COLORS.map((color, level) =>
    strokePath(color, strokeWidth, ...strokes.filter((stroke) => stroke.level === level).map(({ d }) => d)),
  ).filter(({ d }) => d !== '');
}

/** A short phrase for small drawings, 36 units wide, which starts at the origin. */
export const SHORT_SONG = createSong(
  [
    [0, 2],
    [-2, 12],
    [-5, 28],
    [-4, 17],
    [-6, 7],
  ],
  { spacing: 9, strokeWidth: 5.5, harmonicCount: 1 },
);
