import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../theme';
import type { Action } from '../atoms/Button';
import { Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';
import { TextButton } from '../atoms/TextButton';
import { Well } from '../atoms/Well';
import { TitledRow } from './TitledRow';

interface ChartSelectionProps {
  /** Names the buttons, as in "Earlier day". */
  itemName: string;
  index: number;
  count: number;
  title: string;
  caption: string;
  /** False while the selection is the chart's default, which is not announced. */
  isChosenByUser: boolean;
  legend: ReactNode;
  action?: Action;
  onSelect: (index: number) => void;
}

/** Describes a chart's selected item, with full-size buttons to step through its small marks. */
export function ChartSelection(props: ChartSelectionProps) {
  const { itemName, index, count, title, caption, isChosenByUser, legend, action, onSelect } =
    props;
  useAnnouncement(isChosenByUser ? `${title}. ${caption}` : null);
  return (
    <>
      <Row gap="none">
        <View style={layout.fill}>{legend}</View>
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
      <Well>
        <View style={layout.fill}>
          <TitledRow title={title} caption={caption} />
        </View>
        {action && <TextButton {...action} />}
      </Well>
    </>
  );
}
