import { View } from 'react-native';
import { ChoiceRow } from '../../../components/molecules/ChoiceRow';
import { FooterButton } from '../../../components/templates/FooterBar';
import { getAt } from '../../../domain/collections';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors';
import { saveSettings } from '../../../store/thunks/settings';
import { markCardSeen } from '../../../store/thunks/studyCards';
import { layout } from '../../../theme';
import { useRevealState } from '../hooks/useRevealState';
import { useSlideshow } from '../hooks/useSlideshow';
import type { CardViewProps } from '../types';
import { BrowseFooter } from './BrowseFooter';
import { Flashcard } from './Flashcard';
import { SessionProgress } from './SessionProgress';
import { StudyToolbar } from './StudyToolbar';

interface SlideshowViewProps extends CardViewProps {
  startsPaused: boolean;
}

export function SlideshowView({ session: { cursor }, cards, startsPaused }: SlideshowViewProps) {
  const dispatch = useAppDispatch();
  const { isSlideshowSpoken } = useAppSelector(selectSettings);
  const { isRevealed, revealBack } = useRevealState(cursor);
  const { position } = cursor;
  const card = getAt(cards, position);
  const turnCard = useExclusiveAction(revealAndMarkSeen);
  const { isPlaying, setIsPlaying } = useSlideshow({
    card,
    position,
    startsPaused,
    onReveal: turnCard,
  });

  async function revealAndMarkSeen(): Promise<void> {
    if (isRevealed) {
      return;
    }
    const { isSaved } = await dispatch(markCardSeen(card.id));
    if (isSaved) {
      revealBack();
    } else {
      setIsPlaying(false);
    }
  }

  return (
    <>
      <SessionProgress mode="slideshow" position={position} total={cards.length} />
      <Flashcard key={card.id} card={card} isRevealed={isRevealed} onReveal={turnCard} />
      <View style={layout.column}>
        <ChoiceRow
          role="checkbox"
          title="Read aloud"
          isChecked={isSlideshowSpoken}
          onPress={() => dispatch(saveSettings({ isSlideshowSpoken: !isSlideshowSpoken }))}
        />
      </View>
      <StudyToolbar
        card={card}
        speech={{
          front: card.front,
          back: card.back,
          onReveal: turnCard,
          isSuspended: isPlaying,
        }}
        onInterrupt={() => setIsPlaying(false)}
      />
      <BrowseFooter position={position}>
        <FooterButton
          label={isPlaying ? 'Pause' : 'Play'}
          icon={isPlaying ? 'pause' : 'play'}
          onPress={() => setIsPlaying(!isPlaying)}
        />
      </BrowseFooter>
    </>
  );
}
