import { Platform } from 'react-native';

/** Every test file runs once per platform. This defines `defineTests` in the run for `platform` only. */
export function describePlatform(platform: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
