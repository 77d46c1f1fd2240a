import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import { Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';

interface SelectionStepperProps extends PropsWithChildren {
  /** Names the buttons, as in "Earlier day". */
  itemName: string;
  index: number;
  count: number;
  onSelect: (index: number) => void;
}

/** Full-size, screen-reader-accessible buttons for a chart whose own marks are small. */
export function SelectionStepper({
  itemName,
  index,
  count,
  onSelect,
  children,
}: SelectionStepperProps) {
  return (
    <Row gap="none">
      <View style={layout.fill}>{children}</View>
      <IconButton
        name="chevronLeft"
        label={`Earlier ${itemName}`}
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <IconButton
        name="chevronRight"
        label={`Later ${itemName}`}
        disabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </Row>
  );
}
