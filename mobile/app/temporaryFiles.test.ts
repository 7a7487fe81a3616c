import { writeTemporaryFile } from '@fernlark/dev/testing/fakeDevices';
import { advanceTime, getHeading, launchApp, pressButton } from '@fernlark/dev/testing/launchApp';
import { pickGalleryPhoto, recordSound, seedRecording } from '@fernlark/dev/testing/scenarios';
import { loadServices } from '@fernlark/dev/testing/startServices';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
  phone.photoLibrary.pickPhoto.mockImplementation(async () => ({
    uri: writeTemporaryFile(phone.mediaStore, 'original with EXIF'),
    origin: { position: null, takenAt: null },
  }));
});

const countTemporaryFiles = () => phone.mediaStore.temporaryFiles.size;

test.each([
  ['recording', recordSound],
  ['gallery photo', pickGalleryPhoto],
])('a stored %s leaves no temporary file', async (_name, capture) => {
  await launchApp(phone);
  await capture();
  expect([phone.mediaStore.files.size > 0, countTemporaryFiles()]).toEqual([true, 0]);
});

test('an unreadable photo leaves no temporary file', async () => {
  phone.photoLibrary.preparePhoto.mockRejectedValue(new Error('The image cannot be decoded.'));
  await launchApp(phone);
  await pickGalleryPhoto();
  expect(countTemporaryFiles()).toBe(0);
});

test('a recording that is too short leaves no temporary file', async () => {
  await launchApp(phone);
  await pressButton('Record sound');
  await advanceTime(1000);
  await pressButton('Stop');
  expect(getHeading('Recording too short')).toBeOnTheScreen();
  expect(countTemporaryFiles()).toBe(0);
});

test('a recording without a finished file creates no find', async () => {
  phone.recorder.stop.mockResolvedValue(null);
  await launchApp(phone);
  await recordSound();
  expect(getHeading('The microphone isn’t available')).toBeOnTheScreen();
  expect(phone.mediaStore.files.size).toBe(0);
});

test('a launch removes the temporary files of an earlier run', async () => {
  writeTemporaryFile(phone.mediaStore);
  await loadServices(phone);
  expect(countTemporaryFiles()).toBe(0);
});

test('a launch continues when the temporary files cannot be removed', async () => {
  phone.fileSharer.removeSharedFile.mockImplementation(() => {
    throw new Error('EIO');
  });
  await loadServices(phone);
  expect(phone.crashReporter.reportError).toHaveBeenCalledWith(expect.any(Error), 'clearTemporaryFiles');
});

test('deleting a find removes the shared file, and keeps a capture in progress', async () => {
  const findId = await seedRecording(phone);
  const services = await loadServices(phone);
  writeTemporaryFile(phone.mediaStore);
  phone.fileSharer.removeSharedFile.mockClear();
  await services.deleteFind(findId);
  expect([phone.fileSharer.removeSharedFile.mock.calls.length, countTemporaryFiles()]).toEqual([1, 1]);
});

test('deleting all data removes the shared file and every temporary file', async () => {
  const services = await loadServices(phone);
  writeTemporaryFile(phone.mediaStore);
  phone.fileSharer.removeSharedFile.mockClear();
  await services.deleteAllData();
  expect([phone.fileSharer.removeSharedFile.mock.calls.length, countTemporaryFiles()]).toEqual([1, 0]);
});
