import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout, spacing } from '../../theme';

export function ScrollContent({ children, ref }: PropsWithChildren<{ ref?: Ref<ScrollView> }>) {
  return (
    <ScrollView
      ref={ref}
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
