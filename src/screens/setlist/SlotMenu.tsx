import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { playSuccessHaptic } from '@/src/components/haptics';
import { Icon, type IconName } from '@/src/components/Icon';
import { ListSection } from '@/src/components/ListSection';
import { Sheet } from '@/src/components/overlay/Sheet';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { Touchable } from '@/src/components/Touchable';
import { formatRhythm, formatSongTitle } from '@/src/i18n/format';
import type { Song } from '@/src/setlist/setlist';
import { useActions } from '@/src/state/hooks';
import type { ColorToken } from '@/src/theme/colors';
import { spacing } from '@/src/theme/tokens';

import { NameDialog } from './NameDialog';
import { ClearDialog, OverwriteDialog } from './SlotDialogs';

const ICON_SIZE = 22;

type ItemProps = { icon: IconName; label: string; color?: ColorToken; dialog: ReactElement };

function MenuItem({ icon, label, color = 'text', dialog }: ItemProps): ReactElement {
  const { showDialog } = useOverlay();
  return (
    <Touchable label={label} onPress={() => showDialog(dialog)} style={styles.item}>
      <Icon name={icon} size={ICON_SIZE} color={color} />
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function SlotMenu({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const { closeDialog } = useOverlay();
  const { renameSong, saveSong } = useActions();

  function overwriteSong(): void {
    saveSong(song.index, song.name);
    playSuccessHaptic();
    closeDialog();
  }

  return (
    <Sheet title={formatSongTitle(song)} subtitle={formatRhythm(song)}>
      <ListSection
        background="controlBackground"
        dividerInset={spacing.lg + ICON_SIZE + spacing.md}
      >
        <MenuItem
          icon="rename"
          label={t('setlist.menu.rename')}
          dialog={
            <NameDialog initialName={song.name} onSubmit={(name) => renameSong(song, name)} />
          }
        />
        <MenuItem
          icon="overwrite"
          label={t('setlist.menu.overwrite')}
          dialog={<OverwriteDialog song={song} onConfirm={overwriteSong} />}
        />
        <MenuItem
          icon="trash"
          label={t('setlist.menu.clear')}
          color="danger"
          dialog={<ClearDialog song={song} />}
        />
      </ListSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 54,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
