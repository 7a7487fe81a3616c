import { RANGE_HINT_HEADER } from '@fernlark/contract';
import { createErrorReply } from '@fernlark/dev/testing/fakeFunctions';
import {
  getHeading,
  launchApp,
  pressBack,
  pressButton,
  pressControl,
  pressSheetButton,
  restartApp,
} from '@fernlark/dev/testing/launchApp';
import {
  readStoredFinds,
  recordSound,
  seedPhoto,
  seedRecording,
  setDiskFull,
  setOnline,
} from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

async function openSettings(): Promise<void> {
  await launchApp(phone);
  await pressButton('Settings');
}

test('shows an active subscription and the end of its period', async () => {
  await openSettings();

  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.getByText(/This period ends on .*2099/)).toBeOnTheScreen();
});

test('Restore confirms an active subscription', async () => {
  await openSettings();
  await pressButton('Restore');

  expect(screen.getByText('Your subscription is active.')).toBeOnTheScreen();
});

test('a Restore that fails offline keeps the access', async () => {
  await openSettings();
  await setOnline(phone, false);
  await pressButton('Restore');

  expect(screen.getByText(/We couldn’t check your subscription/)).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('Restore leads from the paywall’s Settings to Home', async () => {
  phone.functions.checkEntitlement.mockReturnValueOnce(createErrorReply(503, 'store_unavailable'));
  await launchApp(phone);
  await pressControl('link', 'Settings');
  expect(screen.getByText('Not subscribed')).toBeOnTheScreen();

  await pressButton('Restore');

  expect(getHeading('Fernlark')).toBeOnTheScreen();
});

test('Manage subscription opens the store’s page', async () => {
  const openManagement = jest.spyOn(phone.billingClient, 'openSubscriptionManagement');
  await openSettings();
  await pressButton('Manage subscription');

  expect(openManagement).toHaveBeenCalledTimes(1);
});

test('imperial units change the facts of a saved find, also after a restart offline', async () => {
  await seedRecording(phone);
  await openSettings();
  await pressControl('radio', 'Imperial');
  await setOnline(phone, false);
  await restartApp(phone);
  await pressButton(/European Robin/);

  expect(screen.getByText('About 5.5 in long.')).toBeOnTheScreen();
});

test('a setting that cannot be stored reverts, with a message', async () => {
  await openSettings();
  setDiskFull(phone, true);
  await pressControl('radio', 'Imperial');

  expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('the range hint is sent by default', async () => {
  await launchApp(phone);
  await recordSound();

  expect(phone.functions.identifySound.mock.lastCall[0].headers).toHaveProperty(RANGE_HINT_HEADER);
});

test('the range switch stops the range hint', async () => {
  await openSettings();
  await pressControl('switch', 'Favour local species');
  await pressBack();
  await recordSound();

  expect(phone.functions.identifySound.mock.lastCall[0].headers).not.toHaveProperty(RANGE_HINT_HEADER);
});

test.each([
  ['About the AI', 'It can be wrong'],
  ['Credits', 'Models'],
])('%s opens its page', async (link, heading) => {
  await openSettings();
  await pressButton(link);

  expect(getHeading(heading)).toBeOnTheScreen();
});

test('Delete all data removes every find and file', async () => {
  await seedRecording(phone);
  await seedPhoto(phone);
  await openSettings();
  await pressButton('Delete all data');
  await pressSheetButton('Delete everything');
  await pressBack();

  expect(screen.getByText(/Make your first recording/)).toBeOnTheScreen();
  expect(await phone.mediaStore.list()).toEqual([]);
});

test('cancelling Delete all data deletes nothing', async () => {
  await seedRecording(phone);
  await openSettings();
  await pressButton('Delete all data');
  await pressSheetButton('Cancel');

  expect(await readStoredFinds(phone)).toHaveLength(1);
});
