import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/src/components/AppText';
import { FadingScrollView } from '@/src/components/FadingScrollView';
import { MAX_CONTENT_WIDTH, spacing } from '@/src/theme/tokens';

import { DisplaySection } from './DisplaySection';
import { PlaybackSection } from './PlaybackSection';
import { ResetSection } from './ResetSection';
import { SoundSection } from './SoundSection';
import { MiniPlayer } from '../common/MiniPlayer';
import { StackHeader } from '../common/StackHeader';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StackHeader title={t('settings.title')} backIcon="back" backLabel={t('common.back')} />
      <FadingScrollView gap={spacing.xl}>
        <SoundSection />
        <PlaybackSection />
        <DisplaySection />
        <ResetSection />
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <AppText variant="label" color="textSecondary" isCentered>
            {t('common.appName')} {Constants.expoConfig?.version}
          </AppText>
          <AppText variant="label" color="textSecondary" isCentered>
            {t('settings.privacy')}
          </AppText>
        </View>
      </FadingScrollView>
      <MiniPlayer marginBottom={Math.max(insets.bottom, spacing.sm)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  footer: { gap: 2 },
});
