import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import functionsManifest from '@fernlark/functions/package.json';
import type { BuildOptions } from 'esbuild';
import repositoryManifest from '../../package.json';
import { FUNCTIONS_DIRECTORY, REPOSITORY_DIRECTORY } from '../repositoryPaths';

/** The `source` of firebase.json. Only `npm run build:functions` writes it. */
export const RELEASE_DIRECTORY = path.join(FUNCTIONS_DIRECTORY, 'dist', 'release');

/** A deployment cannot resolve workspace packages, so those are bundled and the others stay dependencies. */
const REGISTRY_DEPENDENCIES = Object.fromEntries(
  Object.entries(functionsManifest.dependencies).filter(([name]) => !name.startsWith('@fernlark/')),
);

export function getBuildOptions(entryFile: string, outputDirectory: string): BuildOptions {
  return {
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: { index: entryFile },
    outdir: outputDirectory,
    bundle: true,
    // Keeps each dynamic import in its own file, so that a function loads only the packages that it uses.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(REGISTRY_DEPENDENCIES),
  };
}

/** Replaces `outputDirectory` with a directory that holds only the bundle's package.json. */
export async function createBundleDirectory(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  const manifest = {
    name: 'fernlark-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    // Cloud Functions does not deploy Node 20.
    engines: { node: '22' },
    dependencies: REGISTRY_DEPENDENCIES,
    overrides: repositoryManifest.overrides,
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
