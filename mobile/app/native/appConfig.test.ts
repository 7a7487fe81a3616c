import { APPLICATION_ID } from '@fernlark/contract';
import createConfig from '@fernlark/mobile/app.config';

jest.mock('expo/config-plugins', () => ({ withGradleProperties: (config) => config }));

const MAP_VARIABLES = { GOOGLE_MAPS_ANDROID_API_KEY: 'android-key', GOOGLE_MAPS_IOS_API_KEY: 'ios-key' };
const PRODUCTION_VARIABLES = {
  ...MAP_VARIABLES,
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'firebase-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'fernlark',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example',
};

function evaluateConfig(variables: Record<string, string> = {}) {
  Object.assign(process.env, variables);
  try {
    return createConfig();
  } finally {
    for (const name of Object.keys(variables)) delete process.env[name];
  }
}

function getPluginOptions(pluginName: string) {
  return evaluateConfig(PRODUCTION_VARIABLES).plugins.find(([name]) => name === pluginName)[1];
}

test('both application ids equal that of the contract', () => {
  const { ios, android } = evaluateConfig();
  expect([ios.bundleIdentifier, android.package]).toEqual([APPLICATION_ID, APPLICATION_ID]);
});

test.each(Object.keys(PRODUCTION_VARIABLES).filter((name) => name !== 'EAS_BUILD_PROFILE'))(
  'a production build without %s fails and names it',
  (name) => {
    expect(() => evaluateConfig({ ...PRODUCTION_VARIABLES, [name]: '' })).toThrow(`variables: ${name}.`);
  },
);

test('a production build refuses a functions URL without HTTPS', () => {
  const variables = { ...PRODUCTION_VARIABLES, EXPO_PUBLIC_FUNCTIONS_URL: 'http://127.0.0.1:19001' };
  expect(() => evaluateConfig(variables)).toThrow('https://');
});

test('a development build needs only the map keys', () => {
  expect(() => evaluateConfig({ ...MAP_VARIABLES, EAS_BUILD_PROFILE: 'development' })).not.toThrow();
});

test('the map keys reach the maps plugin', () => {
  expect(getPluginOptions('react-native-maps')).toEqual({
    androidGoogleMapsApiKey: 'android-key',
    iosGoogleMapsApiKey: 'ios-key',
  });
});

test('background playback is off', () => {
  expect(getPluginOptions('expo-audio').enableBackgroundPlayback).toBe(false);
});
