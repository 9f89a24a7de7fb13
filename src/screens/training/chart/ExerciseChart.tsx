import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import type { Size } from '@/src/components/useMeasuredSize';
import { radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';
import { getRampSteps, getRunSteps } from '@/src/training/ramp';

import type { ExerciseState } from '../useExerciseState';
import { AreaChart } from './AreaChart';
import { BarStrip } from './BarStrip';
import {
  getCycleCells,
  getGhostCells,
  getProbabilityPoints,
  getRampPoints,
  type ChartPoint,
} from './chartData';
import { Playhead } from './Playhead';

function getAreaPoints({ settings, bar }: ExerciseState): ChartPoint[] {
  if (settings.exercise === 'ghost') return getProbabilityPoints(settings);
  return getRampPoints(bar?.kind === 'ramp' ? getRunSteps(bar) : getRampSteps(settings));
}

type Props = { state: ExerciseState; size: Size };

export function ExerciseChart({ state, size }: Props): ReactElement {
  const colors = useColors();
  const { status, settings, bar } = state;
  const isRunning = status === 'running';

  if (status === 'invalid') {
    return (
      <View style={[styles.placeholder, { borderColor: colors.divider }]}>
        <Icon name={settings.exercise} color="textSecondary" />
      </View>
    );
  }
  if (settings.exercise === 'pulse' || (isRunning && bar.kind === 'ghost')) {
    const cells = bar?.kind === 'ghost' ? getGhostCells(bar) : getCycleCells(settings);
    return (
      <>
        <BarStrip cells={cells} settings={settings} size={size} />
        {isRunning && <Playhead width={size.width} />}
      </>
    );
  }

  const points = getAreaPoints(state);
  if (!isRunning) {
    return (
      <AreaChart
        points={points}
        size={size}
        color={status === 'finished' ? 'success' : 'primary'}
      />
    );
  }
  return (
    <>
      <AreaChart points={points} size={size} color="inactiveIndicator" />
      <Playhead width={size.width}>
        <AreaChart points={points} size={size} color="primary" />
      </Playhead>
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
});
