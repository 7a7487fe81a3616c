import { getHeading, launchApp, openTab, pressButton } from '@fernlark/dev/testing/launchApp';
import { seedRecording, setDiskFull } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

test('a failed read at launch deletes nothing, and Retry opens the finds', async () => {
  await seedRecording(phone);
  jest.spyOn(phone.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('The database is locked.'));
  await launchApp(phone);
  expect(getHeading('Your finds couldn’t be opened')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: /European Robin/ })).toBeOnTheScreen();
});

test('opens the finds on a full disk', async () => {
  await seedRecording(phone);
  setDiskFull(phone, true);
  await launchApp(phone);

  expect(screen.getByRole('button', { name: /European Robin/ })).toBeOnTheScreen();
});

describe('a render error', () => {
  const renderError = new Error('The map failed to render.');

  function FailingMapSurface(): never {
    throw renderError;
  }

  beforeEach(async () => {
    await launchApp(phone, { MapSurface: FailingMapSurface });
    // React logs each error that a boundary catches.
    const consoleError = jest.mocked(console.error).mockImplementation(() => undefined);
    await openTab('Map');
    consoleError.mockClear();
  });

  test('is shown and reported', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(phone.crashReporter.reportError).toHaveBeenCalledWith(renderError, 'render');
  });

  test('is left by Start again', async () => {
    await pressButton('Start again');

    expect(getHeading('Fernlark')).toBeOnTheScreen();
  });
});
