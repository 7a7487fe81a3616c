import { REQUEST_TIMEOUT_MS } from '@fernlark/contract';
import { buildSoundResponse, LONDON } from '@fernlark/dev/testing/factories';
import { createErrorReply, createReply, HANGING_REPLY } from '@fernlark/dev/testing/fakeFunctions';
import { addPendingRecording, flushAsyncWork, startServices } from '@fernlark/dev/testing/startServices';
import { createTestPhone } from '@fernlark/dev/testing/testPhone';

jest.useFakeTimers();

let phone;
let services;

beforeEach(async () => {
  jest.clearAllTimers();
  phone = createTestPhone();
  services = await startServices(phone);
});

async function setOnline(isOnline) {
  phone.connectivityMonitor.setOnline(isOnline);
  await flushAsyncWork();
}

async function addOfflineRecordings(count, position = null) {
  await setOnline(false);
  const findIds = [];
  while (findIds.length < count) {
    findIds.push(await addPendingRecording(services, phone, position));
    await flushAsyncWork(1000);
  }
  return findIds;
}

async function sendRecording(position = null) {
  const findId = await addPendingRecording(services, phone, position);
  services.queue.sendNow(findId);
  await flushAsyncWork();
  return findId;
}

function delayReplies(delayMs) {
  phone.functions.identifySound.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve(createReply(buildSoundResponse())), delayMs)),
  );
}

const getStatuses = (findIds) => findIds.map((findId) => services.storage.getFind(findId).status);
const getRangeHintHeader = () => phone.functions.identifySound.mock.lastCall[0].headers['x-range-hint'];

test('sends pending finds on reconnection', async () => {
  const findIds = await addOfflineRecordings(2);
  await setOnline(true);
  expect(getStatuses(findIds)).toEqual(['identified', 'identified']);
});

test('sends pending finds at launch, also after the document directory has moved', async () => {
  const findId = await addPendingRecording(services, phone);
  phone.mediaStore.disk.directoryUri = 'file:///documents/after-update';
  phone.mediaStore.temporaryFiles.clear();
  services = await startServices(phone);
  expect(getStatuses([findId])).toEqual(['identified']);
});

test('sends one find at a time, oldest first', async () => {
  delayReplies(1000);
  const findIds = await addOfflineRecordings(3);
  await setOnline(true);
  await flushAsyncWork(1500);
  expect(getStatuses(findIds)).toEqual(['identified', 'pending', 'pending']);
});

test('a flapping connection and an overlapping Retry give one request per find', async () => {
  delayReplies(1000);
  const findIds = await addOfflineRecordings(4);
  for (const isOnline of [true, false, true, false, true, false, true]) await setOnline(isOnline);
  await services.retryFind(findIds[0]);
  await flushAsyncWork(10_000);
  expect(getStatuses(findIds)).toEqual(Array(4).fill('identified'));
  expect(phone.functions.identifySound).toHaveBeenCalledTimes(4);
});

test('a hanging request times out and does not block the next find', async () => {
  phone.functions.identifySound.mockReturnValueOnce(HANGING_REPLY);
  const findIds = await addOfflineRecordings(2);
  await setOnline(true);
  await flushAsyncWork(REQUEST_TIMEOUT_MS);
  expect(getStatuses(findIds)).toEqual(['pending', 'identified']);
});

test('invalid media fails its own find only', async () => {
  phone.functions.identifySound.mockReturnValueOnce(createErrorReply(400, 'invalid_media'));
  const findIds = await addOfflineRecordings(2);
  await setOnline(true);
  expect(getStatuses(findIds)).toEqual(['failed', 'identified']);
});

test('the delay between attempts doubles', async () => {
  const startMs = Date.now();
  const attemptSeconds = [];
  phone.functions.identifySound.mockImplementation(() => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    return createErrorReply(500, 'internal');
  });
  await sendRecording();
  await flushAsyncWork(110_000);
  expect(attemptSeconds).toEqual([0, 15, 45, 105]);
});

test('a find that the server keeps failing on becomes failed', async () => {
  phone.functions.identifySound.mockReturnValue(createErrorReply(500, 'internal'));
  const findId = await sendRecording();
  await flushAsyncWork(600_000);
  expect(services.storage.getFind(findId)).toMatchObject({ status: 'failed', failureReason: 'server' });
});

test('a rate limit pauses the whole queue', async () => {
  phone.functions.identifySound.mockReturnValue(createErrorReply(429, 'rate_limited'));
  await addOfflineRecordings(3);
  await setOnline(true);
  expect(phone.functions.identifySound).toHaveBeenCalledTimes(1);
});

test('the find that the user waits for overtakes a hanging background request', async () => {
  phone.functions.identifySound.mockReturnValueOnce(HANGING_REPLY);
  await addOfflineRecordings(1);
  await setOnline(true);
  expect(getStatuses([await sendRecording()])).toEqual(['identified']);
});

test('a find deleted while offline is not sent', async () => {
  const [deletedId] = await addOfflineRecordings(2);
  await services.deleteFind(deletedId);
  await setOnline(true);
  expect(phone.functions.identifySound).toHaveBeenCalledTimes(1);
});

test('a reply does not bring back a deleted find', async () => {
  delayReplies(1000);
  await services.storage.deleteFind(await sendRecording());
  await flushAsyncWork(2000);
  expect([services.storage.getFinds(), await phone.mediaStore.list()]).toEqual([[], []]);
});

test('pending finds wait without an entitlement', async () => {
  await phone.billingClient.setState({ subscription: 'expired' });
  await services.entitlement.refresh();
  await addOfflineRecordings(1);
  await setOnline(true);
  expect(phone.functions.identifySound).not.toHaveBeenCalled();
});

test('a missing claim is renewed once and the request is repeated', async () => {
  phone.functions.identifySound.mockReturnValueOnce(createErrorReply(403, 'not_entitled'));
  expect(getStatuses([await sendRecording()])).toEqual(['identified']);
});

test('the request after a 401 uses a fresh ID token', async () => {
  phone.functions.identifySound.mockReturnValueOnce(createErrorReply(401, 'unauthorized'));
  await services.retryFind(await sendRecording());
  await flushAsyncWork();
  expect(phone.authSession.getIdToken).toHaveBeenLastCalledWith(true);
});

test('the range hint has the rounded position and the week of the capture', async () => {
  jest.setSystemTime(new Date(2027, 4, 15));
  await addOfflineRecordings(1, LONDON);
  jest.setSystemTime(new Date(2027, 4, 29));
  await setOnline(true);
  expect(JSON.parse(getRangeHintHeader())).toEqual({ latitude: 51.5, longitude: 0, week: 19 });
});

test('no range hint is sent when the setting is off', async () => {
  await services.settings.updateSettings({ isRangeHintEnabled: false });
  await sendRecording(LONDON);
  expect(getRangeHintHeader()).toBeUndefined();
});

test('identification does not wait for a position that never arrives', async () => {
  expect(getStatuses([await sendRecording(new Promise(() => undefined))])).toEqual(['identified']);
});
