import { loggingCrashReporter } from '@fernlark/mobile/app/logger';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createDeviceConnectivity } from './deviceConnectivity';
import { deviceFileSharer } from './deviceFileSharer';
import { deviceLocation } from './deviceLocation';
import { devicePhotoLibrary } from './devicePhotoLibrary';
import { devicePlayer } from './devicePlayer';
import { createFileMediaStore } from './fileMediaStore';
import { GoogleMapSurface } from './GoogleMapSurface';
import { useDeviceRecorder } from './useDeviceRecorder';

/** The phone's own implementations. An entry adds the server and the billing client. */
export function createDeviceDependencies() {
  return {
    keyValueStore: AsyncStorage,
    mediaStore: createFileMediaStore(),
    crashReporter: loggingCrashReporter,
    useAudioRecorder: useDeviceRecorder,
    audioPlayer: devicePlayer,
    locationProvider: deviceLocation,
    connectivityMonitor: createDeviceConnectivity(),
    photoLibrary: devicePhotoLibrary,
    fileSharer: deviceFileSharer,
    MapSurface: GoogleMapSurface,
    createId: randomUUID,
  };
}
