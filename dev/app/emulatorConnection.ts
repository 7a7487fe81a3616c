import {
  EMULATOR_PROJECT_ID,
  getAuthEmulatorUrl,
  getFunctionsEmulatorUrl,
} from '@fernlark/dev/emulatorSettings';
import { createFirebaseSession } from '@fernlark/mobile/app/services/firebaseSession';
import { connectAuthEmulator, type Auth } from 'firebase/auth';

/** The Auth emulator accepts any API key. */
export const EMULATOR_FIREBASE_OPTIONS = { apiKey: 'emulator', projectId: EMULATOR_PROJECT_ID };

/** The dependencies that point the app at the emulators on `host`. */
export function connectToEmulators(auth: Auth, host: string) {
  connectAuthEmulator(auth, getAuthEmulatorUrl(host), { disableWarnings: true });
  return { functionsUrl: getFunctionsEmulatorUrl(host), authSession: createFirebaseSession(auth) };
}
