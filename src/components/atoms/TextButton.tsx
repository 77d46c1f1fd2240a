import { AppText } from './AppText';
import type { Action } from './Button';
import { Touchable } from './Touchable';

export function TextButton({ label, onPress }: Action) {
  return (
    <Touchable onPress={onPress}>
      <AppText variant="strongCaption" color="link" align="right">
        {label}
      </AppText>
    </Touchable>
  );
}
