import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ measurementSystem: 'metric' }] }));

// A warning from React or React Navigation indicates a defect, so any console output fails its test.
let consoleSpies: jest.SpyInstance[] = [];

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map(([message]) => String(message)));
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(messages).toEqual([]);
});
