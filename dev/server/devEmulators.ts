import path from 'node:path';
import { context } from 'esbuild';
import { createBundleDirectory, getBuildOptions } from '../../scripts/release/functionsBundle';
import { createProjectPath, type RunningEmulators, startFirebaseEmulators } from './firebaseEmulators';

export interface DevEmulatorOptions {
  fakeModels?: boolean;
  /** Rebuilds the functions when their source changes. */
  watch?: boolean;
  listenHost?: string;
}

/** Bundles the dev entry of the functions and starts the Auth and Functions emulators on it. */
export async function startDevEmulators(options: DevEmulatorOptions = {}): Promise<RunningEmulators> {
  const entryFile = options.fakeModels ? 'dev/functionsWithFakeModels.ts' : 'dev/functions.ts';
  const projectDirectory = createProjectPath();
  const bundleDirectory = path.join(projectDirectory, 'bundle');
  await createBundleDirectory(bundleDirectory);

  const buildContext = await context(getBuildOptions(entryFile, bundleDirectory));
  try {
    await buildContext.rebuild();
    if (options.watch) await buildContext.watch();
    const emulators = await startFirebaseEmulators({
      emulatorNames: ['auth', 'functions'],
      projectDirectory,
      listenHost: options.listenHost,
    });
    return { ...emulators, exited: emulators.exited.finally(() => buildContext.dispose()) };
  } catch (error) {
    await buildContext.dispose();
    throw error;
  }
}
