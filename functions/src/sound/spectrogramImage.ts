import { interpolateMagma } from 'd3-scale-chromatic';
import sharp from 'sharp';
import type { Spectrogram } from './melSpectrogram';

/** The darkest colour stands for at least this level, so that a clip of noise stays pale. */
const MIN_FULL_SCALE_DB = 16;
/** The darkest colour stands for at most this level, so that one loud sound does not fade the others. */
const MAX_FULL_SCALE_DB = 44;
const COLOUR_COUNT = 256;
const CHANNEL_COUNT = 3;

/** Reversed magma as RGB triples: from pale yellow for silence to near black. */
const PALETTE = Buffer.from(
  Array.from({ length: COLOUR_COUNT }, (_, index) =>
    interpolateMagma(1 - index / (COLOUR_COUNT - 1)).slice(1),
  ).join(''),
  'hex',
);

function findMaxLevel(levels: Spectrogram): number {
  let maxLevel = 0;
  for (const row of levels) {
    for (let frame = 0; frame < row.length; frame++) maxLevel = Math.max(maxLevel, row[frame] ?? 0);
  }
  return maxLevel;
}

/** Draws denoised `levels`, one pixel each with low frequencies at the bottom, as a WebP data URL. */
export async function renderSpectrogram(levels: Spectrogram): Promise<string> {
  const width = levels[0]?.length ?? 0;
  const fullScaleDb = Math.min(MAX_FULL_SCALE_DB, Math.max(MIN_FULL_SCALE_DB, 0.8 * findMaxLevel(levels)));
  const pixels = Buffer.alloc(width * levels.length * CHANNEL_COUNT);
  let offset = 0;
  for (const row of levels.toReversed()) {
    for (let frame = 0; frame < width; frame++) {
      const colourIndex = Math.round(Math.min(1, (row[frame] ?? 0) / fullScaleDb) * (COLOUR_COUNT - 1));
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        pixels[offset++] = PALETTE[colourIndex * CHANNEL_COUNT + channel] ?? 0;
      }
    }
  }
  const image = await sharp(pixels, { raw: { width, height: levels.length, channels: CHANNEL_COUNT } })
    .webp({ quality: 85, effort: 2 })
    .toBuffer();
  return `data:image/webp;base64,${image.toString('base64')}`;
}
