import { StyleSheet } from 'react-native';
import { layout, radii, spacing, tints, type IconName, type Tint } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  tint: Tint;
  icon?: IconName;
}

export function Chip({ label, tint, icon }: ChipProps) {
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: tints[tint] }]}>
      {icon && <Icon name={icon} size={14} color={tint} />}
      <AppText variant="strongCaption" color={tint} style={layout.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
