import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { layout, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button, type Action } from '../atoms/Button';
import { Column, Row } from '../atoms/Flex';
import { Surface } from '../atoms/Surface';
import { Overlay, type OverlayProps } from './Overlay';

interface DialogProps extends OverlayProps {
  /** The destructive action to confirm. Without it, the dialog only explains. */
  confirmAction?: Action;
}

export function Dialog({ title, onClose, confirmAction, children }: DialogProps) {
  const paddingBottom = useBottomInset() + spacing.xxl;
  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.container, { paddingBottom }]}>
        <Surface padding="xl" gap="lg" style={styles.dialog}>
          <AppText variant="header" role="heading">
            {title}
          </AppText>
          <ScrollView tabIndex={0}>
            <Column gap="md">{children}</Column>
          </ScrollView>
          {confirmAction ? (
            <Row>
              <Button label="Cancel" variant="secondary" onPress={onClose} style={layout.fill} />
              <Button {...confirmAction} variant="danger" style={layout.fill} />
            </Row>
          ) : (
            <Button label="Close" onPress={onClose} />
          )}
        </Surface>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 400 },
});
