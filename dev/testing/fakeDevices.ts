import type { MemoryMediaStore } from '@fernlark/dev/app/memoryMediaStore';
import type { PlayerEvent } from '@fernlark/mobile/app/dependencies';
import { randomUUID } from 'node:crypto';
import { LONDON } from './factories';

export function writeTemporaryFile(mediaStore: MemoryMediaStore, content = 'media'): string {
  const uri = `file:///cache/${randomUUID()}`;
  mediaStore.temporaryFiles.set(uri, new Uint8Array(Buffer.from(content)));
  return uri;
}

/** Its duration follows the clock and, like the real one's, is 0 after a stop. */
export function createFakeRecorder(mediaStore: MemoryMediaStore) {
  let startedAtMs: number | null = null;
  let pausedAtMs: number | null = null;
  const recorder = {
    isPermitted: true,
    requestPermission: async () => recorder.isPermitted,
    hasPermission: async () => recorder.isPermitted,
    start: jest.fn(async () => {
      startedAtMs = Date.now();
      pausedAtMs = null;
    }),
    getStatus: () => ({
      isRecording: startedAtMs !== null && pausedAtMs === null,
      durationSec: startedAtMs === null ? 0 : ((pausedAtMs ?? Date.now()) - startedAtMs) / 1000,
      levelDb: -30,
    }),
    stop: jest.fn(async () => {
      startedAtMs = null;
      return writeTemporaryFile(mediaStore, 'recording');
    }),
    /** A call pauses the iOS recorder without any event. */
    interrupt() {
      pausedAtMs = Date.now();
    },
  };
  return recorder;
}

export function createFakePlayer() {
  const playbacks: {
    uri: string;
    startSec: number;
    emit: (event: PlayerEvent) => void;
    isStopped: boolean;
  }[] = [];
  return {
    getActivePlaybacks: () => playbacks.filter(({ isStopped }) => !isStopped),
    play(uri: string, startSec: number, emit: (event: PlayerEvent) => void) {
      const playback = { uri, startSec, emit, isStopped: false };
      playbacks.push(playback);
      return () => void (playback.isStopped = true);
    },
  };
}

export function createFakeLocation() {
  const provider = {
    /** `askable` grants the permission at the prompt. */
    permission: 'granted' as 'granted' | 'askable' | 'refused',
    hasPermission: async () => provider.permission === 'granted',
    requestPermission: jest.fn(async () => {
      if (provider.permission === 'askable') provider.permission = 'granted';
      return provider.permission === 'granted';
    }),
    getCurrentPosition: jest.fn(async () => LONDON),
    getLastKnownPosition: jest.fn(async () => null),
  };
  return provider;
}

export function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  const monitor = {
    isOnline: true,
    setOnline(isOnline: boolean) {
      monitor.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    addListener(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(monitor.isOnline);
      return () => listeners.delete(listener);
    },
    refresh: async () => undefined,
  };
  return monitor;
}

export function createFakePhotoLibrary(mediaStore: MemoryMediaStore) {
  return {
    pickPhoto: jest.fn(async () => ({
      uri: 'file:///gallery/photo.heic',
      origin: { position: null, takenAt: null },
    })),
    getInterruptedPick: jest.fn(async () => null),
    preparePhoto: jest.fn(async () => ({
      uri: writeTemporaryFile(mediaStore, 'photo'),
      thumbnailUri: writeTemporaryFile(mediaStore, 'thumbnail'),
      aspectRatio: 4 / 3,
    })),
  };
}
