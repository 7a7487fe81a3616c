import { MAX_RECORDING_SECONDS, RECORDING_OVERSHOOT_SECONDS } from '@fernlark/contract';
import { describePlatform } from '@fernlark/dev/testing/describePlatform';
import { audioDevice, BUILT_IN_INPUT, resetAudioDevice } from '@fernlark/dev/testing/fakeExpoAudio';
import { renderHook } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { useDeviceRecorder } from './useDeviceRecorder';

jest.mock('expo-audio', () => jest.requireActual('@fernlark/dev/testing/fakeExpoAudio'));

const EARBUDS_INPUT = { type: 'BluetoothHFP', uid: 'earbuds' };

let recorder;
let nativeRecorder;

beforeEach(() => {
  resetAudioDevice();
  recorder = renderHook(useDeviceRecorder).result.current;
  [nativeRecorder] = audioDevice.recorders;
});

async function recordClip(): Promise<string | null> {
  await recorder.start();
  return recorder.stop();
}

test('sets the recording mode before preparing, and the playback mode only after the stop', async () => {
  await recordClip();
  expect(audioDevice.calls).toEqual(['recordingMode', 'prepare', 'record', 'stop', 'playbackMode']);
});

test('records each clip into a file of its own', async () => {
  expect(await recordClip()).not.toBe(await recordClip());
});

test('passes metered mono AAC from the voice recognition source on every prepare', async () => {
  await recordClip();
  await recordClip();
  const expectedOptions = expect.objectContaining({
    extension: '.m4a',
    numberOfChannels: 1,
    sampleRate: 48_000,
    isMeteringEnabled: true,
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac', audioSource: 'voice_recognition' },
  });
  expect(nativeRecorder.prepareToRecordAsync.mock.calls).toEqual([[expectedOptions], [expectedOptions]]);
});

test('the native time limit lies between the limits of the screen and the server', async () => {
  await recorder.start();
  const [[{ forDuration }]] = nativeRecorder.record.mock.calls;
  expect(forDuration).toBeGreaterThan(MAX_RECORDING_SECONDS);
  expect(forDuration).toBeLessThan(MAX_RECORDING_SECONDS + RECORDING_OVERSHOOT_SECONDS);
});

test('reports the duration in seconds and the level in dBFS', async () => {
  await recorder.start();
  expect(recorder.getStatus()).toEqual({ isRecording: true, durationSec: 1.5, levelDb: -40 });
});

test('reports silence when the status has no metering', () => {
  expect(recorder.getStatus().levelDb).toBe(-160);
});

describePlatform('ios', () => {
  test('reports a pause by the system that the status misses', async () => {
    await recorder.start();
    nativeRecorder.isRecording = false;
    expect(recorder.getStatus().isRecording).toBe(false);
  });

  test('records from the built-in microphone in place of Bluetooth earbuds', async () => {
    audioDevice.input = EARBUDS_INPUT;
    await recorder.start();
    expect(audioDevice.input).toBe(BUILT_IN_INPUT);
  });

  test('keeps an external USB microphone', async () => {
    audioDevice.input = { type: 'USBAudio', uid: 'shotgun' };
    await recorder.start();
    expect(audioDevice.input.uid).toBe('shotgun');
  });

  test('records although the input cannot be read', async () => {
    nativeRecorder.getCurrentInput.mockRejectedValue(new Error('No input found.'));
    await recorder.start();
    expect(recorder.getStatus().isRecording).toBe(true);
  });
});

describePlatform('android', () => {
  test('a failed stop resolves to null', async () => {
    audioDevice.isStopFailing = true;
    expect(await recordClip()).toBeNull();
  });

  test('a failed stop deletes the unfinished file', async () => {
    audioDevice.isStopFailing = true;
    await recordClip();
    expect(new File(nativeRecorder.uri).exists).toBe(false);
  });
});
