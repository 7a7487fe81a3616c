import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { taxonGroupSchema } from '@fernlark/contract';
import { readPhotoLabels } from '@fernlark/functions/src/photo/photoLabels';
import { loadProfileFiles } from '@fernlark/functions/src/species/profiles';
import { getTableFilePath, loadSpeciesTable } from '@fernlark/functions/src/species/speciesTable';
import { ASSET_DIRECTORIES } from '../repositoryPaths';
import { compileTable } from './compileTable';
import { listSoundLabels } from './soundLabels';

const { dataDirectory } = ASSET_DIRECTORIES;
const groupedRows = compileTable({
  soundLabels: await listSoundLabels(ASSET_DIRECTORIES),
  photoLabels: await readPhotoLabels(dataDirectory),
  profileFiles: loadProfileFiles(dataDirectory),
});

for (const taxonGroup of taxonGroupSchema.options) {
  // One sorted line for each taxon keeps the diffs of a rebuild small.
  const lines = groupedRows
    .filter((groupedRow) => groupedRow.taxonGroup === taxonGroup)
    .map(({ row }) => JSON.stringify(row))
    .sort();
  const filePath = getTableFilePath(dataDirectory, taxonGroup);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, `[\n${lines.join(',\n')}\n]\n`);
}

const taxa = await loadSpeciesTable(dataDirectory);
console.log(`Wrote and validated ${taxa.length} taxa.`);
