import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { FADE_DURATION_MS, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { playSelectionHaptic } from './haptics';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A switch whose touch target is the whole row. */
export function SwitchRow({ label, description, value, onChange }: Props): ReactElement {
  const colors = useColors();
  const transitionDuration = useReducedMotion() ? 0 : FADE_DURATION_MS;
  const backgroundColor = value ? colors.primaryFill : colors.inactiveIndicator;
  const transform = [{ translateX: value ? THUMB_TRAVEL : 0 }];

  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={toggleValue}
    >
      <ListRow label={label} description={description}>
        <Animated.View
          style={[
            styles.track,
            { backgroundColor, transitionProperty: 'backgroundColor', transitionDuration },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: colors.onFill },
              { transform, transitionProperty: 'transform', transitionDuration },
            ]}
          />
        </Animated.View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { marginRight: spacing.sm, padding: 2, borderRadius: radius.round },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radius.round,
  },
});
