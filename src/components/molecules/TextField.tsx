import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radii, sizes, spacing, textVariants } from '../../theme';
import { FormField, type FormFieldProps } from './FormField';

interface TextFieldProps extends FormFieldProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  ref?: Ref<TextInput>;
}

/** Has no `maxLength`, which would silently truncate pasted text. */
export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps) {
  return (
    <FormField label={label} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.caption}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
    </FormField>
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
