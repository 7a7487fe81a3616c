import { HANGING_REPLY } from '@fernlark/dev/testing/fakeFunctions';
import {
  advanceTime,
  getHeading,
  launchApp,
  pressBack,
  pressButton,
  pressButtonTwice,
  pressSheetButton,
  setAppState,
  triggerEvent,
} from '@fernlark/dev/testing/launchApp';
import { readStoredFinds, setDiskFull } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

const mockWakeLocks = new Set<string>();
jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {
    jest.requireActual('react').useEffect(() => {
      mockWakeLocks.add('screen');
      return () => void mockWakeLocks.delete('screen');
    }, []);
  },
}));
jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

async function startRecording(durationSec = 0): Promise<void> {
  await launchApp(phone);
  await pressButton('Record sound');
  await advanceTime(durationSec * 1000);
}

test('shows the level meter and the elapsed time', async () => {
  await startRecording(5);

  expect(screen.getByRole('img', { name: 'Sound level' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0:05');
});

test('warms up the function on opening', async () => {
  await startRecording();

  expect(phone.functions.warmedUpFunctions).toEqual(['identifySound']);
});

test('keeps the screen awake only while it records', async () => {
  await startRecording(1);
  expect(mockWakeLocks.size).toBe(1);

  await pressButton('Stop');

  expect(mockWakeLocks.size).toBe(0);
});

test('a refused microphone is explained, with a link to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
  phone.recorder.isPermitted = false;
  await startRecording();
  await pressButton('Open settings');

  expect(getHeading('Fernlark needs the microphone')).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('starts on return from the system settings with the permission', async () => {
  phone.recorder.isPermitted = false;
  await startRecording();
  phone.recorder.isPermitted = true;
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
});

test('a microphone that fails to start can be tried again', async () => {
  phone.recorder.start.mockRejectedValueOnce(new Error('The audio session is in use.'));
  await startRecording();
  expect(getHeading('The microphone isn’t available')).toBeOnTheScreen();

  await pressButton('Record again');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
});

test('stops by itself at 30 s', async () => {
  phone.functions.identifySound.mockReturnValue(HANGING_REPLY);
  await startRecording(29);
  await advanceTime(1500);

  const [find] = await readStoredFinds(phone);
  expect(find.durationSec).toBeCloseTo(30, 0);
  expect(screen.getByLabelText('Listening for animals…')).toBeOnTheScreen();
});

describe.each([
  ['Stop', () => pressButton('Stop')],
  ['a call', () => triggerEvent(phone.recorder.interrupt)],
  ['a switch to another app', () => setAppState('background')],
])('%s', (_name, endRecording) => {
  test('at 12 s keeps the clip', async () => {
    await startRecording(12);
    await endRecording();
    await advanceTime();

    const [find] = await readStoredFinds(phone);
    expect(phone.mediaStore.files.has(find.mediaPath)).toBe(true);
    expect(screen.getByRole('radio', { name: /European Robin/ })).toBeOnTheScreen();
  });

  test('at 2 s is too short and makes no find', async () => {
    await startRecording(2);
    await endRecording();

    expect(getHeading('Recording too short')).toBeOnTheScreen();
    expect(await readStoredFinds(phone)).toEqual([]);
  });
});

test('a double tap on Stop makes one find', async () => {
  await startRecording(3);
  await pressButtonTwice('Stop');

  expect(await readStoredFinds(phone)).toHaveLength(1);
});

test('Record again pins the find at the position of the second recording', async () => {
  await startRecording(1);
  await pressButton('Stop');
  phone.locationProvider.getCurrentPosition.mockResolvedValue({ latitude: 52, longitude: 1 });
  await pressButton('Record again');
  await advanceTime(3000);
  await pressButton('Stop');

  expect(await readStoredFinds(phone)).toMatchObject([{ lat: 52, lng: 1 }]);
});

test('leaving at 1 s stops the microphone and asks nothing', async () => {
  await startRecording(1);
  await pressBack();

  expect(getHeading('Fernlark')).toBeOnTheScreen();
  expect(phone.recorder.getStatus().isRecording).toBe(false);
});

test('leaving at 5 s asks whether to keep the clip, before any upload', async () => {
  await startRecording(5);
  await pressBack();

  expect(getHeading('Keep this recording?')).toBeOnTheScreen();
  expect(phone.functions.identifySound).not.toHaveBeenCalled();
});

describe('on a full disk', () => {
  beforeEach(async () => {
    await startRecording(3);
    setDiskFull(phone, true);
    await pressButton('Stop');
  });

  test('Retry stores the clip once there is space', async () => {
    expect(getHeading('Your phone is out of space')).toBeOnTheScreen();

    setDiskFull(phone, false);
    await pressButton('Retry');

    expect(await readStoredFinds(phone)).toMatchObject([{ status: 'identified' }]);
  });

  test('leaving asks before it drops the clip', async () => {
    await pressBack();
    expect(getHeading('Discard this recording?')).toBeOnTheScreen();

    await pressSheetButton('Discard');

    expect(getHeading('Fernlark')).toBeOnTheScreen();
  });
});
