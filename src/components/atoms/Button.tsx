import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, layout, radii, spacing, tints, type ColorName, type IconName } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'secondaryOnPage' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { backgroundColor: string; color: ColorName }> = {
  primary: { backgroundColor: colors.lime, color: 'dark' },
  secondary: { backgroundColor: colors.quiet, color: 'heading' },
  // The quiet fill is indistinguishable from the page's background.
  secondaryOnPage: { backgroundColor: colors.outline, color: 'heading' },
  danger: { backgroundColor: tints.red, color: 'red' },
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, variant = 'primary', icon, style, ...props }: ButtonProps) {
  const { backgroundColor, color } = VARIANT_COLORS[variant];
  return (
    <Touchable {...props} style={[styles.button, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="button" color={color} align="center" style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
});
