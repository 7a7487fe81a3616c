import { MAX_RECORDING_SECONDS, RECORDING_OVERSHOOT_SECONDS } from '@fernlark/contract';
import type { AudioRecorder } from '@fernlark/mobile/app/dependencies';
import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useMemo } from 'react';
import { setAudioMode } from './audioMode';

const SILENCE_DB = -160;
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

export function useDeviceRecorder(): AudioRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);

  return useMemo(
    () => ({
      requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
      hasPermission: async () => (await getRecordingPermissionsAsync()).granted,

      async start() {
        await setAudioMode('recording');
        // Without options, iOS records into the previous file.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record({ forDuration: NATIVE_LIMIT_SECONDS });
      },

      getStatus() {
        const { isRecording, durationMillis, metering } = recorder.getStatus();
        return { isRecording, durationSec: durationMillis / 1000, levelDb: metering ?? SILENCE_DB };
      },

      async stop() {
        await recorder.stop();
        const { uri } = recorder;
        await setAudioMode('playback');
        if (!uri) throw new Error('The recorder produced no file.');
        return uri;
      },
    }),
    [recorder],
  );
}
