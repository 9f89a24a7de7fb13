import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Glyph } from '@/src/components/Glyph';
import { Icon } from '@/src/components/Icon';
import { formatRhythm } from '@/src/i18n/format';
import { useActions, useRecords } from '@/src/state/hooks';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type CardProps = {
  icon: ReactElement;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
};

function ActionCard({ icon, title, message, actionLabel, onAction }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={[styles.icon, { backgroundColor: colors.primaryTint }]}>{icon}</View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {message}
      </AppText>
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
    </View>
  );
}

export function EmptySetlistCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionCard
      icon={<Icon name="setlist" size={28} />}
      title={t('setlist.empty.title')}
      message={t('setlist.empty.message')}
      actionLabel={t('setlist.empty.action')}
      onAction={() => router.navigate('/')}
    />
  );
}

export function CurrentSettingsCard(): ReactElement {
  const { t } = useTranslation();
  const { setSetlistMode } = useActions();
  const rhythm = useRecords(({ simple }) => simple);
  return (
    <ActionCard
      icon={<Glyph name="metronome" size={28} />}
      title={t('setlist.currentSettings')}
      message={formatRhythm(rhythm)}
      actionLabel={t('setlist.memorize')}
      onAction={() => setSetlistMode('save')}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  icon: { marginBottom: spacing.xs, padding: 14, borderRadius: radius.round },
  action: { marginTop: spacing.sm, paddingHorizontal: 32 },
});
