import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TaxonGroup } from '@fernlark/contract';
import { ApiError } from '@fernlark/functions/src/apiError';
import { afterAll, expect, test, vi } from 'vitest';
import { readManifest } from './manifest';
import { formatAccuracyReport } from './report';
import { identifyItems, type EvaluatedCandidate } from './scoring';

const MANIFEST = `file,scientific_name,common_name,taxon_group,label_level
synonym,Parus caeruleus|Cyanistes caeruleus,Blue Tit,bird,species
second,Turdus merula,Blackbird,bird,species
refused,Strix aluco,Tawny Owl,bird,species
commonName,Canis lupus familiaris,dog,mammal,species
group,,frog,amphibian,group
multi,Turdus merula;Strix aluco,soundscape,soundscape,multi
rain,,rain,none,none
`;

function createCandidate(
  scientificName: string,
  taxonGroup: TaxonGroup,
  commonName = scientificName,
): EvaluatedCandidate {
  return { scientificName, commonName, taxonGroup, confidence: 0.5 };
}

const CANDIDATES_BY_FILE: Record<string, EvaluatedCandidate[] | null> = {
  synonym: [createCandidate('Cyanistes caeruleus', 'bird')],
  second: [createCandidate('Turdus philomelos', 'bird'), createCandidate('Turdus merula', 'bird')],
  refused: null,
  commonName: [createCandidate('Canis familiaris', 'mammal', 'Dog')],
  group: [createCandidate('Hyla arborea', 'amphibian')],
  multi: [createCandidate('Strix aluco', 'bird')],
  rain: [createCandidate('Strix aluco', 'bird')],
};

const directory = await mkdtemp(path.join(tmpdir(), 'evaluation-'));
await writeFile(path.join(directory, 'manifest.csv'), MANIFEST);
for (const file of Object.keys(CANDIDATES_BY_FILE)) await writeFile(path.join(directory, file), file);
afterAll(() => rm(directory, { recursive: true }));

async function identifyByContent(media: Buffer) {
  const candidates = CANDIDATES_BY_FILE[media.toString()];
  if (!candidates) throw new ApiError('media_too_short', 'Too short.');
  return { candidates };
}

vi.spyOn(console, 'error').mockImplementation(() => undefined);
const report = formatAccuracyReport(
  await identifyItems(await readManifest(directory), identifyByContent, null),
  3,
);

test.each([
  ['a synonym as right and a refusal as wrong', '| bird | 1/3 (33 %) | 2/3 (67 %) | 2/3 (67 %) |'],
  ['a common name as right', '| mammal | 1/1 (100 %) |'],
  ['a group label only towards the group', '| amphibian | – | – | 1/1 (100 %) |'],
  ['each species of a multi-species file', 'multi-species files: 1/2'],
  ['false animals', 'False animals: 1/1'],
  ['refused files', 'Refused files, counted as wrong: 1'],
])('counts %s', (_rule, expectedText) => {
  expect(report).toContain(expectedText);
});
