import { readFile } from 'node:fs/promises';
import type { RangeHint } from '@fernlark/contract';
import { createOnnxSession, importOnnxRuntime, resolveModelFile } from '@fernlark/functions/src/onnxSession';
import type { Label } from './label';

export interface RangeModel {
  /** Returns, for each label, its highest occurrence score near the position, from 0 to 1, or null if not covered. */
  predictOccurrences: (labels: Label[], rangeHint: RangeHint) => Promise<(number | null)[]>;
}

const MODEL_FILE = 'geomodel_int8.onnx';
const LABEL_FILE = 'geomodel_labels.txt';

/**
 * The position and four around it, as offsets in degrees of latitude and longitude. A hint is rounded to half a
 * degree, and the model's range borders are sharper than real ones.
 */
const POSITION_OFFSETS = [
  [0, 0],
  [0.5, 0.5],
  [0.5, -0.5],
  [-0.5, 0.5],
  [-0.5, -0.5],
] as const;

/** Each line holds an id, a scientific name and a common name, separated by tabs, in output order. */
async function readOutputIndexByName(modelDirectory: string): Promise<Map<string, number>> {
  const text = await readFile(resolveModelFile(modelDirectory, LABEL_FILE), 'utf8');
  const indexByName = new Map<string, number>();
  for (const [index, line] of text.trimEnd().split('\n').entries()) {
    for (const name of line.split('\t').slice(1)) indexByName.set(name.trim().toLowerCase(), index);
  }
  return indexByName;
}

export async function loadRangeModel(modelDirectory: string): Promise<RangeModel> {
  const indexByName = await readOutputIndexByName(modelDirectory);
  const session = await createOnnxSession(modelDirectory, MODEL_FILE, { intraOpNumThreads: 1 });
  const { Tensor } = await importOnnxRuntime();

  return {
    async predictOccurrences(labels, { latitude, longitude, week }) {
      const rows = POSITION_OFFSETS.map(([north, east]) => [latitude + north, longitude + east, week]);
      const input = new Tensor('float32', rows.flat(), [rows.length, 3]);
      const { probabilities } = await session.run({ input });
      const occurrences = probabilities?.data as Float32Array;
      const outputCount = occurrences.length / rows.length;
      return labels.map(({ scientificName, commonName }) => {
        // The photo models follow other taxonomies, where a moved species keeps its common name.
        const index =
          indexByName.get(scientificName.toLowerCase()) ?? indexByName.get(commonName.toLowerCase());
        if (index === undefined) return null;
        return Math.max(...rows.map((_, row) => occurrences[row * outputCount + index] ?? 0));
      });
    },
  };
}
