import { setAudioModeAsync } from 'expo-audio';

/** Each call replaces the whole mode, and iOS reads an omitted `playsInSilentMode` as false. */
export function setAudioMode(mode: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
