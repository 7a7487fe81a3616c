import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { type HttpsOptions, onRequest } from 'firebase-functions/https';
import type { PurchaseVerifier } from './entitlement/purchaseVerifier';
import { createEndpoints } from './http/endpoints';
import { createRequestHandler, type Endpoint } from './http/requestHandler';
import type { Pipelines } from './pipelines';

export interface FunctionDependencies {
  pipelines: Pipelines;
  verifyPurchase: PurchaseVerifier;
  /** The secrets that `verifyPurchase` reads. Only checkEntitlement receives them. */
  storeSecrets: HttpsOptions['secrets'];
  /** A phone needs no CORS headers; a browser does. */
  cors: boolean;
}

const SHARED_OPTIONS: HttpsOptions = { region: 'us-central1', timeoutSeconds: 60, maxInstances: 10 };
/** Inference uses two threads, so more parallel requests would only queue on the instance. */
const INFERENCE_OPTIONS: HttpsOptions = { memory: '2GiB', cpu: 2, concurrency: 2 };
const TEXT_OPTIONS: HttpsOptions = { memory: '1GiB', cpu: 1, concurrency: 20 };
const ENTITLEMENT_OPTIONS: HttpsOptions = { memory: '512MiB', cpu: 1, concurrency: 40 };

export function createFunctions({ pipelines, verifyPurchase, storeSecrets, cors }: FunctionDependencies) {
  const auth = getAuth(initializeApp());
  const endpoints = createEndpoints(pipelines, {
    verifyPurchase,
    writeClaims: (uid, claims) => auth.setCustomUserClaims(uid, claims),
  });

  function createFunction(endpoint: Endpoint, options: HttpsOptions) {
    const handleRequest = createRequestHandler(endpoint, (idToken) => auth.verifyIdToken(idToken));
    return onRequest({ ...SHARED_OPTIONS, ...options, cors }, handleRequest);
  }

  return {
    identifySound: createFunction(endpoints.identifySound, INFERENCE_OPTIONS),
    identifyPhoto: createFunction(endpoints.identifyPhoto, INFERENCE_OPTIONS),
    chat: createFunction(endpoints.chat, TEXT_OPTIONS),
    checkBirdName: createFunction(endpoints.checkBirdName, TEXT_OPTIONS),
    searchSpecies: createFunction(endpoints.searchSpecies, TEXT_OPTIONS),
    checkEntitlement: createFunction(endpoints.checkEntitlement, {
      ...ENTITLEMENT_OPTIONS,
      secrets: storeSecrets,
    }),
  };
}
