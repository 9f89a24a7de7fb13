import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';

import { useIsForeground } from '@/src/components/useIsForeground';
import { useActions, usePlayer, useRecords } from '@/src/state/hooks';

import { EdgeFlash } from './EdgeFlash';

/** Reads the audio clock on every animation frame. The store changes only when a value does. */
function PositionSync(): null {
  const { syncPosition } = useActions();
  useEffect(() => {
    let frameId: number;
    function handleFrame(): void {
      syncPosition();
      frameId = requestAnimationFrame(handleFrame);
    }
    handleFrame();
    return () => cancelAnimationFrame(frameId);
  }, [syncPosition]);
  return null;
}

function KeepAwake(): null {
  useKeepAwake('playback', { suppressDeactivateWarnings: true });
  return null;
}

/** What runs, on whichever screen, while the click plays in the foreground. */
export function PlaybackEffects(): ReactElement | null {
  const mode = usePlayer((player) => player.mode);
  const isForeground = useIsForeground();
  const keepAwake = useRecords(({ prefs }) => prefs.keepAwake);
  const flash = useRecords(({ prefs }) => prefs.flash);

  if (mode === null || !isForeground) return null;
  return (
    <>
      <PositionSync />
      {keepAwake && <KeepAwake />}
      {flash && <EdgeFlash key={mode} />}
    </>
  );
}
