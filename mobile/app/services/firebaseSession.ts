import type { AuthSession } from '@fernlark/mobile/app/dependencies';
import { signInAnonymously, type Auth, type UserCredential } from 'firebase/auth';

export function createFirebaseSession(auth: Auth): AuthSession {
  let pendingSignIn: Promise<UserCredential> | null = null;

  return {
    async getIdToken(forceRefresh) {
      // `signInAnonymously` reuses the stored user, but concurrent first calls would each create one.
      pendingSignIn ??= signInAnonymously(auth).finally(() => (pendingSignIn = null));
      const { user } = await pendingSignIn;
      return user.getIdToken(forceRefresh);
    },
  };
}
