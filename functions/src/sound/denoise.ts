import type { Spectrogram } from './melSpectrogram';
import { estimateNoiseFloor } from './noiseFloor';

/** Noise fluctuates up to this factor above its steady level. */
const NOISE_MARGIN = 6;

/** Converts each power to decibels above its band's noise. Noise, and isolated specks of it, become 0. */
export function denoiseSpectrogram(spectrogram: Spectrogram): Spectrogram {
  const noiseFloor = estimateNoiseFloor(spectrogram, NOISE_MARGIN);
  return spectrogram.map((row, band) => {
    const noisePower = noiseFloor[band] ?? 0;
    const lowerRow = spectrogram[band - 1] ?? row;
    const upperRow = spectrogram[band + 1] ?? row;
    const levels = new Float32Array(row.length);
    for (let frame = 1; frame < row.length - 1; frame++) {
      const power = row[frame] ?? 0;
      if (power <= noisePower) continue;
      const neighbourPower =
        ((row[frame - 1] ?? 0) + (row[frame + 1] ?? 0) + (lowerRow[frame] ?? 0) + (upperRow[frame] ?? 0)) / 4;
      const support = Math.min(1, neighbourPower / noisePower) ** 2;
      levels[frame] = support * 10 * Math.log10(power / noisePower);
    }
    return levels;
  });
}
