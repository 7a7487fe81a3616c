/**
 * Compiles functions/data/photo/taxa.tsv: every taxon that a classifier's row stands for, with its wider taxa.
 * The inputs are the checklists, the models' label files and two model-labelled files: generalLabels.tsv, and
 * supplementaryTaxa.tsv, whose non-empty fields add to the checklists or replace their values.
 */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  GENERAL_LABELS_FILE,
  generalLabelSchema,
  readTsvFile,
  TAXA_FILE,
  taxonRecordSchema,
  type TaxonRecord,
} from '@fernlark/functions/src/photo/photoLabels';
import { getGenus } from '@fernlark/functions/src/species/taxon';
import { ASSET_DIRECTORIES } from '../repositoryPaths';
import { readChecklists } from './checklists';
import { deriveGroupName } from './groupNames';
import { readBirdLabels, readInsectLabels, type ModelLabel } from './modelLabels';

const ROOT_TAXON = 'Animalia';
const { dataDirectory, modelDirectory } = ASSET_DIRECTORIES;

const checklists = readChecklists();
const { recordByName } = checklists;
const birdLabels = await readBirdLabels(modelDirectory, checklists);
const insectLabels = await readInsectLabels(modelDirectory);
const generalLabels = await readTsvFile(path.join(dataDirectory, GENERAL_LABELS_FILE), generalLabelSchema);
const supplementaryRecords = await readTsvFile(
  path.join(import.meta.dirname, 'supplementaryTaxa.tsv'),
  taxonRecordSchema,
);

function getLineage(scientificName: string): TaxonRecord[] {
  const record = recordByName.get(scientificName);
  if (!record) throw new Error(`No checklist has ${scientificName}. Add it to supplementaryTaxa.tsv.`);
  return scientificName === ROOT_TAXON ? [record] : [record, ...getLineage(record.parent)];
}

function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}

function getRowsByName(labels: ModelLabel[]): Map<string, number[]> {
  const rowsByName = new Map<string, number[]>();
  labels.forEach(({ scientificName }, row) => appendValue(rowsByName, scientificName, row));
  return rowsByName;
}

for (const { scientificName, commonName } of [...birdLabels, ...insectLabels]) {
  if (recordByName.get(scientificName)?.commonName) continue;
  const parent = getGenus(scientificName);
  recordByName.set(scientificName, { scientificName, rank: 'species', parent, commonName });
}
for (const { scientificName, rank, parent, commonName } of supplementaryRecords) {
  const record = recordByName.get(scientificName);
  recordByName.set(scientificName, {
    scientificName,
    rank,
    parent: parent || (record?.parent ?? getGenus(scientificName)),
    commonName: commonName || (record?.commonName ?? ''),
  });
}

const speciesNamesByGroup = new Map<string, string[]>();
for (const { rank, parent, commonName } of recordByName.values()) {
  if (rank !== 'species' || commonName === '') continue;
  for (const group of getLineage(parent)) appendValue(speciesNamesByGroup, group.scientificName, commonName);
}

const birdRowsByName = getRowsByName(birdLabels);
const insectRowsByName = getRowsByName(insectLabels);
const labelledNames = new Set([
  ...generalLabels.map(({ taxon }) => taxon),
  ...birdRowsByName.keys(),
  ...insectRowsByName.keys(),
]);
const childrenByName = new Map<string, TaxonRecord[]>();
for (const record of new Set([...labelledNames].sort().flatMap(getLineage))) {
  if (record.scientificName !== ROOT_TAXON) appendValue(childrenByName, record.parent, record);
}

function getCommonName({ scientificName, rank, commonName }: TaxonRecord): string {
  if (commonName !== '') return commonName;
  if (rank === 'species')
    throw new Error(`Add a common name for ${scientificName} to supplementaryTaxa.tsv.`);
  // A group with one child and no row of its own always scores the same as that child.
  const isRedundant = !labelledNames.has(scientificName) && childrenByName.get(scientificName)?.length === 1;
  return isRedundant ? '' : deriveGroupName(speciesNamesByGroup.get(scientificName) ?? []);
}

function formatSubtree(record: TaxonRecord): string[] {
  const { scientificName, rank, parent } = record;
  const fields = [
    scientificName,
    rank,
    scientificName === ROOT_TAXON ? '' : parent,
    getCommonName(record),
    birdRowsByName.get(scientificName)?.join(' ') ?? '',
    insectRowsByName.get(scientificName)?.join(' ') ?? '',
  ];
  return [fields.join('\t'), ...(childrenByName.get(scientificName) ?? []).flatMap(formatSubtree)];
}

const header = ['scientificName', 'rank', 'parent', 'commonName', 'birdRows', 'insectRows'].join('\t');
const lines = getLineage(ROOT_TAXON).flatMap(formatSubtree);
await writeFile(path.join(dataDirectory, TAXA_FILE), `${[header, ...lines].join('\n')}\n`);
console.log(`Wrote ${lines.length} taxa to ${TAXA_FILE}.`);
