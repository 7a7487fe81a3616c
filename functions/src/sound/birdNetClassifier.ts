import { readFile } from 'node:fs/promises';
import type { BackgroundSound, TaxonGroup } from '@fernlark/contract';
import { resolveModelFile } from '@fernlark/functions/src/onnxSession';
import { parse } from 'csv-parse/sync';
import { startInferenceWorker } from './inferenceWorker';
import type { SoundClass, SoundClassifier } from './soundClassifier';

const MODEL_FILE = 'BirdNET+_V3.0_Global_12K_FP16_pruned.onnx';
const LABEL_FILE = 'BirdNET+_V3.0_Global_12K_Labels.csv';

interface LabelRow {
  scientific_name: string;
  common_name: string;
  taxon_group: string;
}

const TAXON_GROUP_BY_CLASS: Record<string, TaxonGroup> = {
  Aves: 'bird',
  Insecta: 'insect',
  Amphibia: 'amphibian',
  Mammalia: 'mammal',
  Reptilia: 'reptile',
  Actinopterygii: 'fish',
};

/** Keyed by a label's scientific name or, failing that, by its group. */
const BACKGROUND_SOUND_BY_NAME: Record<string, BackgroundSound> = {
  'Homo sapiens': 'voices',
  Aircraft: 'traffic',
  Boat: 'traffic',
  Engine: 'traffic',
  'Motor vehicle': 'traffic',
  Siren: 'traffic',
  Train: 'traffic',
  'Vehicle horn': 'traffic',
  Anthropogenic: 'noise',
  Geophony: 'noise',
  Music: 'music',
};

/** The model has one class for the farm animal and its wild ancestor. */
const COMMON_NAME_OF_BOTH_FORMS: Record<string, string> = {
  'Gallus gallus': 'Chicken or Red Junglefowl',
  'Sus scrofa': 'Pig or Wild Boar',
};

/** Drops the forty translated names, which would raise the peak memory. */
function selectColumns(header: string[]): (string | false)[] {
  return header.map((name) => ['scientific_name', 'common_name', 'taxon_group'].includes(name) && name);
}

function createSoundClass(row: LabelRow): SoundClass {
  const backgroundSound =
    BACKGROUND_SOUND_BY_NAME[row.scientific_name] ?? BACKGROUND_SOUND_BY_NAME[row.taxon_group];
  if (backgroundSound) return { kind: 'background', backgroundSound };
  return {
    kind: 'animal',
    label: {
      scientificName: row.scientific_name,
      commonName: COMMON_NAME_OF_BOTH_FORMS[row.scientific_name] ?? row.common_name,
      taxonGroup: TAXON_GROUP_BY_CLASS[row.taxon_group] ?? 'other',
    },
  };
}

async function readClasses(modelDirectory: string): Promise<SoundClass[]> {
  const labelTable = await readFile(resolveModelFile(modelDirectory, LABEL_FILE));
  return parse<LabelRow>(labelTable, { columns: selectColumns }).map(createSoundClass);
}

export async function loadBirdNetClassifier(modelDirectory: string): Promise<SoundClassifier> {
  const [classifyWindow, classes] = await Promise.all([
    startInferenceWorker(resolveModelFile(modelDirectory, MODEL_FILE)),
    readClasses(modelDirectory),
  ]);
  return { classes, classifyWindow };
}
