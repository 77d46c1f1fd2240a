import { Pressable } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Chip } from '../../../components/atoms/Chip';
import { Divider } from '../../../components/atoms/Divider';
import { Column } from '../../../components/atoms/Flex';
import { Surface } from '../../../components/atoms/Surface';
import type { Card } from '../../../domain/card';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getChapterAppearance } from '../../../theme';
import { styles } from '../styles';
import { AnswerScrollView } from './AnswerScrollView';
import { CardComment } from './CardComment';
import { StoredCardImage } from './StoredCardImage';

interface FlashcardProps {
  card: Card;
  isRevealed: boolean;
  onReveal: () => void;
}

export function Flashcard({ card, isRevealed, onReveal }: FlashcardProps) {
  useAnnouncement(isRevealed ? card.back : null);
  return (
    <AnswerScrollView>
      {handleAnswerLayout => (
        // Screen readers get the text here and the "Show answer" button in the footer.
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={isRevealed ? undefined : onReveal}
          style={styles.grow}
        >
          <Surface padding="xl" style={styles.grow}>
            <Chip label={card.topicTitle} tint={getChapterAppearance(card.chapterId).tint} />
            <AppText variant="pageTitle" testID="card-front">
              {card.front}
            </AppText>
            {card.hasImage && <StoredCardImage cardId={card.id} />}
            {isRevealed && (
              <Column gap="md" onLayout={handleAnswerLayout}>
                <Divider />
                <AppText variant="cardText" testID="card-back">
                  {card.back}
                </AppText>
                <CardComment card={card} />
              </Column>
            )}
          </Surface>
        </Pressable>
      )}
    </AnswerScrollView>
  );
}
