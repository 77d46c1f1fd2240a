import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useRef, useState } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import type { Card } from '../../../domain/card';
import { useAppDispatch } from '../../../store/hooks';
import { markCardSeen, moveToPosition, saveScrollPosition } from '../../../store/thunks/studyCards';
import { layout, spacing } from '../../../theme';
import type { CardViewProps } from '../types';
import { HandoutItem } from './HandoutItem';
import { SessionProgress } from './SessionProgress';

/** A card counts as the top one only while more than its bottom padding is visible. */
const MIN_VISIBLE_HEIGHT = spacing.xxl;

interface HandoutListProps {
  cards: Card[];
  initialPosition: number;
}

// FlashList, unlike FlatList, can open at an index when the heights of the rows are unknown.
const HandoutList = memo(({ cards, initialPosition }: HandoutListProps) => {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<Card>>(null);
  const topIndexRef = useRef(initialPosition);
  const [expandedCardId, setExpandedCardId] = useState<string | null>(null);

  function saveTopCard({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const topEdge = nativeEvent.contentOffset.y + MIN_VISIBLE_HEIGHT;
    const topIndex = cards.findIndex((_, index) => {
      const itemLayout = listRef.current?.getLayout(index);
      return itemLayout !== undefined && itemLayout.y + itemLayout.height > topEdge;
    });
    if (topIndex !== -1 && topIndex !== topIndexRef.current) {
      topIndexRef.current = topIndex;
      dispatch(saveScrollPosition(topIndex));
    }
  }

  async function toggleCard(cardId: string): Promise<void> {
    if (cardId === expandedCardId) {
      setExpandedCardId(null);
    } else if ((await dispatch(markCardSeen(cardId))).isSaved) {
      setExpandedCardId(cardId);
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="handout-list"
      data={cards}
      keyExtractor={card => card.id}
      initialScrollIndex={initialPosition}
      keyboardShouldPersistTaps="handled"
      onScroll={saveTopCard}
      renderItem={({ item: card, index }) => (
        <HandoutItem
          card={card}
          startsTopic={cards[index - 1]?.topicTitle !== card.topicTitle}
          isExpanded={card.id === expandedCardId}
          onToggle={() => toggleCard(card.id)}
        />
      )}
      ListFooterComponent={
        <View style={layout.pageContent}>
          <Button label="Finish" onPress={() => dispatch(moveToPosition(cards.length))} />
        </View>
      }
    />
  );
});

export function HandoutView({ session: { cursor }, cards }: CardViewProps) {
  const [initialPosition] = useState(cursor.position);
  return (
    <>
      <SessionProgress mode="handout" position={cursor.position} total={cards.length} />
      <HandoutList cards={cards} initialPosition={initialPosition} />
    </>
  );
}
