import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useColors } from '@/src/theme/useColors';

/** A floating surface: Liquid Glass where the system has it, and solid elsewhere. */
export function GlassSurface({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  if (isLiquidGlassAvailable()) return <GlassView style={style} {...viewProps} />;

  const solidStyle = { backgroundColor: colors.surface, boxShadow: `0 2px 10px ${colors.shadow}` };
  return <View style={[solidStyle, style]} {...viewProps} />;
}
