import { MAX_RECORDING_SECONDS, RECORDING_OVERSHOOT_SECONDS } from '@fernlark/contract';
import type { AudioRecorder } from '@fernlark/mobile/app/dependencies';
import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
  type AudioRecorder as NativeRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { setAudioMode } from './audioMode';
import { deleteIfExists } from './deleteIfExists';
import { createPermissionMethods } from './permissionMethods';

const SILENCE_DB = -160;
const IOS_BUILT_IN_INPUT_UID = 'Built-In Microphone';
/** A backstop for a stalled JavaScript thread; the Recorder screen stops at the exact limit. */
const NATIVE_LIMIT_SECONDS = MAX_RECORDING_SECONDS + RECORDING_OVERSHOOT_SECONDS / 2;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  sampleRate: 48_000,
  isMeteringEnabled: true,
  // On some phones the default source applies noise suppression, which distorts bird song.
  android: { ...RecordingPresets.HIGH_QUALITY.android, audioSource: 'voice_recognition' },
};

/** iOS switches to connected earbuds, whose narrow-band microphone cuts off most bird song. */
async function avoidBluetoothInput(recorder: NativeRecorder): Promise<void> {
  if ((await recorder.getCurrentInput()).type !== 'BluetoothHFP') return;
  const builtInInput = recorder.getAvailableInputs().find(({ uid }) => uid === IOS_BUILT_IN_INPUT_UID);
  if (builtInInput) recorder.setInput(builtInInput.uid);
}

/** Android resolves a failed stop too, and reports the failure only in the event that follows every stop. */
async function stopOnAndroid(recorder: NativeRecorder): Promise<string | null> {
  const finalStatus = new Promise<RecordingStatus>((resolve) => {
    const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
      subscription.remove();
      resolve(status);
    });
  });
  await recorder.stop();
  if (!(await finalStatus).hasError) return recorder.uri;
  if (recorder.uri) deleteIfExists(new File(recorder.uri));
  return null;
}

async function stopRecorder(recorder: NativeRecorder): Promise<string | null> {
  if (Platform.OS === 'android') return stopOnAndroid(recorder);
  await recorder.stop();
  return recorder.uri;
}

export function useDeviceRecorder(): AudioRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);

  return useMemo(
    () => ({
      ...createPermissionMethods(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),

      async start() {
        await setAudioMode('recording');
        // Without options, iOS records into the previous file.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        // A recording through the earbuds is better than none.
        if (Platform.OS === 'ios') await avoidBluetoothInput(recorder).catch(() => undefined);
        recorder.record({ forDuration: NATIVE_LIMIT_SECONDS });
      },

      getStatus() {
        const { durationMillis, metering } = recorder.getStatus();
        // On iOS the status holds the library's own state, which can miss a pause by the system.
        const { isRecording } = recorder;
        return { isRecording, durationSec: durationMillis / 1000, levelDb: metering ?? SILENCE_DB };
      },

      async stop() {
        const uri = await stopRecorder(recorder);
        await setAudioMode('playback');
        return uri;
      },
    }),
    [recorder],
  );
}
