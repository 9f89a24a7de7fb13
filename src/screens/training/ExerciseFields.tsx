import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { LinkRow } from '@/src/components/LinkRow';
import { ListSection } from '@/src/components/ListSection';
import { OptionGroup } from '@/src/components/OptionGroup';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { StepperRow } from '@/src/components/StepperRow';
import { formatPercent, joinWithDots } from '@/src/i18n/format';
import { useActions, useRecords } from '@/src/state/hooks';
import { spacing } from '@/src/theme/tokens';
import {
  isPlayable,
  SHIFT_DIRECTIONS,
  TRAINING_RANGES,
  type ExerciseId,
  type NumericField,
} from '@/src/training/trainingSettings';

import { TrainingRhythmSheet } from './TrainingRhythmSheet';

const RAMP_FIELDS: NumericField[] = ['rampStartBpm', 'rampEndBpm', 'stepBpm', 'barsPerStep'];
const PERCENT_FIELDS: NumericField[] = ['ghostStartPct', 'ghostEndPct'];
const EXERCISE_FIELDS: Record<ExerciseId, NumericField[]> = {
  decel: RAMP_FIELDS,
  accel: RAMP_FIELDS,
  ghost: ['ghostBpm', ...PERCENT_FIELDS, 'ghostRampBars'],
  pulse: ['pulseBpm', 'steadyBars', 'shiftedBars'],
};

export function ExerciseFields(): ReactElement {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { stepTrainingField, saveRecord, updateRecord } = useActions();
  const settings = useRecords(({ training }) => training);
  const { exercise, signatureId, subdivisionId } = settings;

  return (
    <View>
      <ListSection>
        <LinkRow
          label={t('signature.label')}
          value={joinWithDots(signatureId, t(`subdivision.names.${subdivisionId}`))}
          onPress={() => showSheet(<TrainingRhythmSheet />)}
        />
        {EXERCISE_FIELDS[exercise].map((field) => (
          <StepperRow
            key={field}
            label={t(`training.fields.${field}`)}
            value={settings[field]}
            valueText={PERCENT_FIELDS.includes(field) ? formatPercent(settings[field]) : undefined}
            range={TRAINING_RANGES[field]}
            isInvalid={field === 'rampEndBpm' && !isPlayable(settings)}
            onStep={(delta) => stepTrainingField(field, delta)}
            onStepEnd={() => void saveRecord('training')}
            onType={(value) => updateRecord('training', { [field]: value })}
          />
        ))}
        {exercise === 'pulse' && (
          <OptionGroup
            label={t('training.fields.shiftDirection')}
            options={SHIFT_DIRECTIONS}
            value={settings.shiftDirection}
            getOptionLabel={(direction) => t(`training.pulse.directions.${direction}`)}
            onSelect={(shiftDirection) => updateRecord('training', { shiftDirection })}
          />
        )}
      </ListSection>
      <AppText variant="label" color="textSecondary" style={styles.instructions}>
        {t(`training.instructions.${exercise}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
