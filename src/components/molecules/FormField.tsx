import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Flex';

export interface FormFieldProps {
  label: string;
  errorMessage?: string | null;
}

/** A label above an outlined box that holds `children`, with any error beneath it. */
export function FormField({
  label,
  errorMessage = null,
  children,
}: PropsWithChildren<FormFieldProps>) {
  return (
    <Column gap="xs">
      <AppText variant="button">{label}</AppText>
      <View style={[styles.box, errorMessage !== null && styles.invalidBox]}>{children}</View>
      {errorMessage !== null && (
        <AppText variant="strongCaption" color="red" role="alert">
          {errorMessage}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.red },
});
