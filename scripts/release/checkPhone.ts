// The checks of the production app that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { z } from 'zod';
import { OFFLINE_TOOL_ENVIRONMENT } from '../offlineSettings';
import { REPOSITORY_DIRECTORY } from '../repositoryPaths';
import { ALLOWED_PERMISSIONS, listPermissions } from './phonePermissions';
import { assertProductionSources } from './productionSources';

const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');
const EXPORT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

const exportedPlatformSchema = z.object({ bundle: z.string().endsWith('.hbc') });
const exportMetadataSchema = z.object({
  fileMetadata: z.object({ android: exportedPlatformSchema, ios: exportedPlatformSchema }),
});

const runCommand = execa({ cwd: MOBILE_DIRECTORY, preferLocal: true, env: OFFLINE_TOOL_ENVIRONMENT });

async function checkPermissions(): Promise<void> {
  const { stdout } = await runCommand`expo config --type introspect --json`;
  assert.deepEqual(listPermissions(JSON.parse(stdout)).toSorted(), ALLOWED_PERMISSIONS.toSorted());
  console.log('The permissions equal the allow-list.');
}

async function checkMissingKeysFailBuild(): Promise<void> {
  const env = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_FUNCTIONS_URL: '', EXPO_NO_DOTENV: '1' };
  await assert.rejects(runCommand({ env })`expo config`, /EXPO_PUBLIC_FUNCTIONS_URL/);
  console.log('A production build without its keys fails and names them.');
}

async function checkHermesBundles(): Promise<void> {
  await runCommand`expo export --platform android --platform ios --source-maps --output-dir ${EXPORT_DIRECTORY}`;
  const metadata = await readFile(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8');
  const { fileMetadata } = exportMetadataSchema.parse(JSON.parse(metadata));
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const bundlePath = path.join(EXPORT_DIRECTORY, bundle);
    await assertProductionSources(path.dirname(bundlePath), 'mobile/index.ts');
    const sizeMb = ((await stat(bundlePath)).size / 1e6).toFixed(2);
    console.log(`The ${platform} Hermes bundle has ${sizeMb} MB and holds nothing from dev/.`);
  }
}

await checkPermissions();
await checkMissingKeysFailBuild();
await checkHermesBundles();
