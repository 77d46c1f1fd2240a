import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action, ComponentProps<typeof Icon> {
  disabled?: boolean;
}

export function IconButton({ label, onPress, disabled, ...iconProps }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <Icon size={22} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
