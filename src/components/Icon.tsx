import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorToken } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

const SYMBOLS = {
  accel: ['chart.line.uptrend.xyaxis', 'trending_up'],
  back: ['chevron.left', 'arrow_back'],
  check: ['checkmark', 'check'],
  chevron: ['chevron.right', 'chevron_right'],
  close: ['xmark', 'close'],
  decel: ['chart.line.downtrend.xyaxis', 'trending_down'],
  dragHandle: ['line.3.horizontal', 'drag_handle'],
  expand: ['arrow.up.left.and.arrow.down.right', 'open_in_full'],
  ghost: ['speaker.slash', 'volume_off'],
  info: ['info.circle', 'info'],
  minus: ['minus', 'remove'],
  more: ['ellipsis', 'more_horiz'],
  overwrite: ['square.and.arrow.down', 'download'],
  plus: ['plus', 'add'],
  pulse: ['arrow.left.and.right', 'arrow_range'],
  rename: ['pencil', 'edit'],
  restart: ['arrow.counterclockwise', 'replay'],
  setlist: ['list.bullet', 'format_list_bulleted'],
  settings: ['gearshape', 'settings'],
  sound: ['speaker.wave.2', 'volume_up'],
  training: ['chart.bar', 'signal_cellular_alt'],
  trash: ['trash', 'delete'],
  warning: ['exclamationmark.triangle', 'warning'],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

/** An SF Symbol fills its frame, whereas a Material Symbol fills only this fraction of it. */
const SF_SYMBOL_SCALE = 0.82;

export type IconName = keyof typeof SYMBOLS;

type Props = { name: IconName; size?: number; color?: ColorToken };

export function Icon({ name, size = 24, color = 'primary' }: Props): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [sfSymbol, materialSymbol] = SYMBOLS[name];
  const frameSize = Platform.OS === 'ios' ? size * SF_SYMBOL_SCALE : size;
  // A Material Symbol is text, which the system's font scale would enlarge past its frame.
  const symbolSize = Platform.OS === 'ios' ? frameSize : frameSize / fontScale;

  return (
    <View aria-hidden style={{ padding: (size - frameSize) / 2 }}>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={symbolSize}
        tintColor={colors[color]}
        weight="medium"
        style={[styles.symbol, { width: frameSize, height: frameSize }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: 'center', justifyContent: 'center' },
});
