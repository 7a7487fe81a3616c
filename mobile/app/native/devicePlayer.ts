import type { AudioPlayer } from '@fernlark/mobile/app/dependencies';
import { createAudioPlayer } from 'expo-audio';
import { setAudioMode } from './audioMode';

/** Short, because the end of a span is detected from the status updates. */
const UPDATE_INTERVAL_MS = 50;
/** Before this much has played, a status that is not playing comes from the seek and is no interruption. */
const SETTLED_PROGRESS_SEC = 0.1;

export const devicePlayer: AudioPlayer = {
  play(uri, startSec, listener) {
    // Without `keepAudioSessionActive`, a pause deactivates the iOS session under a recorder that starts next.
    const player = createAudioPlayer(
      { uri },
      { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true },
    );
    let phase: 'loading' | 'seeking' | 'playing' | 'released' = 'loading';

    async function seekAndPlay(): Promise<void> {
      phase = 'seeking';
      await setAudioMode('playback');
      // The tolerances default to infinite on iOS.
      if (phase === 'seeking') await player.seekTo(startSec, 0, 0);
      if (phase === 'seeking') player.play();
    }

    function startWhenLoaded(isLoaded: boolean): void {
      if (phase !== 'loading' || !isLoaded) return;
      seekAndPlay().catch(() => phase !== 'released' && listener({ type: 'failed' }));
    }

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) return listener({ type: 'failed' });
      startWhenLoaded(status.isLoaded);
      if (status.playing) {
        if (status.currentTime >= startSec + SETTLED_PROGRESS_SEC) phase = 'playing';
        listener({ type: 'progress', positionSec: status.currentTime });
      } else if (status.didJustFinish || (phase === 'playing' && !status.isBuffering)) {
        listener({ type: 'stopped' });
      }
    });
    startWhenLoaded(player.isLoaded);

    return () => {
      if (phase === 'released') return;
      phase = 'released';
      subscription.remove();
      player.pause();
      // `remove` only unregisters the player. Its decoder would stay allocated until garbage collection.
      player.remove();
      player.release();
    };
  },
};
