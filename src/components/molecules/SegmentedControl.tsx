import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';
import type { SelectorProps } from './selectorProps';

export function SegmentedControl<Value extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
}: SelectorProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.thumb]}
        >
          <AppText
            variant="strongCaption"
            color={option === value ? 'heading' : 'caption'}
            align="center"
          >
            {optionLabels[option]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.quiet },
  segment: { flex: 1, borderRadius: radii.button, borderWidth: 4, borderColor: colors.quiet },
  thumb: { backgroundColor: colors.surface },
});
