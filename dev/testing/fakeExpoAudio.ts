// A stand-in for expo-audio 57, written from its Swift and Kotlin source.
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { useState } from 'react';
import { Platform } from 'react-native';

export const { RecordingPresets } = jest.requireActual('expo-audio/src/RecordingConstants');

export const BUILT_IN_INPUT = { type: 'MicrophoneBuiltIn', uid: 'Built-In Microphone' };

function createDeviceState() {
  return {
    mode: {} as Record<string, unknown>,
    /** The calls whose order matters. */
    calls: [] as string[],
    input: BUILT_IN_INPUT,
    isStopFailing: false,
    recorders: [] as FakeRecorder[],
    players: [] as FakePlayer[],
  };
}

export const audioDevice = createDeviceState();

export function resetAudioDevice(): void {
  Object.assign(audioDevice, createDeviceState());
}

class FakeSharedObject {
  events = new EventEmitter();

  addListener(eventName: string, listener: (status: unknown) => void) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }
}

class FakeRecorder extends FakeSharedObject {
  uri = '';
  isRecording = false;
  state: 'idle' | 'prepared' | 'recording' = 'idle';

  prepareToRecordAsync = jest.fn(async (options?: object) => {
    audioDevice.calls.push('prepare');
    if (Platform.OS === 'android' && this.state !== 'idle') throw new Error('Already prepared.');
    if (options || Platform.OS === 'android') this.uri = new File(Paths.cache, `${randomUUID()}.m4a`).uri;
    this.state = 'prepared';
  });

  record = jest.fn(() => {
    audioDevice.calls.push('record');
    if (this.state !== 'prepared') return;
    new File(this.uri).write('audio');
    this.state = 'recording';
    this.isRecording = true;
  });

  async stop() {
    audioDevice.calls.push('stop');
    this.state = 'idle';
    this.isRecording = false;
    const status = { isFinished: true, hasError: audioDevice.isStopFailing };
    setImmediate(() => this.events.emit('recordingStatusUpdate', status));
  }

  getStatus() {
    const isRecording = this.state === 'recording';
    return { isRecording, durationMillis: isRecording ? 1500 : 0, ...(isRecording && { metering: -40 }) };
  }

  getCurrentInput = jest.fn(async () => audioDevice.input);
  getAvailableInputs = () => [audioDevice.input, BUILT_IN_INPUT];

  setInput(uid: string) {
    if (uid === BUILT_IN_INPUT.uid) audioDevice.input = BUILT_IN_INPUT;
  }
}

class FakePlayer extends FakeSharedObject {
  isLoaded = false;
  isReleased = false;
  seekTo = jest.fn(async () => this.recordCall('seek'));
  play = () => this.recordCall('play');
  pause = () => this.recordCall('pause');
  remove = () => this.recordCall('remove');

  release() {
    this.isReleased = true;
  }

  emitStatus(status: object) {
    this.isLoaded = true;
    this.events.emit('playbackStatusUpdate', { isLoaded: true, playing: false, error: null, ...status });
  }

  recordCall(name: string) {
    if (this.isReleased) throw new Error(`${name} was called on a released shared object.`);
    audioDevice.calls.push(name);
  }
}

export async function setAudioModeAsync(mode: Record<string, unknown>): Promise<void> {
  if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Impossible audio mode.');
  audioDevice.calls.push(mode.allowsRecording ? 'recordingMode' : 'playbackMode');
  audioDevice.mode = mode;
}

export function useAudioRecorder(): FakeRecorder {
  return useState(() => {
    const recorder = new FakeRecorder();
    audioDevice.recorders.push(recorder);
    return recorder;
  })[0];
}

export const createAudioPlayer = jest.fn(() => {
  const player = new FakePlayer();
  audioDevice.players.push(player);
  return player;
});

export const getRecordingPermissionsAsync = async () => ({ granted: true });
export const requestRecordingPermissionsAsync = getRecordingPermissionsAsync;
