import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@fernlark/dev/emulatorSettings';
import { FIRESTORE_EMULATOR_PORT } from '@fernlark/dev/server/firebaseEmulators';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, setLogLevel } from 'firebase/firestore';
import { afterAll, describe, expect, test } from 'vitest';
import firebaseConfig from '../firebase.json';
import { REPOSITORY_DIRECTORY } from '../scripts/repositoryPaths';

const OWN_DOCUMENT_PATH = 'users/owner';
const PERMISSION_DENIED = { code: 'permission-denied' };

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: EMULATOR_PROJECT_ID,
  firestore: {
    host: LOOPBACK_HOST,
    port: FIRESTORE_EMULATOR_PORT,
    rules: await readFile(path.join(REPOSITORY_DIRECTORY, firebaseConfig.firestore.rules), 'utf8'),
  },
});
afterAll(() => environment.cleanup());

test('the server, which bypasses the rules, can write', () =>
  environment.withSecurityRulesDisabled(async (context) => {
    const reference = doc(context.firestore(), OWN_DOCUMENT_PATH);
    await setDoc(reference, { active: false });
    expect((await getDoc(reference)).data()).toEqual({ active: false });
  }));

describe.each([
  ['a signed-out client', environment.unauthenticatedContext()],
  ['an anonymous user', environment.authenticatedContext('owner')],
  ['a subscriber', environment.authenticatedContext('owner', { entitlementExpiresAt: Date.now() + 60_000 })],
])('%s', (_clientName, context) => {
  const firestore = context.firestore();

  test.each([
    ['read a document', () => getDoc(doc(firestore, OWN_DOCUMENT_PATH))],
    ['list a collection', () => getDocs(collection(firestore, 'users'))],
    ['write a document', () => setDoc(doc(firestore, OWN_DOCUMENT_PATH), { active: true })],
    ['write a nested document', () => setDoc(doc(firestore, OWN_DOCUMENT_PATH, 'finds', 'first'), {})],
    ['delete a document', () => deleteDoc(doc(firestore, OWN_DOCUMENT_PATH))],
  ])('cannot %s', async (_operationName, runOperation) => {
    await expect(runOperation()).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
