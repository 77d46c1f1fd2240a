import type { Card } from '../../domain/card';
import { useAppDispatch } from '../../store/hooks';
import { setFavourite, setFlagged, shareCard } from '../../store/thunks/cardActions';
import { useExclusiveAction } from '../useExclusiveAction';
import { useSpeech, type SpeechOptions } from './useSpeech';

/** Returns the `CardToolbar` props that are the same on every screen. */
export function useCardActions(card: Card, speech: SpeechOptions) {
  const dispatch = useAppDispatch();
  const { isSpeaking, toggleSpeech } = useSpeech(speech);
  return {
    card,
    isSpeaking,
    onToggleSpeech: toggleSpeech,
    onToggleFavourite: () => dispatch(setFavourite(card.id, !card.isFavourite)),
    onToggleFlag: () => dispatch(setFlagged(card.id, !card.isFlagged)),
    onShare: useExclusiveAction(() => dispatch(shareCard(card))),
  };
}
