import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import {
  AUTH_EMULATOR_PORT,
  EMULATOR_PROJECT_ID,
  FUNCTIONS_EMULATOR_PORT,
  LOOPBACK_HOST,
} from '@fernlark/dev/emulatorSettings';
import { execa } from 'execa';
import { OFFLINE_TOOL_ENVIRONMENT } from '../../scripts/offlineSettings';
import { FUNCTIONS_DIRECTORY, REPOSITORY_DIRECTORY } from '../../scripts/repositoryPaths';

export const FIRESTORE_EMULATOR_PORT = FUNCTIONS_EMULATOR_PORT + 1;
const HUB_PORT = FUNCTIONS_EMULATOR_PORT + 3;
const READY_MESSAGE = 'All emulators ready';
/** The CLI's prefixes for a warning, an error and a function's own log. */
const RELAYED_LINE_PATTERN = /^[⚠⬢>]/;
/** Repeated on every reload when the local Node is not the deployed version. */
const NODE_VERSION_WARNING = "doesn't match your global version";

export interface FirebaseEmulatorOptions {
  emulatorNames: ('auth' | 'functions' | 'firestore')[];
  /** Receives firebase.json and is deleted on exit. The Functions emulator serves its subdirectory `bundle`. */
  projectDirectory?: string;
  /** The address that the Auth and Functions emulators listen on. */
  listenHost?: string;
}

export interface RunningEmulators {
  /** Resolves when the Firebase CLI has exited, for any reason. */
  exited: Promise<unknown>;
  stop: () => Promise<void>;
}

/** Unique, so that a run never replaces the bundle of another run or the one that `firebase deploy` ships. */
export function createProjectPath(): string {
  return path.join(FUNCTIONS_DIRECTORY, 'dist', `emulator-${randomUUID()}`);
}

function createFirebaseConfig(listenHost: string) {
  return {
    functions: { source: 'bundle' },
    emulators: {
      auth: { host: listenHost, port: AUTH_EMULATOR_PORT },
      functions: { host: listenHost, port: FUNCTIONS_EMULATOR_PORT },
      firestore: {
        host: LOOPBACK_HOST,
        port: FIRESTORE_EMULATOR_PORT,
        websocketPort: FIRESTORE_EMULATOR_PORT + 1,
      },
      hub: { host: LOOPBACK_HOST, port: HUB_PORT },
      logging: { host: LOOPBACK_HOST, port: HUB_PORT + 1 },
      eventarc: { host: LOOPBACK_HOST, port: HUB_PORT + 2 },
      tasks: { host: LOOPBACK_HOST, port: HUB_PORT + 3 },
      ui: { enabled: false },
    },
  };
}

/** Starts the Firebase CLI and resolves once it is ready. Its warnings and errors go to stderr. */
export async function startFirebaseEmulators({
  emulatorNames,
  projectDirectory = createProjectPath(),
  listenHost = LOOPBACK_HOST,
}: FirebaseEmulatorOptions): Promise<RunningEmulators> {
  await mkdir(projectDirectory, { recursive: true });
  await writeFile(
    path.join(projectDirectory, 'firebase.json'),
    JSON.stringify(createFirebaseConfig(listenHost)),
  );

  const firebase = execa({
    cwd: projectDirectory,
    preferLocal: true,
    localDir: REPOSITORY_DIRECTORY,
    env: {
      ...OFFLINE_TOOL_ENVIRONMENT,
      // Seconds; the default of 10 is too short on a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // The CLI otherwise posts its status to whatever listens on its editor extension's port.
      VSCODE_WEBHOOK_PORT: String(HUB_PORT),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    buffer: false,
    reject: false,
    forceKillAfterDelay: 20_000,
  })`firebase emulators:start --project ${EMULATOR_PROJECT_ID} --only ${emulatorNames.join(',')}`;
  const exited = firebase.then(() => rm(projectDirectory, { recursive: true, force: true }));

  const startupLines: string[] = [];
  const outputLines = createInterface({ input: firebase.stdout });
  const isReady = await new Promise<boolean>((resolve) => {
    outputLines.on('line', (line) =>
      line.includes(READY_MESSAGE) ? resolve(true) : startupLines.push(line),
    );
    outputLines.on('close', () => resolve(false));
  });
  if (!isReady) {
    await exited;
    const remedy = 'If a port is taken, set EXPO_PUBLIC_PORT_OFFSET to a multiple of 10.';
    throw new Error(['The Firebase emulators did not start.', ...startupLines, remedy].join('\n'));
  }

  outputLines.removeAllListeners('line').on('line', (line) => {
    if (RELAYED_LINE_PATTERN.test(line) && !line.includes(NODE_VERSION_WARNING)) console.error(line);
  });
  return {
    exited,
    stop: async () => {
      firebase.kill();
      await exited;
    },
  };
}
