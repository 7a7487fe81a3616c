import { DOG, FROG, OWL, ROBIN } from '@fernlark/dev/testing/factories';
import { launchApp, pressButton, restartApp } from '@fernlark/dev/testing/launchApp';
import { seedRecording } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

test('without finds it invites the first recording', async () => {
  await launchApp(phone);

  expect(screen.getByText(/Make your first recording/)).toBeOnTheScreen();
});

test('shows the last three finds', async () => {
  for (const species of [DOG, ROBIN, OWL, FROG]) await seedRecording(phone, [species]);
  await launchApp(phone);
  expect(screen.getAllByRole('button', { name: /82 %/ })).toHaveLength(3);
  expect(screen.queryByText('Dog')).toBeNull();
});

test('See all finds leads to the older finds', async () => {
  for (const species of [DOG, ROBIN, OWL, FROG]) await seedRecording(phone, [species]);
  await launchApp(phone);
  await pressButton('See all finds');

  expect(screen.getByRole('button', { name: /^Dog/ })).toBeOnTheScreen();
});

test('the location invitation asks for the permission', async () => {
  phone.locationProvider.permission = 'askable';
  await launchApp(phone);
  await pressButton('Use my location');

  expect(phone.locationProvider.permission).toBe('granted');
});

test('a declined location invitation does not return', async () => {
  await launchApp(phone);
  await pressButton('Not now');
  await restartApp(phone);

  expect(screen.queryByText('Use my location')).toBeNull();
});
