import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { LinkRow } from '@/src/components/LinkRow';
import { ListSection } from '@/src/components/ListSection';
import { OptionGroup } from '@/src/components/OptionGroup';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { SwitchRow } from '@/src/components/SwitchRow';
import { formatTimerMinutes } from '@/src/i18n/format';
import { useActions, usePlayer, useRecords } from '@/src/state/hooks';
import { COUNT_IN_OPTIONS } from '@/src/storage/records';

import { TimerSheet } from './TimerSheet';

export function PlaybackSection(): ReactElement {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { updateRecord } = useActions();
  const prefs = useRecords((records) => records.prefs);
  const holdsFocus = usePlayer(({ mode }) => mode === 'simple' || mode === 'training');
  const mixEffect = t(Platform.OS === 'android' ? 'settings.mix.android' : 'settings.mix.ios');

  return (
    <ListSection title={t('settings.sections.playback')}>
      <OptionGroup
        label={t('player.countIn')}
        options={COUNT_IN_OPTIONS}
        value={prefs.countInBars}
        getOptionLabel={(value) =>
          value === 0 ? t('common.none') : t('settings.countInBars', { value })
        }
        onSelect={(countInBars) => updateRecord('prefs', { countInBars })}
      />
      <LinkRow
        label={t('settings.timer.title')}
        value={formatTimerMinutes(prefs.timerMinutes)}
        onPress={() => showSheet(<TimerSheet />)}
      />
      <SwitchRow
        label={t('settings.mix.title')}
        description={holdsFocus ? `${mixEffect} ${t('settings.mix.nextStart')}` : mixEffect}
        value={prefs.mixWithOthers}
        onChange={(mixWithOthers) => updateRecord('prefs', { mixWithOthers })}
      />
    </ListSection>
  );
}
