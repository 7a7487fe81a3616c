import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK_HOST } from '@fernlark/dev/emulatorSettings';
import { context } from 'esbuild';
import { execa } from 'execa';
import { OFFLINE_TOOL_ENVIRONMENT } from '../../scripts/offlineSettings';
import { REPOSITORY_DIRECTORY } from '../../scripts/repositoryPaths';
import { CACHE_DIRECTORY, PREVIEW_PORT } from './browserSettings';

/** Exports the browser preview and serves it on loopback. Resolves to the function that stops the server. */
export async function startPreviewServer(): Promise<() => Promise<void>> {
  const outputDirectory = path.join(CACHE_DIRECTORY, 'preview');
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await execa({
    cwd: path.join(REPOSITORY_DIRECTORY, 'dev/preview'),
    preferLocal: true,
    // Metro's cache in TMPDIR ignores EXPO_PUBLIC_* values, so a shared one would hold another offset's ports.
    env: { ...OFFLINE_TOOL_ENVIRONMENT, TMPDIR: CACHE_DIRECTORY },
  })`expo export --platform web --output-dir ${outputDirectory}`;

  const server = await context({});
  await server.serve({ servedir: outputDirectory, host: LOOPBACK_HOST, port: PREVIEW_PORT });
  return () => server.dispose();
}
