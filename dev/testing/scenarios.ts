import { MIN_RECORDING_SECONDS, type IdentifiedCandidate } from '@fernlark/contract';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { buildCandidate, buildPhotoResponse, buildSoundResponse } from './factories';
import { advanceTime, pressButton, setAppState, triggerEvent } from './launchApp';
import { addIdentifiedRecording, addPendingRecording, loadServices } from './startServices';
import type { TestPhone } from './testPhone';

/** Stores a recording before the launch. `candidates` null leaves it pending, and `[]` makes it failed. */
export async function seedRecording(
  phone: TestPhone,
  candidates: Partial<IdentifiedCandidate>[] | null = [{}],
  changes: Partial<Find> = {},
): Promise<string> {
  const services = await loadServices(phone);
  const findId = await (candidates
    ? addIdentifiedRecording(services, phone, buildSoundResponse({ candidates: buildCandidates(candidates) }))
    : addPendingRecording(services, phone));
  await services.repository.updateFind(findId, changes);
  // Finds with the same `createdAt` count as one recording.
  jest.setSystemTime(Date.now() + 1);
  return findId;
}

/** Stores an identified photo of a dog before the launch. */
export async function seedPhoto(phone: TestPhone, changes: Partial<Find> = {}): Promise<string> {
  const { capture, repository } = await loadServices(phone);
  const findId = await capture.addCameraPhoto(await phone.photoLibrary.preparePhoto(), Promise.resolve(null));
  await repository.applyResult(findId, buildPhotoResponse());
  await repository.updateFind(findId, changes);
  return findId;
}

/** Ranks the candidates in the order of `overrides`. */
export function buildCandidates(overrides: Partial<IdentifiedCandidate>[]): IdentifiedCandidate[] {
  return overrides.map((fields, index) => buildCandidate({ rank: index + 1, ...fields }));
}

/** The finds that the next launch would load, newest first. */
export async function readStoredFinds(phone: TestPhone): Promise<readonly Find[]> {
  return (await loadServices(phone)).storage.getFinds();
}

export function listStoredKeys(phone: TestPhone, recordType: string): string[] {
  return [...phone.keyValueStore.entries.keys()].filter((key) => key.startsWith(`${recordType}:`));
}

/** Makes every file write and every database write fail or succeed. */
export function setDiskFull({ mediaStore, keyValueStore }: TestPhone, isFull: boolean): void {
  mediaStore.disk.isFull = isFull;
  keyValueStore.database.maxBytes = isFull ? 0 : Infinity;
}

export function setOnline(phone: TestPhone, isOnline: boolean): Promise<void> {
  return triggerEvent(() => phone.connectivityMonitor.setOnline(isOnline));
}

/** Expires the subscription in the store and resumes the app, which checks it. */
export async function expireSubscription(phone: TestPhone): Promise<void> {
  await phone.billingClient.setState({ subscription: 'expired' });
  await setAppState('active');
}

/** Starts on the Identify tab. */
export async function recordSound(): Promise<void> {
  await pressButton('Record sound');
  await advanceTime(MIN_RECORDING_SECONDS * 1000);
  await pressButton('Stop');
}

/** Starts on the Identify tab. */
export async function pickGalleryPhoto(): Promise<void> {
  await pressButton('Photo');
  await pressButton('Gallery');
}
