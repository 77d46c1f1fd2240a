import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { Touchable } from '../atoms/Touchable';
import type { SelectorProps } from './selectorProps';

export function PillGroup<Value extends string>(props: SelectorProps<Value>) {
  return (
    <Row wraps gap="xs" role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(option => {
        const isSelected = option === props.value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(option)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="strongCaption"
                color={isSelected ? 'surface' : 'heading'}
                align="center"
              >
                {props.optionLabels[option]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Each pill's touch target is taller than the pill, which already separates the lines.
  group: { rowGap: spacing.none },
  pill: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.heading, backgroundColor: colors.heading },
});
