import { createApp } from '@fernlark/mobile/app/App';
import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from '@fernlark/dev/app/emulatorConnection';
import { createFakeBillingClient } from '@fernlark/dev/app/fakeBillingClient';
import { FakeMapSurface } from '@fernlark/dev/app/FakeMapSurface';
import { withFakeModelsBanner } from '@fernlark/dev/app/FakeModelsBanner';
import { LOOPBACK_HOST } from '@fernlark/dev/emulatorSettings';
import { loggingCrashReporter } from '@fernlark/mobile/app/logger';
import { deviceLocation } from '@fernlark/mobile/app/native/deviceLocation';
import { devicePhotoLibrary } from '@fernlark/mobile/app/native/devicePhotoLibrary';
import { devicePlayer } from '@fernlark/mobile/app/native/devicePlayer';
import { useDeviceRecorder } from '@fernlark/mobile/app/native/useDeviceRecorder';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import {
  browserConnectivity,
  browserFileSharer,
  disableVoiceProcessing,
  suppressClickAfterDrag,
} from './browserDevices';
import { browserKeyValueStore, loadBrowserMediaStore } from './browserStorage';
import { storeFindSeeds, type FindSeed } from './findSeeds';

async function startPreview(): Promise<void> {
  disableVoiceProcessing();
  suppressClickAfterDrag();
  const mediaStore = await loadBrowserMediaStore();
  // No `await` may precede `connectToEmulators` from here on: Auth would refresh a stored user at Google's host.
  const auth = initializeAuth(initializeApp(EMULATOR_FIREBASE_OPTIONS), {
    persistence: browserLocalPersistence,
  });
  const billingClient = createFakeBillingClient(browserKeyValueStore);
  const storageDependencies = {
    keyValueStore: browserKeyValueStore,
    mediaStore,
    crashReporter: loggingCrashReporter,
    createId: randomUUID,
  };
  // For the browser console and the browser tests, such as `fernlark.setStoreState({ purchase: 'fails' })`.
  Object.assign(window, {
    fernlark: {
      setStoreState: billingClient.setState,
      storeFinds: (seeds: FindSeed[]) => storeFindSeeds(seeds, storageDependencies),
      keyValueStore: browserKeyValueStore,
      mediaStore,
    },
  });

  const App = createApp({
    ...connectToEmulators(auth, LOOPBACK_HOST),
    ...storageDependencies,
    billingClient,
    useAudioRecorder: useDeviceRecorder,
    audioPlayer: devicePlayer,
    locationProvider: deviceLocation,
    connectivityMonitor: browserConnectivity,
    photoLibrary: devicePhotoLibrary,
    fileSharer: browserFileSharer,
    MapSurface: FakeMapSurface,
  });
  registerRootComponent(withFakeModelsBanner(App));
}

void startPreview();
