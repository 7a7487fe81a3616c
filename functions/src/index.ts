import { defineJsonSecret } from 'firebase-functions/params';
import { getAssetDirectories } from './assetDirectories';
import { createFunctions } from './createFunctions';
import { createStorePurchaseVerifier } from './entitlement/storePurchaseVerifier';
import { loadOnce } from './loadOnce';
import { createPipelines } from './pipelines';

const appStoreCredentials = defineJsonSecret<unknown>('APP_STORE_CREDENTIALS');
const googlePlayCredentials = defineJsonSecret<unknown>('GOOGLE_PLAY_CREDENTIALS');

// Secrets have values only at run time, and only checkEntitlement needs the stores' libraries.
const verifyPurchase = createStorePurchaseVerifier({
  apple: loadOnce(async () => {
    const { createAppleVerifier } = await import('./entitlement/appleVerifier');
    return createAppleVerifier(appStoreCredentials.value());
  }),
  google: loadOnce(async () => {
    const { createGoogleAuthClient, createGoogleVerifier } = await import('./entitlement/googleVerifier');
    return createGoogleVerifier(createGoogleAuthClient(googlePlayCredentials.value()));
  }),
});

export const { identifySound, identifyPhoto, chat, checkBirdName, searchSpecies, checkEntitlement } =
  createFunctions({
    // This file runs as index.js in the root of the deployed bundle.
    pipelines: createPipelines(getAssetDirectories(import.meta.dirname)),
    verifyPurchase,
    storeSecrets: [appStoreCredentials, googlePlayCredentials],
    cors: false,
  });
