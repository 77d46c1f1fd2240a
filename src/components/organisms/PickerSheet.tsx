import { View } from 'react-native';
import { ChoiceRow } from '../molecules/ChoiceRow';
import { BottomSheet } from './BottomSheet';

interface PickerSheetProps<Id> {
  title: string;
  options: { id: Id; title: string }[];
  selectedId: Id | null;
  onSelect: (id: Id) => void;
  onClose: () => void;
}

export function PickerSheet<Id extends string | number>(props: PickerSheetProps<Id>) {
  const { title, options, selectedId, onSelect, onClose } = props;

  function selectOption(id: Id): void {
    onSelect(id);
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(option => (
          <ChoiceRow
            key={option.id}
            role="radio"
            title={option.title}
            isChecked={option.id === selectedId}
            onPress={() => selectOption(option.id)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
