import type { Find } from '@fernlark/mobile/app/datatypes/find';
import type { AppDependencies, PlayerEvent } from '@fernlark/mobile/app/dependencies';
import { createStore } from 'zustand/vanilla';

export interface PlaybackState {
  findId: string | null;
  status: 'playing' | 'paused' | 'failed';
  positionSec: number;
}

/** A null bound means the start or the end of the recording. */
export interface TimeSpan {
  startSec: number | null;
  endSec: number | null;
}

/** Plays one recording at a time. */
export function createPlaybackService({
  audioPlayer,
  mediaStore,
}: Pick<AppDependencies, 'audioPlayer' | 'mediaStore'>) {
  const store = createStore<PlaybackState>(() => ({ findId: null, status: 'paused', positionSec: 0 }));
  let stopPlayer: (() => void) | null = null;

  function stopPlayback(state: Partial<PlaybackState>): void {
    stopPlayer?.();
    stopPlayer = null;
    store.setState({ status: 'paused', ...state });
  }

  function playSpan(find: Find, { startSec, endSec }: TimeSpan): void {
    function handleEvent(event: PlayerEvent): void {
      if (event.type === 'failed') stopPlayback({ status: 'failed', positionSec: 0 });
      else if (event.type === 'stopped' || event.positionSec >= (endSec ?? Infinity))
        stopPlayback({ positionSec: 0 });
      else store.setState({ positionSec: event.positionSec });
    }

    stopPlayer?.();
    store.setState({ findId: find.id, status: 'playing', positionSec: startSec ?? 0 });
    stopPlayer = audioPlayer.play(mediaStore.uri(find.mediaPath), startSec ?? 0, handleEvent);
  }

  return {
    store,
    playSpan,
    stop: () => stopPlayback({ findId: null, positionSec: 0 }),

    /** Pauses, continues from the pause, or starts `span`. */
    togglePlayback(find: Find, span: TimeSpan = { startSec: null, endSec: null }): void {
      const { findId, status, positionSec } = store.getState();
      if (findId === find.id && status === 'playing') stopPlayback({});
      else playSpan(find, findId === find.id && positionSec > 0 ? { ...span, startSec: positionSec } : span);
    },
  };
}
