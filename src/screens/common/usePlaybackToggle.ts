import { playLightHaptic } from '@/src/components/haptics';
import { useActions, usePlayer } from '@/src/state/hooks';
import type { PlayerMode } from '@/src/state/stores';

type PlaybackToggle = { isPlaying: boolean; togglePlayback: () => void };

export function usePlaybackToggle(mode: PlayerMode): PlaybackToggle {
  const { startPlayback, stopPlayback } = useActions();
  const isPlaying = usePlayer((player) => player.mode === mode);

  function togglePlayback(): void {
    playLightHaptic();
    if (isPlaying) stopPlayback();
    else startPlayback(mode);
  }

  return { isPlaying, togglePlayback };
}
