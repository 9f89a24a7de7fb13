import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlassButton } from '@/src/components/GlassButton';
import { Icon } from '@/src/components/Icon';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <GlassButton label={t('settings.title')} onPress={() => router.navigate('/settings')}>
      <Icon name="settings" />
    </GlassButton>
  );
}
