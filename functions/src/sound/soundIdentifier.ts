import type { IdentifySoundResponse, RangeHint } from '@fernlark/contract';
import {
  MIN_RELEVANT_SCORE,
  rankCandidates,
  type RankingDependencies,
} from '@fernlark/functions/src/identification/ranking';
import { computeActivity } from './activity';
import { warmUpDecoder } from './audioDecoder';
import { findBackgroundSound } from './backgroundSound';
import { calibrateScore } from './calibration';
import { findCallSpan } from './callSpan';
import { denoiseSpectrogram } from './denoise';
import { computeMelSpectrogram } from './melSpectrogram';
import { readRecording } from './recording';
import { MODEL_SAMPLE_RATE, type SoundClassifier } from './soundClassifier';
import { startDetection } from './speciesDetection';
import { renderSpectrogram } from './spectrogramImage';

export interface SoundIdentifierDependencies extends RankingDependencies {
  classifier: SoundClassifier;
}

export type SoundIdentifier = (audio: Buffer, rangeHint: RangeHint | null) => Promise<IdentifySoundResponse>;

export function createSoundIdentifier(dependencies: SoundIdentifierDependencies): SoundIdentifier {
  const { classifier } = dependencies;
  warmUpDecoder();

  return async function identifySound(audio, rangeHint) {
    const samples = await readRecording(audio);
    const durationSec = samples.length / MODEL_SAMPLE_RATE;

    // The model runs on other threads while this one computes and draws the spectrogram.
    const completeDetection = startDetection(samples, classifier);
    const powers = computeMelSpectrogram(samples);
    const levels = denoiseSpectrogram(powers);
    const [{ windows, speciesScores }, spectrogramUrl] = await Promise.all([
      completeDetection(computeActivity(levels)),
      renderSpectrogram(powers),
    ]);

    const scoredLabels = speciesScores
      .filter(({ score }) => score >= MIN_RELEVANT_SCORE)
      .map((species) => ({
        label: species.label,
        score: calibrateScore(species.score),
        span: findCallSpan(species.windows, levels, durationSec),
      }));
    const candidates = await rankCandidates(scoredLabels, rangeHint, dependencies);
    const backgroundSound =
      candidates.length > 0 ? null : findBackgroundSound(samples, windows, classifier.classes);
    return { candidates, durationSec, spectrogramUrl, backgroundSound };
  };
}
