import { program } from 'commander';
import { execa } from 'execa';
import { OFFLINE_ENVIRONMENT } from '../scripts/offlineSettings';
import { getAuthEmulatorUrl, getFunctionsEmulatorUrl, LOOPBACK_HOST } from './emulatorSettings';
import { startDevEmulators } from './server/devEmulators';
import { startFirebaseEmulators } from './server/firebaseEmulators';
import { waitForExitSignal } from './server/waitForExitSignal';

program
  .name('npm run emulators --')
  .description('Runs the Auth and Functions emulators on loopback, until the command ends or until Ctrl-C.')
  .option('--fake-models', 'use the fake classifiers, which need no model files')
  .option('--firestore', 'run only the Firestore emulator')
  .argument('[command...]')
  .passThroughOptions()
  .parse();
const { fakeModels, firestore } = program.opts<{ fakeModels?: true; firestore?: true }>();
const [commandName, ...commandArguments] = program.args;

const exitSignal = waitForExitSignal();
const emulators = firestore
  ? await startFirebaseEmulators({ emulatorNames: ['firestore'] })
  : await startDevEmulators({ fakeModels });

if (commandName) {
  const command = execa(commandName, commandArguments, {
    stdio: 'inherit',
    env: OFFLINE_ENVIRONMENT,
    reject: false,
  });
  void exitSignal.then(() => command.kill());
  const { exitCode, shortMessage } = await command;
  if (exitCode === undefined) console.error(shortMessage);
  process.exitCode = exitCode ?? 1;
} else {
  if (!firestore) {
    console.log(
      `Auth:      ${getAuthEmulatorUrl(LOOPBACK_HOST)}\nFunctions: ${getFunctionsEmulatorUrl(LOOPBACK_HOST)}`,
    );
  }
  await Promise.race([exitSignal, emulators.exited]);
}
await emulators.stop();
