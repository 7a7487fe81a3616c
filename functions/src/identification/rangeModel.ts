import { readFile } from 'node:fs/promises';
import type { RangeHint } from '@fernlark/contract';
import { createOnnxSession, importOnnxRuntime, resolveModelFile } from '@fernlark/functions/src/onnxSession';
import type { Label } from './label';

export interface RangeModel {
  /** Returns, for each label, its occurrence score from 0 to 1, or null if the model does not cover it. */
  predictOccurrences: (labels: Label[], rangeHint: RangeHint) => Promise<(number | null)[]>;
}

const MODEL_FILE = 'geomodel_int8.onnx';
const LABEL_FILE = 'geomodel_labels.txt';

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
      const input = new Tensor('float32', [latitude, longitude, week], [1, 3]);
      const { probabilities } = await session.run({ input });
      const occurrences = probabilities?.data as Float32Array;
      return labels.map(({ scientificName, commonName }) => {
        // The photo models follow other taxonomies, where a moved species keeps its common name.
        const index =
          indexByName.get(scientificName.toLowerCase()) ?? indexByName.get(commonName.toLowerCase());
        return index === undefined ? null : (occurrences[index] ?? null);
      });
    },
  };
}
