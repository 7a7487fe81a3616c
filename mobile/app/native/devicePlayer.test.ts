import { audioDevice, createAudioPlayer, resetAudioDevice } from '@fernlark/dev/testing/fakeExpoAudio';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { devicePlayer } from './devicePlayer';

jest.mock('expo-audio', () => jest.requireActual('@fernlark/dev/testing/fakeExpoAudio'));

let listener;
let stopPlayback;
let nativePlayer;

beforeEach(() => {
  resetAudioDevice();
  listener = jest.fn();
  stopPlayback = devicePlayer.play('file:///documents/clip.m4a', 4.5, listener);
  [nativePlayer] = audioDevice.players;
});

async function finishLoading(): Promise<void> {
  nativePlayer.emitStatus({});
  await flushPromises();
}

test('waits for the file to load', async () => {
  await flushPromises();
  expect(audioDevice.calls).toEqual([]);
});

test('sets the mode, seeks and plays once, in this order', async () => {
  await finishLoading();
  await finishLoading();
  expect(audioDevice.calls).toEqual(['playbackMode', 'seek', 'play']);
});

test('plays with the silent switch on, also after a recording', async () => {
  audioDevice.mode = { allowsRecording: true, playsInSilentMode: true };
  await finishLoading();
  expect(audioDevice.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
});

test('seeks with zero tolerances', async () => {
  await finishLoading();
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(4.5, 0, 0);
});

test('keeps the audio session active for a recorder that starts next', () => {
  expect(createAudioPlayer.mock.lastCall[1]).toMatchObject({ keepAudioSessionActive: true });
});

test.each([
  ['progress', { playing: true, currentTime: 5 }, [{ type: 'progress', positionSec: 5 }]],
  ['the end of the file', { didJustFinish: true }, [{ type: 'stopped' }]],
  ['a pause by the system', { playing: false }, [{ type: 'stopped' }]],
  ['nothing while it buffers', { isBuffering: true }, []],
  ['a decoder error', { error: 'Source error' }, [{ type: 'failed' }]],
])('reports %s', async (_name, status, expectedEvents) => {
  await finishLoading();
  nativePlayer.emitStatus({ playing: true, currentTime: 4.8 });
  listener.mockClear();
  nativePlayer.emitStatus(status);
  expect(listener.mock.calls.flat()).toEqual(expectedEvents);
});

test('the seek’s own status right after the start does not end the playback', async () => {
  await finishLoading();
  nativePlayer.emitStatus({ playing: true, currentTime: 4.5 });
  nativePlayer.emitStatus({ playing: false, currentTime: 4.5 });
  expect(listener).not.toHaveBeenCalledWith({ type: 'stopped' });
});

test('a stop releases the native player', () => {
  stopPlayback();
  expect(nativePlayer.isReleased).toBe(true);
});

test('a second stop does not use the released player', () => {
  stopPlayback();
  expect(stopPlayback).not.toThrow();
});

test('a stop before the seek plays and reports nothing', async () => {
  nativePlayer.emitStatus({});
  stopPlayback();
  await flushPromises();
  expect([audioDevice.calls, listener.mock.calls]).toEqual([['playbackMode', 'pause', 'remove'], []]);
});
