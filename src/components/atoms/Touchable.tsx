import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme';
import { useIsTapGuarded } from './TapGuard';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a 44-point target and pressed and disabled states. */
export function Touchable({ onPress, disabled = false, style, ...props }: TouchableProps) {
  const isGuarded = useIsTapGuarded();
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled || isGuarded}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.35 },
});
