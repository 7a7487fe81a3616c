import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';

/** Without this persistence, every launch would create a new anonymous user. */
export function createPersistentAuth(options: FirebaseOptions): Auth {
  return initializeAuth(initializeApp(options), { persistence: getReactNativePersistence(AsyncStorage) });
}
