import { MAX_RECORDING_SECONDS, MIN_RECORDING_SECONDS } from '@fernlark/contract';
import { useAppStateListener } from '@fernlark/mobile/app/hooks/useAppStateListener';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import { playLightHaptic } from '@fernlark/mobile/app/native/haptics';
import type { PendingPosition } from '@fernlark/mobile/app/services/captureService';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const POLL_INTERVAL_MS = 100;
/** A recorder can report that it is not recording for a moment after the start. */
const START_GRACE_POLL_COUNT = 10;

export interface Clip {
  uri: string;
  durationSec: number;
  position: PendingPosition;
}

type RecordingState =
  | { phase: 'starting' | 'refused' | 'tooShort' | 'failed' | 'recording' | 'stopping' }
  | { phase: 'finished'; clip: Clip };

/** Records from the moment of mounting. The time limit, a call and the background all end it like Stop. */
export function useRecording() {
  const { location, dependencies } = useServices();
  const { useAudioRecorder, mediaStore, crashReporter } = dependencies;
  const recorder = useAudioRecorder();
  const [state, setState] = useState<RecordingState>({ phase: 'starting' });
  const [meter, setMeter] = useState({ durationSec: 0, levelsDb: [] as number[] });
  const isRunning = useRef(false);
  const isMounted = useRef(true);
  const position = useRef<PendingPosition>(Promise.resolve(null));

  function handleFailure(error: unknown): void {
    crashReporter.reportError(error, 'recorder');
    setState({ phase: 'failed' });
  }

  /** Leaves the microphone off when the screen closes while the permission or the recorder is awaited. */
  async function startRecorder(): Promise<RecordingState> {
    if (!(await recorder.requestPermission())) return { phase: 'refused' };
    if (!isMounted.current) return { phase: 'stopping' };
    position.current = location.getPositionIfPermitted();
    await recorder.start();
    if (!isMounted.current) return recorder.stop().then(() => ({ phase: 'stopping' }));
    isRunning.current = true;
    playLightHaptic();
    return { phase: 'recording' };
  }

  async function stopRecorder(): Promise<void> {
    if (!isRunning.current) return;
    isRunning.current = false;
    // The recorder reports 0 once it has stopped, which it may have done by itself.
    const durationSec = Math.max(meter.durationSec, recorder.getStatus().durationSec);
    setState({ phase: 'stopping' });
    const uri = await recorder.stop();
    playLightHaptic();
    if (durationSec < MIN_RECORDING_SECONDS) {
      if (uri) mediaStore.removeTemporaryFile(uri);
      setState({ phase: 'tooShort' });
    } else {
      setState(
        uri
          ? { phase: 'finished', clip: { uri, durationSec, position: position.current } }
          : { phase: 'failed' },
      );
    }
  }

  function restartRecording(): void {
    setMeter({ durationSec: 0, levelsDb: [] });
    setState({ phase: 'starting' });
  }

  const stopRecording = () => void stopRecorder().catch(handleFailure);
  const startRecording = useEffectEvent(() => void startRecorder().then(setState, handleFailure));

  const pollStatus = useEffectEvent(() => {
    const { isRecording, durationSec, levelDb } = recorder.getStatus();
    const wasInterrupted =
      !isRecording && (meter.durationSec > 0 || meter.levelsDb.length >= START_GRACE_POLL_COUNT);
    if (wasInterrupted || durationSec >= MAX_RECORDING_SECONDS) return stopRecording();
    setMeter(({ levelsDb }) => ({ durationSec, levelsDb: [...levelsDb, levelDb] }));
  });

  useEffect(() => {
    if (state.phase === 'starting') startRecording();
    if (state.phase !== 'recording') return;
    const timer = setInterval(() => pollStatus(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [state.phase]);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useAppStateListener((appState) => {
    // Both systems would pause the recorder and splice the clip on return.
    if (appState === 'background') stopRecording();
    if (appState === 'active' && state.phase === 'refused') {
      recorder.hasPermission().then((isGranted) => isGranted && restartRecording(), handleFailure);
    }
  });

  return { state, ...meter, stopRecording, restartRecording };
}
