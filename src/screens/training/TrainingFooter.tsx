import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Glyph } from '@/src/components/Glyph';
import { Icon } from '@/src/components/Icon';
import { usePlayer, useRecords } from '@/src/state/hooks';
import { GUTTER, spacing } from '@/src/theme/tokens';
import { useScreenSize } from '@/src/theme/useScreenSize';
import { isPlayable } from '@/src/training/trainingSettings';

import { SettingsMessage } from './SettingsMessage';
import { usePlaybackToggle } from '../common/usePlaybackToggle';

const BUTTON_ICONS = {
  start: <Glyph name="play" size={20} color="onFill" />,
  stop: <Glyph name="stop" size={20} color="onFill" />,
  restart: <Icon name="restart" size={22} color="onFill" />,
};

type Props = { onStart: () => void };

/** The start and stop button, with any message about the settings. It never scrolls away. */
export function TrainingFooter({ onStart }: Props): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useScreenSize();
  const { isPlaying, togglePlayback } = usePlaybackToggle('training');
  const canStart = useRecords(({ training }) => isPlayable(training));
  const idleAction = usePlayer(({ status }) => (status === 'finished' ? 'restart' : 'start'));
  const action = isPlaying ? 'stop' : idleAction;

  function handlePress(): void {
    togglePlayback();
    if (!isPlaying) onStart();
  }

  return (
    <View style={styles.footer}>
      <SettingsMessage />
      <Button
        label={t(`player.${action}`)}
        icon={BUTTON_ICONS[action]}
        tone={isPlaying ? 'danger' : 'primary'}
        isLarge={!isCompact}
        disabled={!isPlaying && !canStart}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingHorizontal: GUTTER },
});
