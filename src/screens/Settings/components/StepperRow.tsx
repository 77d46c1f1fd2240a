import { View } from 'react-native';
import { Row } from '../../../components/atoms/Flex';
import { IconButton } from '../../../components/atoms/IconButton';
import { TitledRow, type TitledRowProps } from '../../../components/molecules/TitledRow';
import type { NumberRange } from '../../../domain/settings';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { layout } from '../../../theme';
import { styles } from '../styles';

interface StepperRowProps extends TitledRowProps {
  value: number;
  range: NumberRange;
  onChange: (value: number) => void;
}

export function StepperRow({
  value,
  range: { min, max, step },
  onChange,
  ...rowProps
}: StepperRowProps) {
  const settingName = rowProps.title.toLowerCase();
  useAnnouncement(rowProps.caption ?? null);
  return (
    <View style={layout.listRow}>
      <TitledRow {...rowProps}>
        <Row gap="none" style={styles.stepper}>
          <IconButton
            name="minus"
            label={`Decrease ${settingName}`}
            disabled={value <= min}
            onPress={() => onChange(value - step)}
          />
          <IconButton
            name="plus"
            label={`Increase ${settingName}`}
            disabled={value >= max}
            onPress={() => onChange(value + step)}
          />
        </Row>
      </TitledRow>
    </View>
  );
}
