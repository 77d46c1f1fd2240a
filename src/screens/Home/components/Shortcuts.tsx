import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Flex';
import { Icon } from '../../../components/atoms/Icon';
import { Surface } from '../../../components/atoms/Surface';
import { Touchable } from '../../../components/atoms/Touchable';
import type { CardFilter } from '../../../domain/card';
import { formatQuantity } from '../../../domain/format';
import type { CardCounts } from '../../../domain/progress/cardCounts';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useWrappingStyle } from '../../../hooks/useWrappingStyle';
import { styles } from '../styles';

const SHORTCUTS = [
  { filter: 'favourites', title: 'Favourites', icon: 'heart', color: 'purple' },
  { filter: 'flagged', title: 'Flagged', icon: 'flag', color: 'red' },
  { filter: 'own', title: 'My Cards', icon: 'layers', color: 'blue' },
] as const;

export function Shortcuts({ counts }: { counts: CardCounts }) {
  const navigation = useStackNavigation();
  const wrappingStyle = useWrappingStyle(88);

  function openShortcut(filter: CardFilter): void {
    if (filter === 'own') {
      navigation.navigate('MyCards');
    } else {
      navigation.navigate('ChapterDetail', { chapterId: null, filter });
    }
  }

  return (
    <Row wraps style={styles.shortcutRow}>
      {SHORTCUTS.map(({ filter, title, icon, color }) => (
        <Touchable key={filter} onPress={() => openShortcut(filter)} style={wrappingStyle}>
          <Surface padding="md" gap="xs" style={styles.shortcutSurface}>
            <Icon name={icon} color={color} size={22} />
            <View style={styles.shortcutText}>
              <AppText variant="button">{title}</AppText>
              <AppText variant="caption">{formatQuantity(counts[filter], 'card')}</AppText>
            </View>
          </Surface>
        </Touchable>
      ))}
    </Row>
  );
}
