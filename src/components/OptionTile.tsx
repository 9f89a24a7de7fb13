import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/src/theme/colors';
import { radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  style?: StyleProp<ViewStyle>;
  /** Renders the content in the colours that contrast with the tile. */
  children: (color: ColorToken, secondaryColor: ColorToken) => ReactNode;
};

/** One choice of a radio group. */
export function OptionTile({ label, isSelected, onSelect, style, children }: Props): ReactElement {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.primaryFill : colors.controlBackground;

  function handlePress(): void {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.tile, { backgroundColor }, style]}
    >
      {isSelected ? children('onFill', 'onFill') : children('text', 'textSecondary')}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.option, borderCurve: 'continuous' },
});
