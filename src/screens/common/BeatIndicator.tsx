import type { ReactElement } from 'react';

import { isMutedBar, isShiftedBar, type PlayedBar } from '@/src/audio/barSource';
import { BeatDots } from '@/src/components/BeatDots';
import { getAccentPattern, type AccentId } from '@/src/rhythm/accents';
import type { SignatureId } from '@/src/rhythm/signatures';
import { usePlayer } from '@/src/state/hooks';
import { selectPosition } from '@/src/state/selectors';
import type { PlayerMode } from '@/src/state/stores';
import type { ColorToken } from '@/src/theme/colors';

type Props = {
  mode: PlayerMode;
  /** Drawn until a bar of `mode` is heard. */
  idleRhythm: { signatureId: SignatureId; accentId: AccentId };
  height: number;
};

function getBarColor(bar: PlayedBar | null): ColorToken {
  if (isMutedBar(bar)) return 'mutedBar';
  return isShiftedBar(bar) ? 'shiftedBar' : 'primary';
}

/** The dots of the bar being heard. Nothing else on a screen renders on each beat. */
export function BeatIndicator({ mode, idleRhythm, height }: Props): ReactElement {
  const bar = usePlayer((player) => selectPosition(player, mode)?.bar ?? null);
  const beatIndex = usePlayer((player) => selectPosition(player, mode)?.beatIndex ?? null);
  const { accentId, signatureId } = bar?.rhythm ?? idleRhythm;
  return (
    <BeatDots
      accentPattern={getAccentPattern(accentId, signatureId)}
      litIndex={beatIndex}
      height={height}
      color={getBarColor(bar)}
      isHollow={isMutedBar(bar)}
    />
  );
}
