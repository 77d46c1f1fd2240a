import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRegisterModal } from '../../hooks/useIsModalOpen';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, spacing } from '../../theme';
import { TapGuard, useIsTapGuarded } from '../atoms/TapGuard';
import { ToastBanner } from './Toast';

export interface OverlayProps extends PropsWithChildren {
  title: string;
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose: () => void;
}

function Backdrop({ onPress }: { onPress: () => void }) {
  const isGuarded = useIsTapGuarded();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      disabled={isGuarded}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The app's only `Modal`. Mount one at a time: iOS cannot present two siblings at once. */
export function Overlay({ title, onClose, children }: OverlayProps) {
  useRegisterModal();
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + spacing.xxl,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <TapGuard>
          <Backdrop onPress={onClose} />
          {/* A collapsed view would lose its handler for VoiceOver's escape gesture. */}
          <View
            collapsable={false}
            style={[styles.content, margins]}
            onAccessibilityEscape={onClose}
          >
            {children}
          </View>
        </TapGuard>
      </KeyboardAvoidingView>
      <ToastBanner />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
});
