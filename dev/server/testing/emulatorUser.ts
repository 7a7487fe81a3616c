import { randomUUID } from 'node:crypto';
import {
  AUTH_EMULATOR_PORT,
  EMULATOR_PROJECT_ID,
  getAuthEmulatorUrl,
  LOOPBACK_HOST,
} from '@fernlark/dev/emulatorSettings';
import { createEntitlementClaims } from '@fernlark/functions/src/entitlement/entitlementClaims';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInAnonymously, type User } from 'firebase/auth';
import { initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { OFFLINE_ENVIRONMENT } from '../../../scripts/offlineSettings';

// The Admin SDK finds the emulator and the project only through the environment.
Object.assign(process.env, OFFLINE_ENVIRONMENT, {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${AUTH_EMULATOR_PORT}`,
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
});
const adminAuth = getAdminAuth(initializeAdminApp({ projectId: EMULATOR_PROJECT_ID }, 'emulator-admin'));

/** Signs in a new anonymous user, as a fresh installation of the app does. */
export async function createAnonymousUser(): Promise<User> {
  const auth = getAuth(initializeApp({ apiKey: 'emulator', projectId: EMULATOR_PROJECT_ID }, randomUUID()));
  connectAuthEmulator(auth, getAuthEmulatorUrl(LOOPBACK_HOST), { disableWarnings: true });
  return (await signInAnonymously(auth)).user;
}

/** Returns the ID token of a new user whose entitlement claims are written without asking a store. */
export async function createSubscriberIdToken({
  purchaseId = randomUUID(),
  expiresAt = new Date(Date.now() + 3_600_000),
}: { purchaseId?: string; expiresAt?: Date } = {}): Promise<string> {
  const user = await createAnonymousUser();
  await adminAuth.setCustomUserClaims(
    user.uid,
    createEntitlementClaims({ purchaseId, expiresAt, grantsAccess: true }),
  );
  return user.getIdToken(true);
}
