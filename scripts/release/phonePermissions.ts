import { z } from 'zod';

/** Everything that the app asks the system for. A config plugin that adds an entry fails `npm run check:phone`. */
export const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
  'NSCameraUsageDescription',
  // expo-dev-client adds this one, and removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  // Never shown. App Store Connect rejects a binary that links expo-location's motion code without it.
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const androidPermissionSchema = z.object({
  $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }),
});
const introspectedConfigSchema = z.object({
  ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
  _internal: z.object({
    modResults: z.object({
      android: z.object({
        manifest: z.object({ manifest: z.object({ 'uses-permission': z.array(androidPermissionSchema) }) }),
      }),
    }),
  }),
});

/** Lists the permissions and background modes in the output of `expo config --type introspect --json`. */
export function listPermissions(introspectedConfig: unknown): string[] {
  const { ios, _internal } = introspectedConfigSchema.parse(introspectedConfig);
  const androidPermissions = _internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
  const iosKeys = Object.keys(ios.infoPlist).filter((key) =>
    /UsageDescription$|^UIBackgroundModes$/.test(key),
  );
  return [...androidPermissions, ...iosKeys];
}
