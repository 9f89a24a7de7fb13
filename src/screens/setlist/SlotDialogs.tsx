import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/src/components/overlay/Dialog';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { formatRhythm } from '@/src/i18n/format';
import type { SetlistSlot, Song } from '@/src/setlist/setlist';
import { useActions, useRecords } from '@/src/state/hooks';

import { NameDialog } from './NameDialog';

/** Asks for a name, then stores Simple's settings in `slot`. */
export function SaveDialog({ slot }: { slot: SetlistSlot }): ReactElement {
  const { t } = useTranslation();
  const { saveSong } = useActions();
  const rhythm = useRecords(({ simple }) => simple);
  return (
    <NameDialog
      initialName={slot.name ?? t('setlist.name.default', { number: slot.index })}
      message={formatRhythm(rhythm)}
      onSubmit={(name) => saveSong(slot.index, name)}
    />
  );
}

type OverwriteProps = { song: Song; onConfirm: () => void };

export function OverwriteDialog({ song, onConfirm }: OverwriteProps): ReactElement {
  const { t } = useTranslation();
  const rhythm = useRecords(({ simple }) => simple);
  return (
    <Dialog
      title={t('setlist.overwrite.title', { name: song.name })}
      message={t('setlist.overwrite.message', { summary: formatRhythm(rhythm) })}
      confirmLabel={t('setlist.overwrite.action')}
      isDestructive
      onConfirm={onConfirm}
    />
  );
}

export function ClearDialog({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const { closeDialog } = useOverlay();
  const { clearSlot } = useActions();

  function clearSong(): void {
    clearSlot(song.index);
    closeDialog();
  }

  return (
    <Dialog
      title={t('setlist.clear.title', { name: song.name })}
      message={t('setlist.clear.message', { number: song.index })}
      confirmLabel={t('setlist.menu.clear')}
      isDestructive
      onConfirm={clearSong}
    />
  );
}
