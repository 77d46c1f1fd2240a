import { StyleSheet, View } from 'react-native';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';

interface FigureRowProps {
  figures: { label: string; value: string }[];
}

export function FigureRow({ figures }: FigureRowProps) {
  return (
    <Row wraps>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <AppText variant="section">{value}</AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, alignItems: 'center' },
});
