import { layout } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';
import { TitledRow, type TitledRowProps } from './TitledRow';

const INDICATOR_ICONS = {
  radio: { checked: 'circleCheck', unchecked: 'circle' },
  checkbox: { checked: 'squareCheck', unchecked: 'square' },
} as const;

interface ChoiceRowProps extends TitledRowProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, onPress, ...rowProps }: ChoiceRowProps) {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={layout.listRow}>
      <TitledRow {...rowProps}>
        <Icon
          name={INDICATOR_ICONS[role][isChecked ? 'checked' : 'unchecked']}
          color={isChecked ? 'link' : 'inputOutline'}
          size={22}
        />
      </TitledRow>
    </Touchable>
  );
}
