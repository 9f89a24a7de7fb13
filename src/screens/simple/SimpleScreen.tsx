import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HeaderPill } from '@/src/components/HeaderPill';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { useActions } from '@/src/state/hooks';
import { GUTTER, spacing } from '@/src/theme/tokens';
import { useScreenSize } from '@/src/theme/useScreenSize';

import { Metronome } from './Metronome';
import { RhythmSelectors } from './RhythmSelectors';
import { SlotNavigator } from './SlotNavigator';
import { TempoButtons } from './TempoButtons';
import { SettingsButton } from '../common/SettingsButton';
import { TabScreen } from '../common/TabScreen';
import { SetlistSidebar } from '../setlist/SetlistSidebar';

export function SimpleScreen(): ReactElement {
  const { t } = useTranslation();
  const { setSetlistMode } = useActions();
  const { isCompact } = useScreenSize();

  function openSaveMode(): void {
    setSetlistMode('save');
    router.navigate('/setlist');
  }

  return (
    <TabScreen ownMode="simple" sidebar={<SetlistSidebar />}>
      {/* The content fits at normal text size, so it scrolls only with enlarged text. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <ScreenHeader title={t('tabs.simple')}>
          <HeaderPill label={t('setlist.memorize')} onPress={openSaveMode} />
          <SettingsButton />
        </ScreenHeader>
        <View style={[styles.body, { gap: isCompact ? spacing.sm : spacing.md }]}>
          <SlotNavigator />
          <Metronome />
          <TempoButtons />
          <RhythmSelectors />
        </View>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, paddingHorizontal: GUTTER },
});
