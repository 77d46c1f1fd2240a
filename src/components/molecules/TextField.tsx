import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, MAX_TEXT_SCALE, radii, sizes, spacing, textVariants } from '../../theme';
import { LabelledField, type LabelledFieldProps } from './LabelledField';

interface TextFieldProps
  extends LabelledFieldProps, Omit<TextInputProps, 'style' | 'maxLength' | 'onLayout'> {
  ref?: Ref<TextInput>;
}

/** Has no `maxLength`, which would silently truncate pasted text. */
export function TextField({ label, errorMessage, onLayout, ...inputProps }: TextFieldProps) {
  return (
    <LabelledField label={label} errorMessage={errorMessage} onLayout={onLayout}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.caption}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
    </LabelledField>
  );
}

// `lineHeight` is left out because it misaligns the text of a single-line input on iOS.
const { fontFamily, fontSize, color } = textVariants.cardText;

const styles = StyleSheet.create({
  input: {
    fontFamily,
    fontSize,
    color,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  multilineInput: { minHeight: 108, maxHeight: 200, textAlignVertical: 'top' },
});
