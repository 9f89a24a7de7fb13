import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/components/AppText';
import { OptionGrid } from '@/src/components/OptionGrid';
import { OptionTile } from '@/src/components/OptionTile';
import { NumberDialog } from '@/src/components/overlay/NumberDialog';
import { Sheet } from '@/src/components/overlay/Sheet';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { formatTimerMinutes } from '@/src/i18n/format';
import { useActions, useRecords } from '@/src/state/hooks';
import { TIMER_MINUTES_RANGE } from '@/src/storage/records';

const PRESET_MINUTES = [0, 1, 2, 3, 5, 10, 15, 20, 30, 45, 60];
const CUSTOM_MINUTES_RANGE = { ...TIMER_MINUTES_RANGE, min: 1 };

type TileProps = { label: string; isSelected: boolean; onSelect: () => void };

function DurationTile(props: TileProps): ReactElement {
  return (
    <OptionTile {...props} style={{ minHeight: 52 }}>
      {(color) => (
        <AppText weight="medium" color={color} isScaleLimited>
          {props.label}
        </AppText>
      )}
    </OptionTile>
  );
}

export function TimerSheet(): ReactElement {
  const { t } = useTranslation();
  const { closeSheet, showDialog } = useOverlay();
  const { updateRecord } = useActions();
  const timerMinutes = useRecords(({ prefs }) => prefs.timerMinutes);
  const isCustom = !PRESET_MINUTES.includes(timerMinutes);

  function applyMinutes(minutes: number): void {
    updateRecord('prefs', { timerMinutes: minutes });
    closeSheet();
  }

  function showDurationDialog(): void {
    showDialog(
      <NumberDialog
        title={t('settings.timer.duration')}
        value={Math.max(timerMinutes, CUSTOM_MINUTES_RANGE.min)}
        range={CUSTOM_MINUTES_RANGE}
        onSubmit={applyMinutes}
      />,
    );
  }

  return (
    <Sheet title={t('settings.timer.title')} subtitle={t('settings.timer.message')}>
      <OptionGrid label={t('settings.timer.title')} columnCount={3}>
        {PRESET_MINUTES.map((minutes) => (
          <DurationTile
            key={minutes}
            label={formatTimerMinutes(minutes)}
            isSelected={minutes === timerMinutes}
            onSelect={() => applyMinutes(minutes)}
          />
        ))}
        <DurationTile
          label={isCustom ? formatTimerMinutes(timerMinutes) : t('settings.timer.custom')}
          isSelected={isCustom}
          onSelect={showDurationDialog}
        />
      </OptionGrid>
    </Sheet>
  );
}
