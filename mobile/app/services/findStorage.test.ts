import {
  buildCandidate,
  buildSoundResponse,
  buildSpeciesInfo,
  FROG,
  OWL,
} from '@fernlark/dev/testing/factories';
import {
  addIdentifiedRecording,
  addPendingRecording,
  loadServices,
  startServices,
} from '@fernlark/dev/testing/startServices';
import { createTestPhone } from '@fernlark/dev/testing/testPhone';

jest.useFakeTimers();

let phone;
let services;

beforeEach(async () => {
  phone = createTestPhone();
  services = await startServices(phone);
});

const getFindKeys = () =>
  [...phone.keyValueStore.entries.keys()].filter((key) => /^(find|identification|chat):/.test(key));

async function addFindWithChat() {
  const findId = await addIdentifiedRecording(services, phone);
  await services.chat.sendMessage(
    services.storage.getFind(findId),
    services.chat.createQuestion(findId, 'Diet?'),
  );
  return findId;
}

test('deleting a find removes all its records and files', async () => {
  await services.deleteFind(await addFindWithChat());
  expect([getFindKeys(), await phone.mediaStore.list()]).toEqual([[], []]);
});

test('deleting a find keeps a species photo that another find uses', async () => {
  await addIdentifiedRecording(services, phone);
  await services.deleteFind(await addIdentifiedRecording(services, phone));
  expect(await phone.mediaStore.list()).toContain('species-erithacus-rubecula.webp');
});

test('deleting all data removes every record and file, unreadable ones included', async () => {
  await addFindWithChat();
  phone.keyValueStore.entries.set(`find:${await addFindWithChat()}`, '{');
  await (await startServices(phone)).storage.deleteAllFinds();
  expect([getFindKeys(), await phone.mediaStore.list()]).toEqual([[], []]);
});

test('another animal of a recording stays playable after the first is deleted', async () => {
  const response = buildSoundResponse({
    candidates: [buildCandidate(), buildCandidate({ ...OWL, rank: 2 })],
  });
  const findId = await addIdentifiedRecording(services, phone, response);
  const { candidates } = await services.repository.readIdentification(services.storage.getFind(findId));
  await services.repository.addFindForCandidate(candidates[1]);
  await services.deleteFind(findId);
  const [owl] = services.storage.getFinds();
  expect(owl.species).toMatchObject(OWL);
  expect(await phone.mediaStore.get(owl.mediaPath)).not.toBeNull();
});

test('a late result does not replace a species that the user picked', async () => {
  const findId = await addPendingRecording(services, phone);
  await services.repository.chooseSpeciesByName(findId, {
    ...FROG,
    externalCode: null,
    speciesInfo: buildSpeciesInfo(),
  });
  await services.repository.applyResult(findId, buildSoundResponse());
  expect(services.storage.getFind(findId).species).toMatchObject({ ...FROG, confidence: null });
});

describe.each([
  ['truncated', (json) => json.slice(0, 40)],
  ['from another schema version', (json) => json.replace('"schemaVersion":1', '"schemaVersion":0')],
])('a find record that is %s', (_name, corruptJson) => {
  let intactId;
  let entriesBefore;
  let pathsBefore;

  beforeEach(async () => {
    intactId = await addIdentifiedRecording(
      services,
      phone,
      buildSoundResponse({ candidates: [buildCandidate(OWL)] }),
    );
    const key = `find:${await addFindWithChat()}`;
    phone.keyValueStore.entries.set(key, corruptJson(phone.keyValueStore.entries.get(key)));
    entriesBefore = getFindKeys().map((findKey) => phone.keyValueStore.entries.get(findKey));
    pathsBefore = await phone.mediaStore.list();
    services = await startServices(phone);
  });

  test('spoils no other find', () => {
    expect(services.storage.getFinds().map(({ id }) => id)).toEqual([intactId]);
  });

  test('is kept with its records and files', async () => {
    expect(getFindKeys().map((key) => phone.keyValueStore.entries.get(key))).toEqual(entriesBefore);
    expect(await phone.mediaStore.list()).toEqual(pathsBefore);
  });

  test('is reported', () => {
    expect(phone.crashReporter.reportError).toHaveBeenCalledWith(expect.any(Error), 'loadFinds');
  });
});

test('a failed read rejects instead of giving an empty log', async () => {
  await addIdentifiedRecording(services, phone);
  phone.keyValueStore.getAllKeys = () => Promise.reject(new Error('database is locked'));
  await expect(loadServices(phone)).rejects.toThrow('database is locked');
});

test.each([
  ['disk', () => (phone.mediaStore.disk.isFull = true)],
  ['database', () => (phone.keyValueStore.database.maxBytes = phone.keyValueStore.database.usedBytes)],
])('a full %s rejects a new find and harms no stored one', async (_name, fillStorage) => {
  await addIdentifiedRecording(services, phone);
  const findsBefore = services.storage.getFinds();
  fillStorage();
  await expect(addPendingRecording(services, phone)).rejects.toThrow();
  expect((await loadServices(phone)).storage.getFinds()).toEqual(findsBefore);
});

test('a recording can be stored again after the database was full', async () => {
  const { database } = phone.keyValueStore;
  const uri = 'file:///cache/recording.m4a';
  phone.mediaStore.temporaryFiles.set(uri, new Uint8Array([1]));
  const addRecording = () => services.capture.addRecording(uri, 10, Promise.resolve(null));
  database.maxBytes = 0;
  await expect(addRecording()).rejects.toThrow();
  database.maxBytes = Infinity;
  const findId = await addRecording();
  expect(await phone.mediaStore.get(services.storage.getFind(findId).mediaPath)).toEqual(new Uint8Array([1]));
});
