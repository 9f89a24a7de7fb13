import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { clampToRange, type NumberRange } from '@/src/rhythm/numberRange';
import { MIN_TARGET_SIZE, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { getAdjustableProps } from './accessibilityProps';
import { AppText } from './AppText';

const SCREEN_READER_STEP = 10;

type Props = {
  label: string;
  value: number;
  valueText: string;
  range: NumberRange;
  step: number;
  onChange: (value: number) => void;
  /** Called with the final value when the gesture ends. */
  onCommit: (value: number) => void;
  style?: StyleProp<ViewStyle>;
};

export function ValueSlider(props: Props): ReactElement {
  const { label, value, valueText, range, step, onChange, onCommit, style } = props;
  const colors = useColors();
  const adjustableProps = getAdjustableProps({
    label,
    value,
    valueText,
    range,
    onStep: (direction) => onCommit(clampToRange(value + direction * SCREEN_READER_STEP, range)),
  });

  return (
    <View style={[styles.container, style]} {...adjustableProps}>
      <View aria-hidden style={styles.track}>
        <Slider
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          onValueChange={(nextValue) => onChange(Math.round(nextValue))}
          onSlidingComplete={(nextValue) => onCommit(Math.round(nextValue))}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.inactiveIndicator}
          thumbTintColor={Platform.OS === 'ios' ? undefined : colors.primary}
          tapToSeek
          style={styles.slider}
        />
      </View>
      <AppText
        variant="secondary"
        color="textSecondary"
        isTabular
        isScaleLimited
        style={styles.value}
      >
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  track: { flex: 1 },
  // The style goes to a wrapper; as a row, it stretches the native view to the full height.
  slider: { height: MIN_TARGET_SIZE, flexDirection: 'row' },
  value: { minWidth: 60, textAlign: 'right' },
});
