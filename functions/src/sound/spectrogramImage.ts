import { interpolateMagma } from 'd3-scale-chromatic';
import sharp from 'sharp';
import type { Spectrogram } from './melSpectrogram';
import { computeIntensities } from './spectrogramContrast';

const COLOUR_COUNT = 256;
const CHANNEL_COUNT = 3;

/** Reversed magma as RGB triples: from pale yellow for silence to near black. */
const PALETTE = Buffer.from(
  Array.from({ length: COLOUR_COUNT }, (_, index) =>
    interpolateMagma(1 - index / (COLOUR_COUNT - 1)).slice(1),
  ).join(''),
  'hex',
);

/** Draws `powers`, one pixel each with low frequencies at the bottom, as a WebP data URL. */
export async function renderSpectrogram(powers: Spectrogram): Promise<string> {
  const width = powers[0]?.length ?? 0;
  const pixels = Buffer.alloc(width * powers.length * CHANNEL_COUNT);
  let offset = 0;
  for (const row of computeIntensities(powers).toReversed()) {
    for (let frame = 0; frame < width; frame++) {
      const colourIndex = Math.round((row[frame] ?? 0) * (COLOUR_COUNT - 1));
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        pixels[offset++] = PALETTE[colourIndex * CHANNEL_COUNT + channel] ?? 0;
      }
    }
  }
  const image = await sharp(pixels, { raw: { width, height: powers.length, channels: CHANNEL_COUNT } })
    .webp({ quality: 85, effort: 2 })
    .toBuffer();
  return `data:image/webp;base64,${image.toString('base64')}`;
}
