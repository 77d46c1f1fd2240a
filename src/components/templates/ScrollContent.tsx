import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { layout, spacing } from '../../theme';

interface ScrollContentProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  ref?: Ref<ScrollView>;
}

export function ScrollContent({ children, ref, onLayout }: ScrollContentProps) {
  return (
    <ScrollView
      ref={ref}
      onLayout={onLayout}
      // Focusable, so that a hardware keyboard can scroll content that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.pageContent, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
