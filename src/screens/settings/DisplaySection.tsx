import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/src/components/LinkRow';
import { ListSection } from '@/src/components/ListSection';
import { OptionGroup } from '@/src/components/OptionGroup';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { SwitchRow } from '@/src/components/SwitchRow';
import { formatMilliseconds } from '@/src/i18n/format';
import { useActions, usePlayer, useRecords } from '@/src/state/hooks';
import { THEME_IDS } from '@/src/storage/records';

import { LatencySheet } from './LatencySheet';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { updateRecord, startPlayback } = useActions();
  const prefs = useRecords((records) => records.prefs);
  const isPlaying = usePlayer(({ status }) => status === 'playing');

  function openLatencySheet(): void {
    if (!isPlaying) startPlayback('calibration');
    showSheet(<LatencySheet />);
  }

  return (
    <ListSection title={t('settings.sections.display')}>
      <SwitchRow
        label={t('settings.flash')}
        value={prefs.flash}
        onChange={(flash) => updateRecord('prefs', { flash })}
      />
      <SwitchRow
        label={t('settings.keepAwake')}
        value={prefs.keepAwake}
        onChange={(keepAwake) => updateRecord('prefs', { keepAwake })}
      />
      <LinkRow
        label={t('settings.latency.title')}
        value={formatMilliseconds(prefs.latencyMs)}
        onPress={openLatencySheet}
      />
      <OptionGroup
        label={t('settings.theme')}
        options={THEME_IDS}
        value={prefs.theme}
        getOptionLabel={(themeId) => t(`settings.themes.${themeId}`)}
        onSelect={(theme) => updateRecord('prefs', { theme })}
      />
    </ListSection>
  );
}
