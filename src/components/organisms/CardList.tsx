import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Card } from '../../domain/card';
import { buildSnippet, highlightText } from '../../domain/search/snippet';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getChapterAppearance, layout, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Chip } from '../atoms/Chip';
import { Row } from '../atoms/Flex';
import { Surface } from '../atoms/Surface';
import { Touchable } from '../atoms/Touchable';
import { HighlightedText } from '../molecules/HighlightedText';

const NO_TERMS: string[] = [];

const CardListItem = memo(({ card, terms }: { card: Card; terms: string[] }) => {
  const navigation = useStackNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('CardEditor', { cardId: card.id })}>
      <Surface gap="sm" testID="card-list-item">
        <Row wraps>
          <Chip label={card.chapterTitle} tint={getChapterAppearance(card.chapterId).tint} />
          <AppText variant="caption">{card.topicTitle}</AppText>
        </Row>
        <HighlightedText variant="rowTitle" segments={highlightText(card.front, terms)} />
        <HighlightedText variant="body" segments={buildSnippet(card.back, terms)} />
      </Surface>
    </Touchable>
  );
});

interface CardListProps {
  cards: Card[];
  /** Folded search terms to highlight. */
  terms?: string[];
  header: ReactElement;
  onEndReached: () => void;
}

/** A virtualized list of cards, each of which opens Card Detail. */
export function CardList({ cards, terms = NO_TERMS, header, onEndReached }: CardListProps) {
  return (
    <FlatList
      data={cards}
      renderItem={({ item }) => <CardListItem card={item} terms={terms} />}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      initialNumToRender={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[layout.pageContent, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
