import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SOUND_IDS } from '@/src/audio/sounds';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { OptionGroup } from '@/src/components/OptionGroup';
import { ValueSlider } from '@/src/components/ValueSlider';
import { formatPercent } from '@/src/i18n/format';
import { useActions, useRecords } from '@/src/state/hooks';
import { VOLUME_RANGE, type Prefs } from '@/src/storage/records';
import { useScreenSize } from '@/src/theme/useScreenSize';

const VOLUME_FIELDS = ['accentVolume', 'clickVolume'] as const;

export function SoundSection(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useScreenSize();
  const { editRecord, updateRecord, playSoundSample } = useActions();
  const prefs = useRecords((records) => records.prefs);

  function applyWithSample(changes: Partial<Prefs>): void {
    updateRecord('prefs', changes);
    playSoundSample();
  }

  return (
    <ListSection title={t('settings.sections.sound')}>
      <OptionGroup
        label={t('settings.sound')}
        options={SOUND_IDS}
        value={prefs.soundId}
        getOptionLabel={(soundId) => t(`settings.sounds.${soundId}`)}
        onSelect={(soundId) => applyWithSample({ soundId })}
      />
      {VOLUME_FIELDS.map((field) => (
        <ListRow key={field} label={t(`settings.volumes.${field}`)}>
          <ValueSlider
            label={t(`settings.volumeLabels.${field}`)}
            value={prefs[field]}
            valueText={formatPercent(prefs[field])}
            range={VOLUME_RANGE}
            step={1}
            onChange={(volume) => editRecord('prefs', { [field]: volume })}
            onCommit={(volume) => applyWithSample({ [field]: volume })}
            style={{ width: isCompact ? 204 : 240 }}
          />
        </ListRow>
      ))}
    </ListSection>
  );
}
