import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useScrollAboveKeyboard } from '../../hooks/useScrollControls';
import { useFontSize, useTextScale } from '../../hooks/useTextScale';
import { fontFamilies, radii, sizes, spacing, useColors } from '../../theme';
import { ErrorMessage } from './ErrorMessage';
import { ScaledText } from './ScaledText';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose screen title already says what it is. */
  isLabelHidden?: boolean;
  errorMessage: string | null;
  errorDetail?: string | null;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  errorDetail,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const fontSize = useFontSize('input');
  const handleLayout = useScrollAboveKeyboard();
  const { isStacked } = useTextScale();
  // Otherwise the screen's title is the only label, and it fits above the keyboard with the field.
  const scrollsToTop = !isLabelHidden || isStacked;
  const colorStyle = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: errorMessage === null ? colors.controlBorder : colors.danger,
  };
  return (
    <View onLayout={scrollsToTop ? handleLayout : undefined} style={styles.field}>
      {!isLabelHidden && <ScaledText variant="label">{label}</ScaledText>}
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        style={[styles.input, colorStyle, { fontSize }]}
        {...inputProps}
      />
      {errorMessage !== null && <ErrorMessage message={errorMessage} detail={errorDetail} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.primaryButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.control,
    fontFamily: fontFamilies.regular,
  },
});
