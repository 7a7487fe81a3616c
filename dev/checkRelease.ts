// Installs the deployable bundle outside the checkout and runs it in the emulators. No store is called.
import assert from 'node:assert/strict';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  chatResponseSchema,
  errorResponseSchema,
  identifyPhotoResponseSchema,
  identifySoundResponseSchema,
} from '@fernlark/contract';
import { getAssetDirectories } from '@fernlark/functions/src/assetDirectories';
import { execa } from 'execa';
import { MODEL_FILES } from '../scripts/models/modelManifest';
import { RELEASE_DIRECTORY } from '../scripts/release/functionsBundle';
import { assertProductionSources } from '../scripts/release/productionSources';
import { REPOSITORY_DIRECTORY } from '../scripts/repositoryPaths';
import { FAKE_PURCHASE_TOKENS } from './fakePurchaseTokens';
import { startFirebaseEmulators } from './server/firebaseEmulators';
import { callFunction } from './server/testing/callFunction';
import { createSubscriberIdToken } from './server/testing/emulatorUser';
import { createChatRequest, readSample } from './server/testing/requestBodies';

interface LockFile {
  packages: Record<string, { version?: string; resolved?: string; link?: boolean }>;
}

/** Returns each locked package as `name@version`, and fails on a host other than npm's default registry. */
async function readLockedVersions(directory: string): Promise<string[]> {
  const { packages } = JSON.parse(
    await readFile(path.join(directory, 'package-lock.json'), 'utf8'),
  ) as LockFile;
  return Object.entries(packages)
    .filter(([location, { link }]) => location.includes('node_modules/') && !link)
    .map(([location, { version, resolved }]) => {
      assert.ok(
        !resolved || resolved.startsWith('https://registry.npmjs.org/'),
        `${location} is from ${resolved}.`,
      );
      return `${location.split('node_modules/').at(-1)}@${version}`;
    });
}

async function checkBundleContents(): Promise<void> {
  await assertProductionSources(RELEASE_DIRECTORY, 'src/index.ts');

  const testedVersions = new Set(await readLockedVersions(REPOSITORY_DIRECTORY));
  const untestedVersions = (await readLockedVersions(RELEASE_DIRECTORY)).filter(
    (entry) => !testedVersions.has(entry),
  );
  assert.deepEqual(
    untestedVersions,
    [],
    "The bundle locks versions that the repository's lock file does not.",
  );

  const modelFileNames = await readdir(getAssetDirectories(RELEASE_DIRECTORY).modelDirectory);
  const samples = MODEL_FILES.filter(
    ({ fileName, isTestOnly }) => isTestOnly && modelFileNames.includes(fileName),
  );
  assert.deepEqual(samples, [], 'The bundle holds sample media.');
}

async function checkRunningFunctions(): Promise<void> {
  const idToken = await createSubscriberIdToken();

  const soundResponse = await callFunction('identifySound', { idToken, body: await readSample('robin') });
  const [robin] = identifySoundResponseSchema.parse(await soundResponse.json()).candidates;
  assert.equal(robin?.scientificName, 'Erithacus rubecula');
  assert.ok(robin.speciesInfo.imageUrl, 'The robin has no bundled photo.');

  const photoResponse = await callFunction('identifyPhoto', { idToken, body: await readSample('dog') });
  assert.equal(
    identifyPhotoResponseSchema.parse(await photoResponse.json()).candidates[0]?.taxonGroup,
    'mammal',
  );

  const chatResponse = await callFunction('chat', { idToken, body: createChatRequest() });
  assert.equal(chatResponseSchema.parse(await chatResponse.json()).topic, 'diet');

  // A ZodError shows that the store's real verifier was imported and then refused the empty credentials.
  for (const store of ['apple', 'google']) {
    const body = { proofs: [{ store, token: FAKE_PURCHASE_TOKENS.active }] };
    const response = await callFunction('checkEntitlement', { idToken, body });
    assert.match(errorResponseSchema.parse(await response.json()).error.message, /ZodError/);
  }
}

await checkBundleContents();
const projectDirectory = await mkdtemp(path.join(tmpdir(), 'fernlark-release-'));
try {
  const bundleDirectory = path.join(projectDirectory, 'bundle');
  await cp(RELEASE_DIRECTORY, bundleDirectory, { recursive: true });
  await execa`npm ci --prefix ${bundleDirectory} --ignore-scripts --prefer-offline --no-audit`;
  // Without local values the emulator would ask Secret Manager.
  await writeFile(
    path.join(bundleDirectory, '.secret.local'),
    'APP_STORE_CREDENTIALS={}\nGOOGLE_PLAY_CREDENTIALS={}\n',
  );
  const emulators = await startFirebaseEmulators({ emulatorNames: ['auth', 'functions'], projectDirectory });
  await checkRunningFunctions().finally(emulators.stop);
} finally {
  await rm(projectDirectory, { recursive: true, force: true });
}
console.log('The release bundle installs and answers sound, photo and chat requests.');
