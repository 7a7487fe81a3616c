import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns the sources that lie in dev/. Packages have directories of that name too. */
export function findDevSources(sources: string[]): string[] {
  return sources.filter((source) =>
    /(^|\/)dev\//.test(source.replace(/node_modules\/(?!@fernlark\/).*/, '')),
  );
}

/** Reads every source map under `bundleDirectory`. `entrySource` proves that the maps are the expected ones. */
export async function assertProductionSources(bundleDirectory: string, entrySource: string): Promise<void> {
  const fileNames = await readdir(bundleDirectory, { recursive: true });
  const sources: string[] = [];
  for (const fileName of fileNames.filter((name) => name.endsWith('.map'))) {
    const sourceMap = await readFile(path.join(bundleDirectory, fileName), 'utf8');
    sources.push(...sourceMapSchema.parse(JSON.parse(sourceMap)).sources);
  }
  assert.ok(
    sources.some((source) => source.endsWith(entrySource)),
    `No source map in ${bundleDirectory} lists ${entrySource}.`,
  );
  assert.deepEqual(findDevSources(sources), [], `${bundleDirectory} holds code from dev/.`);
}
