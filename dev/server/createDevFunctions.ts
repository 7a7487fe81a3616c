import { createRequire } from 'node:module';
import path from 'node:path';
import { getAssetDirectories } from '@fernlark/functions/src/assetDirectories';
import { createFunctions } from '@fernlark/functions/src/createFunctions';
import { createPipelines, type ModelLoaders } from '@fernlark/functions/src/pipelines';
import { verifyFakePurchase } from './fakePurchaseVerifier';

/** The production functions with the fake purchase verifier. `modelLoaders` defaults to the real models. */
export function createDevFunctions(modelLoaders?: ModelLoaders) {
  // Resolved by package name, because this module runs both from source and from the emulator's bundle.
  const manifestPath = createRequire(import.meta.url).resolve('@fernlark/functions/package.json');
  return createFunctions({
    pipelines: createPipelines(getAssetDirectories(path.dirname(manifestPath)), modelLoaders),
    verifyPurchase: verifyFakePurchase,
    storeSecrets: [],
    cors: true,
  });
}
