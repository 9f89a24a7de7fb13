import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { useMeasuredSize } from '@/src/components/useMeasuredSize';
import { useRecords } from '@/src/state/hooks';
import { selectTimerMinutes } from '@/src/state/selectors';
import { getTint } from '@/src/theme/colors';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';
import { useScreenSize } from '@/src/theme/useScreenSize';
import { getStartBpm, getTrainingRhythm } from '@/src/training/trainingSettings';

import { BeatIndicator } from '../common/BeatIndicator';
import { ExerciseChart } from './chart/ExerciseChart';
import { PanelHeader } from './PanelHeader';
import { getPanelText } from './panelText';
import { useExerciseState } from './useExerciseState';

const LAYOUTS = {
  compact: { chartHeight: 36, indicatorHeight: 30 },
  regular: { chartHeight: 58, indicatorHeight: 38 },
  wide: { chartHeight: 120, indicatorHeight: 56 },
};

function FinishedBanner({ minHeight }: { minHeight: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(t('training.finished'));
  return (
    <View style={[styles.banner, { minHeight, backgroundColor: getTint(colors.success) }]}>
      <Icon name="check" size={20} color="success" />
      <AppText role="alert" variant="title" size={17} color="success">
        {t('training.finished')}
      </AppText>
    </View>
  );
}

/** The plan of the exercise before it starts, and what is being heard while it runs. */
export function LivePanel(): ReactElement {
  const colors = useColors();
  const { isWide, sizeClass } = useScreenSize();
  const [chartSize, handleChartLayout] = useMeasuredSize();
  const timerMinutes = useRecords((records) => selectTimerMinutes(records, 'training'));
  const state = useExerciseState();
  const text = getPanelText(state, timerMinutes);
  const rhythm =
    state.bar?.rhythm ?? getTrainingRhythm(state.settings, getStartBpm(state.settings));
  const { chartHeight, indicatorHeight } = LAYOUTS[sizeClass];

  return (
    <View style={[styles.panel, isWide && styles.widePanel, { backgroundColor: colors.surface }]}>
      <PanelHeader
        bpm={rhythm.bpm}
        text={text}
        width={chartSize.width}
        isStacked={sizeClass === 'wide'}
      />
      <View>
        <View aria-hidden onLayout={handleChartLayout} style={{ height: chartHeight }}>
          <ExerciseChart state={state} size={chartSize} />
        </View>
        <View style={styles.captions}>
          {text.captions.map((caption, index) => (
            <AppText
              key={index}
              variant={isWide ? 'label' : 'caption'}
              weight="regular"
              color="textSecondary"
            >
              {caption}
            </AppText>
          ))}
        </View>
      </View>
      {state.status === 'finished' ? (
        <FinishedBanner minHeight={indicatorHeight} />
      ) : (
        <BeatIndicator mode="training" idleRhythm={rhythm} height={indicatorHeight} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  widePanel: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: spacing.xxl },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.option,
  },
});
