import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/components/AppText';
import { joinWithDots } from '@/src/i18n/format';
import { clampToRange } from '@/src/rhythm/numberRange';
import { getTempoMarking } from '@/src/rhythm/tempo';

import { useSimpleStatus } from '../common/useSimpleStatus';

const FONT_SIZE_RANGE = { min: 10, max: 20 };

type Props = { bpm: number; ringSize: number };

/** Simple's one status line: the tempo marking when idle, and the progress while playing. */
export function RingCaption({ bpm, ringSize }: Props): ReactElement {
  const { t } = useTranslation();
  const status = useSimpleStatus();
  const fontSize = clampToRange(Math.round(ringSize * 0.03) + 5, FONT_SIZE_RANGE);
  return (
    <AppText
      size={fontSize}
      color="textSecondary"
      isTabular
      numberOfLines={1}
      isScaleLimited
      style={{ marginTop: -ringSize * 0.01, marginBottom: ringSize * 0.06 - 6 }}
    >
      {status ?? joinWithDots(t('common.bpm'), t(`tempo.markings.${getTempoMarking(bpm)}`))}
    </AppText>
  );
}
