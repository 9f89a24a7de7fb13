import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const DIRECTIONS = {
  top: { x1: 0, y1: 0, x2: 0, y2: 1 },
  bottom: { x1: 0, y1: 1, x2: 0, y2: 0 },
  left: { x1: 0, y1: 0, x2: 1, y2: 0 },
  right: { x1: 1, y1: 0, x2: 0, y2: 0 },
};

type Props = {
  edge: keyof typeof DIRECTIONS;
  thickness: number;
  color: string;
};

/** A strip along `edge` of its parent, in `color` at that edge and transparent at the other. */
export function EdgeGradient({ edge, thickness, color }: Props): ReactElement {
  const gradientId = useId();
  const size: ViewStyle =
    edge === 'top' || edge === 'bottom'
      ? { left: 0, right: 0, height: thickness }
      : { top: 0, bottom: 0, width: thickness };
  return (
    <View aria-hidden style={[styles.strip, size, { [edge]: 0 }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} {...DIRECTIONS[edge]}>
            <Stop offset={0} stopColor={color} />
            <Stop offset={0.45} stopColor={color} stopOpacity={0.35} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', pointerEvents: 'none' },
});
