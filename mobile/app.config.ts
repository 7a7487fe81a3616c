import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Must equal `APPLICATION_ID` in the contract, which Expo's config loader cannot import. */
const APPLICATION_ID = 'app.fernlark';
const ARTWORK_BACKGROUND = '#FCFDBF';
/** AsyncStorage's default of 6 MB would be full at about 700 finds. */
const ANDROID_DATABASE_LIMIT_MB = 1024;

/** react-native-maps crashes without its key, so every build needs these. */
const MAP_VARIABLES = ['GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY'];
const SERVER_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FUNCTIONS_URL',
];

const environment = process.env as Record<string, string | undefined>;

function assertBuildVariables(profile: string): void {
  const requiredNames = profile === 'production' ? [...MAP_VARIABLES, ...SERVER_VARIABLES] : MAP_VARIABLES;
  const missingNames = requiredNames.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`The ${profile} build needs these environment variables: ${missingNames.join(', ')}.`);
  }
  // The app refuses any other URL at launch.
  if (profile === 'production' && !environment.EXPO_PUBLIC_FUNCTIONS_URL?.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_FUNCTIONS_URL must start with https://.');
  }
}

const withLargerDatabase: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherEntries = gradleConfig.modResults.filter(
      (entry) => entry.type !== 'property' || entry.key !== key,
    );
    gradleConfig.modResults = [
      ...otherEntries,
      { type: 'property', key, value: String(ANDROID_DATABASE_LIMIT_MB) },
    ];
    return gradleConfig;
  });

// Three plugins write the microphone text; `false` in any of them would remove the permission from the app.
const microphonePermission = 'Fernlark records animal sounds so that it can name them.';
const cameraPermission = 'Fernlark takes photos of animals so that it can name them.';

export default function createConfig(): ExpoConfig {
  if (environment.EAS_BUILD_PROFILE) assertBuildVariables(environment.EAS_BUILD_PROFILE);
  return withLargerDatabase({
    name: 'Fernlark',
    slug: 'fernlark',
    scheme: 'fernlark',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: { eas: { projectId: environment.EAS_PROJECT_ID } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // The finds must move to a new phone together with their media.
        RCTAsyncStorageExcludeFromBackup: false,
        // Without this text, "Save Image" in the share sheet terminates the app.
        NSPhotoLibraryAddUsageDescription: 'Fernlark saves the photo of a find when you choose Save Image.',
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: ARTWORK_BACKGROUND,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
      ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
      [
        'expo-image-picker',
        {
          cameraPermission,
          microphonePermission,
          photosPermission: 'Fernlark names the animal in a photo that you pick.',
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Fernlark pins each find on your map and favours the species that live near you.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The library links Core Motion, and App Store Connect rejects the upload without this text.
          motionUsagePermission: 'Fernlark does not use your motion or fitness data.',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 200,
          backgroundColor: '#F7F7F7',
          dark: { backgroundColor: '#121214' },
        },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
          iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
        },
      ],
      'expo-asset',
      'expo-font',
      'expo-iap',
      'expo-localization',
    ],
  });
}
