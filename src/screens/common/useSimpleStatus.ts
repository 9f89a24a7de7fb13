import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { formatBarNumber, formatClock, joinWithDots } from '@/src/i18n/format';
import { usePlayer } from '@/src/state/hooks';
import { selectPosition } from '@/src/state/selectors';

/** Returns the status line of Simple's playback, such as "Mesure 24 · 1:27"; null when idle. */
export function useSimpleStatus(): string | null {
  const { t } = useTranslation();
  const status = usePlayer(
    useShallow((player) => {
      const position = selectPosition(player, 'simple');
      if (!position) return null;
      const { bar, elapsedSeconds, remainingSeconds, isChangePending } = position;
      return { bar, elapsedSeconds, remainingSeconds, isChangePending };
    }),
  );

  if (!status || status.bar.kind === 'countIn') return null;
  if (status.isChangePending) return t('player.nextBar');
  const time =
    status.remainingSeconds === null
      ? formatClock(status.elapsedSeconds)
      : t('player.remaining', { time: formatClock(status.remainingSeconds) });
  return joinWithDots(formatBarNumber(status.bar.barNumber), time);
}
