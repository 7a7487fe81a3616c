import { createReply } from '@fernlark/dev/testing/fakeFunctions';
import { advanceTime, launchApp, pressButton, pressButtonTwice } from '@fernlark/dev/testing/launchApp';
import { pickGalleryPhoto, readStoredFinds, setDiskFull } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

test('warms up the function on opening', async () => {
  await launchApp(phone);
  await pressButton('Photo');

  expect(phone.functions.warmedUpFunctions).toEqual(['identifyPhoto']);
});

test('uploads the prepared copy of a gallery photo', async () => {
  await launchApp(phone);
  await pickGalleryPhoto();

  expect(Buffer.from(phone.functions.identifyPhoto.mock.lastCall[0].body).toString()).toBe('photo');
});

test('a cancelled pick stays on the screen', async () => {
  phone.photoLibrary.pickPhoto.mockResolvedValue(null);
  await launchApp(phone);
  await pickGalleryPhoto();

  expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled();
});

test('a double tap opens one picker', async () => {
  await launchApp(phone);
  await pressButton('Photo');
  await pressButtonTwice('Gallery');

  expect(phone.photoLibrary.pickPhoto).toHaveBeenCalledTimes(1);
});

test('an unreadable photo gives a message and no find', async () => {
  phone.photoLibrary.preparePhoto.mockRejectedValue(new Error('The image cannot be decoded.'));
  await launchApp(phone);
  await pickGalleryPhoto();

  expect(screen.getByText('That photo couldn’t be opened. Try another one.')).toBeOnTheScreen();
  expect(await readStoredFinds(phone)).toEqual([]);
});

test('a full disk gives a message and no find', async () => {
  await launchApp(phone);
  setDiskFull(phone, true);
  await pickGalleryPhoto();

  expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();
  expect(await readStoredFinds(phone)).toEqual([]);
});

test('a photo without an animal leads back here', async () => {
  phone.functions.identifyPhoto.mockReturnValue(createReply({ candidates: [], featureMarks: [] }));
  await launchApp(phone);
  await pickGalleryPhoto();
  expect(screen.getByText(/Try a sharper or closer photo/)).toBeOnTheScreen();

  await pressButton('Discard and try another photo');

  expect(screen.getByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
});

test('a pick that Android interrupted continues at the next launch', async () => {
  phone.photoLibrary.getInterruptedPick.mockResolvedValueOnce(await phone.photoLibrary.pickPhoto());
  await launchApp(phone);
  await advanceTime(1000);

  expect(screen.getByRole('radio', { name: /Dog/ })).toBeOnTheScreen();
});
