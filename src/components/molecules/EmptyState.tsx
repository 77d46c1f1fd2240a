import { StyleSheet } from 'react-native';
import { spacing, type Appearance } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button, type Action } from '../atoms/Button';
import { Column } from '../atoms/Flex';
import { IconTile } from '../atoms/IconTile';

interface EmptyStateProps extends Appearance {
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, tint, title, message, action }: EmptyStateProps) {
  return (
    <Column style={styles.container}>
      <IconTile icon={icon} tint={tint} />
      <AppText variant="section" align="center">
        {title}
      </AppText>
      <AppText color="caption" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  message: { maxWidth: 360 },
  button: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
