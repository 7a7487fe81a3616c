import { createApp } from '@fernlark/mobile/app/App';
import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from '@fernlark/dev/app/emulatorConnection';
import { createFakeBillingClient } from '@fernlark/dev/app/fakeBillingClient';
import { withFakeModelsBanner } from '@fernlark/dev/app/FakeModelsBanner';
import { LOOPBACK_HOST } from '@fernlark/dev/emulatorSettings';
import { createDeviceDependencies } from '@fernlark/mobile/app/native/deviceDependencies';
import { createPersistentAuth } from '@fernlark/mobile/app/native/persistentAuth';
import { registerRootComponent } from 'expo';

const emulatorHost = String(process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST);
const deviceDependencies = createDeviceDependencies();

const App = createApp({
  ...deviceDependencies,
  ...connectToEmulators(createPersistentAuth(EMULATOR_FIREBASE_OPTIONS), emulatorHost),
  billingClient: createFakeBillingClient(deviceDependencies.keyValueStore),
});
registerRootComponent(withFakeModelsBanner(App));
