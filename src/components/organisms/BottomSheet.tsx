import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, layout, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Divider } from '../atoms/Divider';
import { Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';
import { Overlay, type OverlayProps } from './Overlay';

interface BottomSheetProps extends OverlayProps {
  /** Buttons pinned beneath the scrolling content. */
  footer?: ReactNode;
}

export function BottomSheet({ title, onClose, footer, children }: BottomSheetProps) {
  const paddingBottom = useBottomInset();
  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[layout.column, styles.sheet, { paddingBottom }]}>
        <Row style={styles.titleRow}>
          <AppText variant="header" role="heading" style={layout.fill}>
            {title}
          </AppText>
          <IconButton name="x" label="Close" onPress={onClose} />
        </Row>
        <Divider />
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        {footer !== undefined && <Row style={styles.footer}>{footer}</Row>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    marginTop: 'auto',
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  titleRow: { padding: spacing.sm, paddingLeft: spacing.lg },
  footer: { padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.quiet },
});
