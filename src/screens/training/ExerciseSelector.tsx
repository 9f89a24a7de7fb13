import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { playSelectionHaptic } from '@/src/components/haptics';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { useActions, useRecords } from '@/src/state/hooks';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';
import { useScreenSize } from '@/src/theme/useScreenSize';
import { EXERCISE_IDS, type ExerciseId } from '@/src/training/trainingSettings';

export function ExerciseSelector(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { isCompact } = useScreenSize();
  const { selectExercise } = useActions();
  const selectedExercise = useRecords(({ training }) => training.exercise);

  function handlePress(exercise: ExerciseId): void {
    playSelectionHaptic();
    selectExercise(exercise);
  }

  return (
    <View role="radiogroup" aria-label={t('training.exercise')} style={styles.strip}>
      {EXERCISE_IDS.map((exercise) => {
        const isSelected = exercise === selectedExercise;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={exercise}
            role="radio"
            label={t(`training.exercises.${exercise}`)}
            aria-checked={isSelected}
            onPress={() => handlePress(exercise)}
            style={[styles.option, isSelected && { backgroundColor: colors.primaryTint }]}
          >
            <Icon name={exercise} color={color} />
            <AppText variant="caption" size={isCompact ? 10.5 : undefined} color={color}>
              {t(`training.exercises.${exercise}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.option,
  },
});
