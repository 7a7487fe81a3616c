import type { PlaybackState } from '@fernlark/mobile/app/services/playbackService';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices';

export function usePlaybackStatus(findId: string): PlaybackState['status'] {
  return useStore(useServices().playback.store, (state) =>
    state.findId === findId ? state.status : 'paused',
  );
}

/** Whole seconds, so that the caller renders once a second. */
export function usePlaybackSecond(findId: string): number {
  return useStore(useServices().playback.store, (state) =>
    state.findId === findId ? Math.floor(state.positionSec) : 0,
  );
}

/** Stops the playback when the calling component unmounts or its screen loses focus. */
export function useStopPlaybackOnBlur(): void {
  const { playback } = useServices();
  useFocusEffect(useCallback(() => playback.stop, [playback]));
}
