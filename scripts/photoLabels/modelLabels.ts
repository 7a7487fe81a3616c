import { readFile } from 'node:fs/promises';
import { resolveModelFile } from '@fernlark/functions/src/onnxSession';
import { getNameKey } from '@fernlark/functions/src/species/nameIndex';
import { z } from 'zod';
import type { Checklists } from './checklists';

export interface ModelLabel {
  scientificName: string;
  commonName: string;
}

/** Birds whose scientific and English names have both changed since the model was trained. */
const ACCEPTED_NAME_BY_BIRD_LABEL: Record<string, string> = {
  'Accipiter toussenelii': 'Aerospiza tachiro',
  'Charadrius mongolus': 'Anarhynchus mongolus',
  'Charadrius thoracicus': 'Anarhynchus thoracicus',
  'Crateroscelis nigrorufa': 'Aethomyias nigrorufus',
  'Euphonia musica': 'Chlorophonia musica',
  'Haliaeetus vociferoides': 'Icthyophaga vociferoides',
  'Leucolia wagneri': 'Ramosomyia viridifrons',
  'Lophochroa leadbeateri': 'Cacatua leadbeateri',
  'Oceanodroma hornbyi': 'Hydrobates hornbyi',
  'Stachyridopsis rodolphei': 'Cyanoderma rufifrons',
};

async function readLines(modelDirectory: string, fileName: string): Promise<string[]> {
  return (await readFile(resolveModelFile(modelDirectory, fileName), 'utf8')).trimEnd().split('\n');
}

/** Returns the bird model's labels in output order, under their accepted names where a checklist has one. */
export async function readBirdLabels(modelDirectory: string, checklists: Checklists): Promise<ModelLabel[]> {
  const text = await readFile(resolveModelFile(modelDirectory, 'bird_info.json'), 'utf8');
  const entries = z.array(z.tuple([z.string(), z.string(), z.string()])).parse(JSON.parse(text));
  const rangeModelLines = await readLines(modelDirectory, 'geomodel_labels.txt');
  const rangeModelSpecies = new Set(rangeModelLines.map((line) => line.split('\t')[1]));

  function getAcceptedName(scientificName: string, commonName: string): string {
    if (checklists.recordByName.has(scientificName)) return scientificName;
    const renamedSpecies =
      ACCEPTED_NAME_BY_BIRD_LABEL[scientificName] ?? checklists.birdByEnglishName.get(getNameKey(commonName));
    if (renamedSpecies) return renamedSpecies;
    // A form that the range model tells apart, such as the Hooded Crow, stays a species.
    if (rangeModelSpecies.has(scientificName)) return scientificName;
    return checklists.birdByFormerSpecies.get(scientificName) ?? scientificName;
  }

  return entries.map(([, commonName, scientificName]) => ({
    scientificName: getAcceptedName(scientificName, commonName),
    commonName,
  }));
}

/** Returns the insect model's labels in output order, without its last row, `background`. Subspecies join their species. */
export async function readInsectLabels(modelDirectory: string): Promise<ModelLabel[]> {
  const lines = await readLines(modelDirectory, 'inat_insect_labels.txt');
  return lines.slice(0, -1).map((line) => {
    const [, scientificName, commonName] = /^(\S+ \S+)[^(]*\((.*)\)/.exec(line) ?? [];
    if (scientificName === undefined || commonName === undefined) {
      throw new Error(`Insect label "${line}" is not of the form "Genus species (Common Name)".`);
    }
    return { scientificName, commonName };
  });
}
