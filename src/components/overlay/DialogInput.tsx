import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { getFontStyle, MIN_TARGET_SIZE, radius, spacing, textVariants } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

/** Android shows no keyboard until the dialog's window has focus. */
const FOCUS_DELAY_MS = 150;

type Props = TextInputProps & {
  label: string;
  /** Short text at the right of the field. */
  hint: string;
  errorMessage: string | null;
};

function ErrorMessage({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  );
}

/** A focused text field whose initial text is selected. */
export function DialogInput({ label, hint, errorMessage, ...inputProps }: Props): ReactElement {
  const colors = useColors();
  const borderColor = errorMessage ? colors.danger : colors.controlBackground;
  const inputRef = useRef<TextInput>(null);

  // Not `autoFocus`, with which iOS ignores `selectTextOnFocus`.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      <View style={[styles.field, { backgroundColor: colors.controlBackground, borderColor }]}>
        <TextInput
          aria-label={label}
          ref={inputRef}
          selectTextOnFocus
          autoCorrect={false}
          submitBehavior="submit"
          cursorColor={colors.primary}
          maxFontSizeMultiplier={textVariants.body.maxFontScale}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        <AppText variant="label" color="textSecondary" isTabular maxFontSizeMultiplier={1.4}>
          {hint}
        </AppText>
      </View>
      <View style={styles.error}>{errorMessage && <ErrorMessage message={errorMessage} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  // One line is reserved, so the buttons do not move while the user types.
  error: { minHeight: spacing.lg, marginBottom: -spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  input: {
    ...getFontStyle(textVariants.body.fontSize, 'regular'),
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
