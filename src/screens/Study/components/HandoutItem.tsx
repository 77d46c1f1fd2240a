import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Divider } from '../../../components/atoms/Divider';
import { Surface } from '../../../components/atoms/Surface';
import { Touchable } from '../../../components/atoms/Touchable';
import type { Card } from '../../../domain/card';
import { layout } from '../../../theme';
import { styles } from '../styles';
import { CardComment } from './CardComment';
import { StoredCardImage } from './StoredCardImage';
import { StudyToolbar } from './StudyToolbar';

interface HandoutItemProps {
  card: Card;
  startsTopic: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function HandoutItem({ card, startsTopic, isExpanded, onToggle }: HandoutItemProps) {
  return (
    <View style={[layout.column, styles.handoutItem]}>
      {startsTopic && (
        <AppText variant="section" role="heading" style={styles.handoutTopic}>
          {card.topicTitle}
        </AppText>
      )}
      <Surface padding="none" gap="none">
        <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.handoutBody}>
          <AppText variant="rowTitle">{card.front}</AppText>
          {/* The key stops a recycled row from displaying the previous card's image. */}
          {card.hasImage && <StoredCardImage key={card.id} cardId={card.id} />}
          <AppText>{card.back}</AppText>
          <CardComment card={card} numberOfLines={isExpanded ? undefined : 1} />
        </Touchable>
        {isExpanded && (
          <>
            <Divider />
            <StudyToolbar card={card} speech={card} />
          </>
        )}
      </Surface>
    </View>
  );
}
