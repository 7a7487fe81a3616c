import {
  MODEL_SAMPLE_RATE,
  type SoundClass,
  type SoundClassifier,
} from '@fernlark/functions/src/sound/soundClassifier';

/** Each class takes the pitches up to its `maxPitchHz` that the classes before it leave. */
const PITCH_CLASSES: (SoundClass & { maxPitchHz: number })[] = [
  { maxPitchHz: 250, kind: 'background', backgroundSound: 'voices' },
  {
    maxPitchHz: 1000,
    kind: 'animal',
    label: { scientificName: 'Strix aluco', commonName: 'Tawny Owl', taxonGroup: 'bird' },
  },
  {
    maxPitchHz: 2500,
    kind: 'animal',
    label: {
      scientificName: 'Alytes obstetricans',
      commonName: 'Common Midwife Toad',
      taxonGroup: 'amphibian',
    },
  },
  {
    maxPitchHz: Infinity,
    kind: 'animal',
    label: { scientificName: 'Erithacus rubecula', commonName: 'European Robin', taxonGroup: 'bird' },
  },
];

/** Estimates the dominant frequency from the autocorrelation at a lag of one sample. */
function estimatePitchHz(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const correlation = samples.reduce((sum, sample, index) => sum + sample * (samples[index + 1] ?? 0), 0);
  return (Math.acos(correlation / energy) * MODEL_SAMPLE_RATE) / (2 * Math.PI);
}

/** Needs no model file. It names a window by its pitch: voices, an owl, a toad or a robin, from low to high. */
export function createFakeSoundClassifier(): SoundClassifier {
  return {
    classes: PITCH_CLASSES,
    classifyWindow(samples) {
      const pitchHz = estimatePitchHz(samples);
      const matchIndex = PITCH_CLASSES.findIndex(({ maxPitchHz }) => pitchHz <= maxPitchHz);
      return Promise.resolve(
        Float32Array.from(PITCH_CLASSES, (_, index) => (index === matchIndex ? 0.9 : 0.001)),
      );
    },
  };
}
