import path from 'node:path';
import { LOOPBACK_HOST, PORT_OFFSET } from '@fernlark/dev/emulatorSettings';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';
import { OFFLINE_CHROMIUM_ARGUMENTS } from '../../scripts/offlineSettings';
import { REPOSITORY_DIRECTORY } from '../../scripts/repositoryPaths';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PREVIEW_PORT = 19_008 + PORT_OFFSET;
export const CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache', `browser-${PORT_OFFSET}`);
/** Chromium reads this file whenever a recording starts, and loops it. */
export const MICROPHONE_FILE = path.join(CACHE_DIRECTORY, 'microphone.wav');
export const CAMERA_FILE = path.join(CACHE_DIRECTORY, 'camera.mjpeg');

export const LONDON = { latitude: 51.5072, longitude: -0.1276 };
export const ITHACA = { latitude: 42.48, longitude: -76.451 };
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export const CONTEXT_OPTIONS = {
  baseURL: `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`,
  viewport: PHONE_VIEWPORT,
  locale: 'en-GB',
  // Chromium refuses each permission that is not listed.
  permissions: ['microphone', 'camera', 'geolocation'],
  geolocation: LONDON,
} satisfies BrowserContextOptions;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}. Install one, or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      ...OFFLINE_CHROMIUM_ARGUMENTS,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${MICROPHONE_FILE}`,
      `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
    ],
  };
}
