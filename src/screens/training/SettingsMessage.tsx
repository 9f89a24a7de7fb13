import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { useActions, useRecords } from '@/src/state/hooks';
import { spacing } from '@/src/theme/tokens';
import {
  isPlayable,
  isRamp,
  swapRampTempos,
  type TrainingSettings,
} from '@/src/training/trainingSettings';

type Props = {
  text: string;
  isError: boolean;
  /** A change of settings that resolves the message. */
  fix: { label: string; changes: Partial<TrainingSettings> } | null;
};

function Message({ text, isError, fix }: Props): ReactElement {
  const { updateRecord } = useActions();
  const color = isError ? 'danger' : 'textSecondary';
  useAnnouncement(text);
  return (
    <View style={styles.row}>
      <Icon name={isError ? 'warning' : 'info'} size={20} color={color} />
      <AppText variant="label" color={color} isScaleLimited style={styles.text}>
        {text}
      </AppText>
      {fix && (
        <Touchable
          label={fix.label}
          onPress={() => updateRecord('training', fix.changes)}
          style={styles.action}
        >
          <AppText size={14} weight="semibold" color="primary" isCentered isScaleLimited>
            {fix.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** Explains settings that cannot be played, or that defeat the exercise, and offers the fix. */
export function SettingsMessage(): ReactElement | null {
  const { t } = useTranslation();
  const settings = useRecords(({ training }) => training);
  const { exercise } = settings;

  if (isRamp(exercise) && !isPlayable(settings)) {
    const changes = swapRampTempos(settings);
    const fix = isPlayable(changes) ? { label: t('training.invalid.swap'), changes } : null;
    return <Message text={t(`training.invalid.${exercise}`)} isError fix={fix} />;
  }
  if (exercise === 'pulse' && settings.subdivisionId === 'quarter') {
    return (
      <Message
        text={t('training.pulse.wholeBeat')}
        isError={false}
        fix={{ label: t('training.pulse.useEighths'), changes: { subdivisionId: 'eighth' } }}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
  action: { maxWidth: 80 },
});
