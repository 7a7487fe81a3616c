import { createApp } from '@fernlark/mobile/app/App';
import { readReleaseConfig } from '@fernlark/mobile/app/config';
import { createDeviceDependencies } from '@fernlark/mobile/app/native/deviceDependencies';
import { createPersistentAuth } from '@fernlark/mobile/app/native/persistentAuth';
import { storeBillingClient } from '@fernlark/mobile/app/native/storeBillingClient';
import { createFirebaseSession } from '@fernlark/mobile/app/services/firebaseSession';
import { registerRootComponent } from 'expo';

const { firebaseOptions, functionsUrl } = readReleaseConfig();

registerRootComponent(
  createApp({
    ...createDeviceDependencies(),
    functionsUrl,
    authSession: createFirebaseSession(createPersistentAuth(firebaseOptions)),
    billingClient: storeBillingClient,
  }),
);
