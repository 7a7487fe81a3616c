import type { Position } from '@fernlark/mobile/app/datatypes/position';
import type { LocationProvider } from '@fernlark/mobile/app/dependencies';
import * as Location from 'expo-location';
import { createPermissionMethods } from './permissionMethods';

const MAX_CACHED_AGE_MS = 5 * 60_000;
const MAX_CACHED_ERROR_METRES = 500;

function toPosition({ coords: { latitude, longitude } }: Location.LocationObject): Position {
  return { latitude, longitude };
}

export const deviceLocation: LocationProvider = {
  ...createPermissionMethods(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),

  async getCurrentPosition() {
    // Android's settings dialog would send the app to the background and end a recording.
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
    return toPosition(await Location.getCurrentPositionAsync(options));
  },

  async getLastKnownPosition() {
    const options = { maxAge: MAX_CACHED_AGE_MS, requiredAccuracy: MAX_CACHED_ERROR_METRES };
    const location = await Location.getLastKnownPositionAsync(options);
    return location && toPosition(location);
  },
};
