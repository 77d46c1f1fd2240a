import { createContext, useContext, useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastMessage } from '../../domain/toast';
import { useIsModalOpen } from '../../hooks/useIsModalOpen';
import { colors, layout, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';

const TOAST_DURATION_MS = 3000;

const CurrentMessageContext = createContext<ToastMessage | null>(null);

export function ToastBanner() {
  const message = useContext(CurrentMessageContext);
  const { top } = useSafeAreaInsets();
  if (message === null) {
    return null;
  }
  return (
    <View style={[styles.container, { top: top + spacing.sm }]}>
      <Row
        accessible
        role="alert"
        style={[layout.column, styles.banner, message.isError && styles.errorBanner]}
      >
        <Icon name={message.isError ? 'triangleAlert' : 'info'} color="surface" />
        <AppText variant="label" color="surface" style={layout.fill}>
          {message.text}
        </AppText>
      </Row>
    </View>
  );
}

interface ToastHostProps extends PropsWithChildren {
  message: ToastMessage | null;
  onExpire: () => void;
}

export function ToastHost({ message, onExpire, children }: ToastHostProps) {
  // A native modal covers the whole app, so an open one renders the banner itself.
  const isModalOpen = useIsModalOpen();

  useEffect(() => {
    if (message === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(onExpire, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, onExpire]);

  return (
    <CurrentMessageContext value={message}>
      {children}
      {!isModalOpen && <ToastBanner />}
    </CurrentMessageContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  banner: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.dark },
  errorBanner: { backgroundColor: colors.red },
});
