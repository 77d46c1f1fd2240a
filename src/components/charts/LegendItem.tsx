import { StyleSheet, View } from 'react-native';
import { colors, layout, textVariants, type ColorName } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';

export function Swatch({ color }: { color: ColorName }) {
  return <View style={[styles.swatch, { backgroundColor: colors[color] }]} />;
}

interface LegendItemProps {
  color: ColorName;
  label: string;
  value?: string;
}

export function LegendItem({ color, label, value }: LegendItemProps) {
  return (
    <Row>
      <Swatch color={color} />
      <AppText
        variant="caption"
        style={[layout.shrink, value !== undefined && styles.textWithValue]}
      >
        {value !== undefined && <AppText variant="rowTitle">{value} </AppText>}
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  textWithValue: { lineHeight: textVariants.rowTitle.lineHeight },
});
