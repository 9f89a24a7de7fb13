import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/src/components/AppText';
import { GlassSurface } from '@/src/components/GlassSurface';
import { Glyph } from '@/src/components/Glyph';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { EASING_CONTROL_POINTS, LAYOUT_DURATION_MS, radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';
import { useScreenSize } from '@/src/theme/useScreenSize';

import { useTabBarLayout } from '../common/useTabBarLayout';

const BAR_PADDING = 4;

export const TABS = [
  { id: 'simple', routeName: 'index' },
  { id: 'training', routeName: 'training' },
  { id: 'setlist', routeName: 'setlist' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const { sidebarWidth } = useScreenSize();
  const { width, height, bottom } = useTabBarLayout();
  const tabWidth = (width - 2 * BAR_PADDING) / TABS.length;

  return (
    <View style={[styles.container, { left: sidebarWidth, bottom }]}>
      <GlassSurface
        accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
        style={[styles.bar, { width, height, borderRadius: height / 2 }]}
      >
        <Animated.View
          style={[
            styles.selection,
            {
              width: tabWidth,
              backgroundColor: colors.primaryTint,
              transform: [{ translateX: state.index * tabWidth }],
              transitionProperty: 'transform',
              transitionDuration: isMotionReduced ? 0 : LAYOUT_DURATION_MS,
              transitionTimingFunction: cubicBezier(...EASING_CONTROL_POINTS),
            },
          ]}
        />
        {TABS.map(({ id, routeName }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={id}
              role="tab"
              label={t(`tabs.${id}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              {id === 'simple' ? (
                <Glyph name="metronome" color={color} />
              ) : (
                <Icon name={id} color={color} />
              )}
              <AppText size={12} weight="semibold" color={color} maxFontSizeMultiplier={1}>
                {t(`tabs.${id}`)}
              </AppText>
            </Touchable>
          );
        })}
      </GlassSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', padding: BAR_PADDING },
  selection: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: radius.round,
  },
  tab: { flex: 1, gap: 1 },
});
