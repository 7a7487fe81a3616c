import {
  createFakeBillingClient,
  FAKE_STORE_KEY,
  type FakeStoreState,
} from '@fernlark/dev/app/fakeBillingClient';
import { createMemoryKeyValueStore } from '@fernlark/dev/app/memoryKeyValueStore';
import { createMemoryMediaStore } from '@fernlark/dev/app/memoryMediaStore';
import { randomUUID } from 'node:crypto';
import {
  createFakeConnectivity,
  createFakeLocation,
  createFakePhotoLibrary,
  createFakePlayer,
  createFakeRecorder,
} from './fakeDevices';
import { installFakeFunctions } from './fakeFunctions';

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A phone's storage, devices and server, as the app's dependencies. It outlives a restart of the app. */
export function createTestPhone(storeState: Partial<FakeStoreState> = { subscription: 'active' }) {
  const keyValueStore = createMemoryKeyValueStore();
  const mediaStore = createMemoryMediaStore();
  const connectivityMonitor = createFakeConnectivity();
  const recorder = createFakeRecorder(mediaStore);
  keyValueStore.entries.set(FAKE_STORE_KEY, JSON.stringify(storeState));
  return {
    functionsUrl: 'http://127.0.0.1/functions',
    functions: installFakeFunctions(() => connectivityMonitor.isOnline),
    authSession: { getIdToken: jest.fn(async () => 'id-token') },
    keyValueStore,
    mediaStore,
    crashReporter: { reportError: jest.fn() },
    billingClient: createFakeBillingClient(keyValueStore),
    recorder,
    useAudioRecorder: () => recorder,
    audioPlayer: createFakePlayer(),
    locationProvider: createFakeLocation(),
    connectivityMonitor,
    photoLibrary: createFakePhotoLibrary(mediaStore),
    fileSharer: { shareFile: jest.fn(async () => undefined), removeSharedFile: jest.fn() },
    createId: randomUUID,
  };
}
