import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NumberRange } from '@/src/rhythm/numberRange';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { NumberDialog } from './overlay/NumberDialog';
import { useOverlay } from './overlay/useOverlay';
import { Touchable } from './Touchable';
import { useHoldRepeat } from './useHoldRepeat';

/** Lets a scroll that starts on a button take over before the value changes. */
const PRESS_DELAY_MS = 100;

type Props = {
  label: string;
  value: number;
  valueText?: string;
  range: NumberRange;
  isInvalid?: boolean;
  onStep: (delta: number) => void;
  onStepEnd: () => void;
  onType: (value: number) => void;
};

/** A row with minus and plus buttons around a value, which opens a dialog to type it. */
export function StepperRow(props: Props): ReactElement {
  const { label, value, valueText = String(value), range, isInvalid } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const { showDialog } = useOverlay();
  const decreaseProps = useHoldRepeat(() => props.onStep(-1), props.onStepEnd);
  const increaseProps = useHoldRepeat(() => props.onStep(1), props.onStepEnd);

  function showNumberDialog(): void {
    showDialog(<NumberDialog title={label} value={value} range={range} onSubmit={props.onType} />);
  }

  const borderColor = isInvalid ? colors.danger : colors.controlBackground;
  return (
    <ListRow label={label} wrapsLabel>
      <View style={styles.stepper}>
        <View style={[styles.track, { backgroundColor: colors.controlBackground, borderColor }]} />
        <Touchable
          label={t('numberField.decrease', { label })}
          unstable_pressDelay={PRESS_DELAY_MS}
          {...decreaseProps}
        >
          <Icon
            name="minus"
            size={20}
            color={value > range.min ? 'primary' : 'inactiveIndicator'}
          />
        </Touchable>
        <Touchable
          label={`${label}, ${valueText}`}
          accessibilityHint={t('numberField.typeHint')}
          onPress={showNumberDialog}
        >
          <AppText weight="medium" isTabular>
            {valueText}
          </AppText>
        </Touchable>
        <Touchable
          label={t('numberField.increase', { label })}
          unstable_pressDelay={PRESS_DELAY_MS}
          {...increaseProps}
        >
          <Icon name="plus" size={20} color={value < range.max ? 'primary' : 'inactiveIndicator'} />
        </Touchable>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
});
