import { buildSoundResponse, OWL, ROBIN } from '@fernlark/dev/testing/factories';
import { createReply } from '@fernlark/dev/testing/fakeFunctions';
import {
  launchApp,
  pressButton,
  pressControl,
  setAppState,
  triggerEvent,
  VIEW_LAYOUT,
} from '@fernlark/dev/testing/launchApp';
import { buildCandidates, recordSound } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { State } from 'react-native-gesture-handler';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

beforeEach(async () => {
  const candidates = buildCandidates([
    { ...ROBIN, startSec: 0, endSec: 5 },
    { ...OWL, startSec: 12, endSec: 18 },
  ]);
  phone.functions.identifySound.mockReturnValue(
    createReply(buildSoundResponse({ candidates, durationSec: 20 })),
  );
  await launchApp(phone);
  await recordSound();
});

test('a candidate plays from the start of its span and stops at the end', async () => {
  await pressControl('radio', /Tawny Owl/);
  const [playback] = phone.audioPlayer.getActivePlaybacks();
  expect(playback.startSec).toBe(12);

  await triggerEvent(() => playback.emit({ type: 'progress', positionSec: 18 }));

  expect(phone.audioPlayer.getActivePlaybacks()).toEqual([]);
});

test('a second candidate replaces the sound of the first', async () => {
  await pressControl('radio', /Tawny Owl/);
  await pressControl('radio', /European Robin/);

  expect(phone.audioPlayer.getActivePlaybacks()).toMatchObject([{ startSec: 0 }]);
});

test('a tap in the middle of the spectrogram’s second 5 s line plays from 7.5 s', async () => {
  const gesture = getByGestureTestId('spectrogram-line-1');
  await triggerEvent(() => fireGestureHandler(gesture, [{ state: State.ACTIVE, x: VIEW_LAYOUT.width / 2 }]));

  expect(phone.audioPlayer.getActivePlaybacks()).toMatchObject([{ startSec: 7.5 }]);
});

test.each([
  ['opening another screen', () => pressButton('Ask AI')],
  ['a switch to another app', () => setAppState('background')],
])('%s stops it', async (_name, leaveResult) => {
  await pressButton('Play');
  expect(phone.audioPlayer.getActivePlaybacks()).toHaveLength(1);

  await leaveResult();

  expect(phone.audioPlayer.getActivePlaybacks()).toEqual([]);
});

test('a player failure is shown', async () => {
  await pressButton('Play');
  await triggerEvent(() => phone.audioPlayer.getActivePlaybacks()[0].emit({ type: 'failed' }));

  expect(screen.getByText('This recording couldn’t be played.')).toBeOnTheScreen();
});
