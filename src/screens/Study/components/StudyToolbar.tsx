import { useState } from 'react';
import { CardToolbar } from '../../../components/organisms/CardToolbar';
import type { Card } from '../../../domain/card';
import { useCardActions } from '../../../hooks/connected/useCardActions';
import type { SpeechOptions } from '../../../hooks/connected/useSpeech';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { CommentSheet } from './CommentSheet';

interface StudyToolbarProps {
  card: Card;
  speech: SpeechOptions;
  isAnswerHidden?: boolean;
  /** Called before an action that needs the card to stay on screen, so a slideshow can pause. */
  onInterrupt?: () => void;
}

export function StudyToolbar({ card, speech, isAnswerHidden, onInterrupt }: StudyToolbarProps) {
  const navigation = useStackNavigation();
  const actions = useCardActions(card, speech);
  // Holds the card itself, so a comment cannot land on the next card if a pending move commits.
  const [commentedCard, setCommentedCard] = useState<Card | null>(null);

  function interruptWith(action: () => void): void {
    onInterrupt?.();
    action();
  }

  return (
    <>
      <CardToolbar
        {...actions}
        isAnswerHidden={isAnswerHidden}
        onToggleSpeech={() => interruptWith(actions.onToggleSpeech)}
        onShare={() => interruptWith(actions.onShare)}
        onComment={() => interruptWith(() => setCommentedCard(card))}
        onEdit={() => navigation.navigate('CardEditor', { cardId: card.id })}
      />
      {commentedCard && (
        <CommentSheet card={commentedCard} onClose={() => setCommentedCard(null)} />
      )}
    </>
  );
}
