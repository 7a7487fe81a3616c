import path from 'node:path';
import { PORT_OFFSET } from '@fernlark/dev/emulatorSettings';
import { context } from 'esbuild';
import { createBundleDirectory, getBuildOptions } from '../../scripts/release/functionsBundle';
import { FUNCTIONS_DIRECTORY } from '../../scripts/repositoryPaths';
import { type RunningEmulators, startFirebaseEmulators } from './firebaseEmulators';

/** Apart from the release bundle, so that `firebase deploy` can never ship a fake. */
export const EMULATOR_PROJECT_DIRECTORY = path.join(FUNCTIONS_DIRECTORY, 'dist', `emulator-${PORT_OFFSET}`);

export interface DevEmulatorOptions {
  fakeModels?: boolean;
  /** Rebuilds the functions when their source changes. */
  watch?: boolean;
  listenHost?: string;
}

/** Bundles the dev entry of the functions and starts the Auth and Functions emulators on it. */
export async function startDevEmulators(options: DevEmulatorOptions = {}): Promise<RunningEmulators> {
  const entryFile = options.fakeModels ? 'dev/functionsWithFakeModels.ts' : 'dev/functions.ts';
  const bundleDirectory = path.join(EMULATOR_PROJECT_DIRECTORY, 'bundle');
  await createBundleDirectory(bundleDirectory);

  const buildContext = await context(getBuildOptions(entryFile, bundleDirectory));
  try {
    await buildContext.rebuild();
    if (options.watch) await buildContext.watch();
    const emulators = await startFirebaseEmulators({
      emulatorNames: ['auth', 'functions'],
      projectDirectory: EMULATOR_PROJECT_DIRECTORY,
      listenHost: options.listenHost,
    });
    return { ...emulators, exited: emulators.exited.finally(() => buildContext.dispose()) };
  } catch (error) {
    await buildContext.dispose();
    throw error;
  }
}
