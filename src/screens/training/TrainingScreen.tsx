import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';

import { FadingScrollView } from '@/src/components/FadingScrollView';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { GUTTER, spacing } from '@/src/theme/tokens';
import { useScreenSize } from '@/src/theme/useScreenSize';

import { ExerciseFields } from './ExerciseFields';
import { ExerciseSelector } from './ExerciseSelector';
import { LivePanel } from './LivePanel';
import { TrainingFooter } from './TrainingFooter';
import { SettingsButton } from '../common/SettingsButton';
import { TabScreen } from '../common/TabScreen';

export function TrainingScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useScreenSize();
  const scrollRef = useRef<Animated.ScrollView>(null);

  const sidebar = (
    <>
      <ScreenHeader title={t('tabs.training')} />
      <FadingScrollView>
        <ExerciseSelector />
        <ExerciseFields />
      </FadingScrollView>
    </>
  );

  return (
    <TabScreen
      ownMode="training"
      sidebar={sidebar}
      footer={<TrainingFooter onStart={() => scrollRef.current?.scrollTo({ y: 0 })} />}
    >
      <ScreenHeader title={isWide ? undefined : t('tabs.training')}>
        <SettingsButton />
      </ScreenHeader>
      {isWide ? (
        <View style={styles.widePanel}>
          <LivePanel />
        </View>
      ) : (
        <FadingScrollView ref={scrollRef} gap={spacing.sm} fadeHeight={spacing.sm}>
          <ExerciseSelector />
          <LivePanel />
          <ExerciseFields />
        </FadingScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  widePanel: { flex: 1, paddingHorizontal: GUTTER, paddingBottom: spacing.md },
});
