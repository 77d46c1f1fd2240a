import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';
import { TitledRow, type TitledRowProps } from './TitledRow';

const CHEVRON_SIZE = 18;

interface LinkRowProps extends TitledRowProps {
  value?: string;
  /** Null if the row currently leads nowhere. It then stays fully legible, with no chevron. */
  onPress: (() => void) | null;
}

export function LinkRow({ value, onPress, ...rowProps }: LinkRowProps) {
  const content = (
    <TitledRow {...rowProps}>
      {value !== undefined && <AppText variant="rowTitle">{value}</AppText>}
      <View style={styles.chevron}>
        {onPress && <Icon name="chevronRight" size={CHEVRON_SIZE} color="caption" />}
      </View>
    </TitledRow>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={layout.listRow}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={layout.listRow}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  chevron: { width: CHEVRON_SIZE },
});
