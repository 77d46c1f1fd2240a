import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsModalOpen } from '../../hooks/useIsModalOpen';
import { useWrappingStyle } from '../../hooks/useWrappingStyle';
import { colors, layout, spacing } from '../../theme';
import { Button } from '../atoms/Button';
import { Row } from '../atoms/Flex';
import { TapGuard } from '../atoms/TapGuard';

interface FooterBarProps extends PropsWithChildren {
  /** Drops the white background, for a screen that also displays the tab bar. */
  isAboveTabBar?: boolean;
}

/** Buttons pinned beneath the screen's scrolling content. */
export function FooterBar({ isAboveTabBar = false, children }: FooterBarProps) {
  const isFocused = useIsFocused();
  const isModalOpen = useIsModalOpen();
  return (
    <View style={!isAboveTabBar && styles.bar}>
      <Row wraps style={[layout.column, styles.buttons, isAboveTabBar && styles.compactButtons]}>
        <TapGuard isCovered={!isFocused || isModalOpen}>{children}</TapGuard>
      </Row>
    </View>
  );
}

interface FooterButtonProps extends Omit<ComponentProps<typeof Button>, 'style'> {
  /** For a one-word button beside two others. */
  isNarrow?: boolean;
}

/** Shares the footer's width with its siblings, and wraps to a new line if text is enlarged. */
export function FooterButton({ isNarrow = false, ...buttonProps }: FooterButtonProps) {
  const style = useWrappingStyle(isNarrow ? 78 : 112);
  return <Button {...buttonProps} style={style} />;
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.outline },
  buttons: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compactButtons: { paddingTop: spacing.sm, paddingBottom: spacing.none },
});
