import { networkInterfaces } from 'node:os';
import { program } from 'commander';
import { execa, execaNode, type Options } from 'execa';
import { downloadModels, formatModelFailures } from '../scripts/models/downloadModels';
import { OFFLINE_ENVIRONMENT, OFFLINE_TOOL_ENVIRONMENT } from '../scripts/offlineSettings';
import { getFunctionsEmulatorUrl, LOOPBACK_HOST, PORT_OFFSET } from './emulatorSettings';
import { startDevEmulators } from './server/devEmulators';
import { waitForExitSignal } from './server/waitForExitSignal';

const PHONE_METRO_PORT = 8081 + PORT_OFFSET;
const PREVIEW_METRO_PORT = 8082 + PORT_OFFSET;

const { fakeModels, loopback } = program
  .name('npm run dev --')
  .description('Starts the emulators, Metro for the phone and the browser preview.')
  .option('--fake-models', 'use the fake classifiers, which need no model files')
  .option('--loopback', 'accept connections from this machine only')
  .parse()
  .opts<{ fakeModels?: true; loopback?: true }>();

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

function startExpo(expoArguments: string[], environment: Record<string, string>, stdio: Options['stdio']) {
  return execa('expo', ['start', ...expoArguments], {
    preferLocal: true,
    stdio,
    reject: false,
    env: { ...OFFLINE_ENVIRONMENT, ...(fakeModels && { EXPO_PUBLIC_FAKE_MODELS: '1' }), ...environment },
  });
}

if (!fakeModels) {
  const failures = await downloadModels();
  if (failures.length > 0) console.error(`${formatModelFailures(failures)}\nStarting without them.`);
}

const lanAddress = loopback ? undefined : (process.env.EXPO_PUBLIC_EMULATOR_HOST ?? findLanAddress());
const phoneHost = lanAddress ?? LOOPBACK_HOST;
const exitSignal = waitForExitSignal();
console.log('Starting the Auth and Functions emulators.');
const emulators = await startDevEmulators({ fakeModels, watch: true, listenHost: lanAddress && '0.0.0.0' });

const photoDownload = execaNode('scripts/species/downloadPhotosCommand.ts', ['--profiled'], {
  ipc: false,
  stdio: ['ignore', 'ignore', 'inherit'],
  reject: false,
});
const { EXPO_UNSTABLE_HEADLESS } = OFFLINE_TOOL_ENVIRONMENT;
const previewServer = startExpo(
  ['dev/preview', '--localhost', '--port', String(PREVIEW_METRO_PORT)],
  { EXPO_UNSTABLE_HEADLESS },
  ['ignore', 'ignore', 'inherit'],
);
// The phone's Metro gets the terminal, for its QR code and its keyboard shortcuts.
const phoneServer = startExpo(
  ['dev/phone', '--dev-client', lanAddress ? '--lan' : '--localhost', '--port', String(PHONE_METRO_PORT)],
  {
    EXPO_PUBLIC_EMULATOR_HOST: phoneHost,
    REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS }),
  },
  'inherit',
);

console.log(`
Browser preview  http://${LOOPBACK_HOST}:${PREVIEW_METRO_PORT}
Phone            open http://${phoneHost}:${PHONE_METRO_PORT} in the development build
Functions        ${getFunctionsEmulatorUrl(phoneHost)}
${lanAddress ? 'Devices on this network can reach the emulators; --loopback prevents that.\n' : ''}Ctrl-C stops everything.
`);

// In a terminal, Expo reads Ctrl-C as a key press and exits, so its exit also stops the others.
const exitCode = await Promise.race([
  exitSignal.then(() => 0),
  emulators.exited.then(() => 1),
  ...[previewServer, phoneServer].map(async (server) => (await server).exitCode ?? 0),
]);
const subprocesses = [photoDownload, previewServer, phoneServer];
for (const subprocess of subprocesses) subprocess.kill();
await Promise.all([emulators.stop(), ...subprocesses]);
process.exitCode = exitCode;
