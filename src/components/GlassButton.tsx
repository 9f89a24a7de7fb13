import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/src/theme/tokens';

import { GlassSurface } from './GlassSurface';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & { size?: number };

/** A circle of `size`, or a pill when its content or its style is wider. */
export function GlassButton({ size = MIN_TARGET_SIZE, children, ...props }: Props): ReactElement {
  return (
    <Touchable pressedStyle={styles.pressed} {...props}>
      <GlassSurface
        style={[styles.surface, { minWidth: size, height: size, borderRadius: size / 2 }]}
      >
        {children}
      </GlassSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  // Glass does not render under a translucent parent, so a press scales instead of fading.
  pressed: { transform: [{ scale: 0.94 }] },
});
