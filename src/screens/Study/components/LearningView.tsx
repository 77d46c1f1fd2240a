import { FooterBar, FooterButton } from '../../../components/templates/FooterBar';
import { getAt } from '../../../domain/collections';
import { useAppDispatch } from '../../../store/hooks';
import { rateCard } from '../../../store/thunks/studyCards';
import { useRevealState } from '../hooks/useRevealState';
import type { CardViewProps } from '../types';
import { BrowseFooter } from './BrowseFooter';
import { Flashcard } from './Flashcard';
import { SessionProgress } from './SessionProgress';
import { StudyToolbar } from './StudyToolbar';

/** Serves Learning and Random, which differ only in card order. */
export function LearningView({ session: { mode, cursor }, cards }: CardViewProps) {
  const dispatch = useAppDispatch();
  const { isRevealed, revealBack } = useRevealState(cursor);
  const card = getAt(cards, cursor.position);
  return (
    <>
      <SessionProgress mode={mode} position={cursor.position} total={cards.length} />
      <Flashcard key={card.id} card={card} isRevealed={isRevealed} onReveal={revealBack} />
      <StudyToolbar
        card={card}
        speech={{ front: card.front, back: card.back, onReveal: revealBack }}
      />
      {isRevealed ? (
        <FooterBar>
          <FooterButton
            label="Didn't know"
            icon="x"
            variant="secondary"
            onPress={() => dispatch(rateCard(card.id, 'unknown'))}
          />
          <FooterButton
            label="Knew it"
            icon="check"
            onPress={() => dispatch(rateCard(card.id, 'known'))}
          />
        </FooterBar>
      ) : (
        <BrowseFooter position={cursor.position}>
          <FooterButton label="Show answer" onPress={revealBack} />
        </BrowseFooter>
      )}
    </>
  );
}
