import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Flex';

export interface LabelledFieldProps {
  label: string;
  errorMessage?: string | null;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** A label above an outlined box that holds `children`, with any error beneath it. */
export function LabelledField({
  label,
  errorMessage = null,
  onLayout,
  children,
}: PropsWithChildren<LabelledFieldProps>) {
  useAnnouncement(errorMessage);
  return (
    <Column gap="xs" onLayout={onLayout}>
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
