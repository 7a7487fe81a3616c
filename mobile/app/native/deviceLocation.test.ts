import * as Location from 'expo-location';
import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 51.5, longitude: -0.1, altitude: 20 },
  })),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));

beforeEach(() => jest.clearAllMocks());

test('does not request a permission that is already granted', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await deviceLocation.requestPermission()).toBe(true);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('requests a missing permission and reports the refusal', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await deviceLocation.requestPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a position holds only the latitude and the longitude', async () => {
  expect(await deviceLocation.getCurrentPosition()).toEqual({ latitude: 51.5, longitude: -0.1 });
});

test('asks for high accuracy without the settings dialog', async () => {
  await deviceLocation.getCurrentPosition();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test('an empty system cache gives null', async () => {
  expect(await deviceLocation.getLastKnownPosition()).toBeNull();
});
