import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { playCard } from '../../store/thunks/playCard';
import { prepareSpeech } from '../../store/thunks/speech';
import { selectIsLeavingCard } from '../../store/thunks/studyCards';
import { useIsScreenActive } from '../useIsScreenActive';

export interface SpeechOptions {
  front: string;
  /** Null to read only the front. */
  back: string | null;
  /** Called when the back starts to be read. */
  onReveal?: () => unknown;
  /** Stops the speech, as when a slideshow starts playing and needs the speaker. */
  isSuspended?: boolean;
}

/** Drives a Speak button. Speech stops if the text changes or the screen stops being active. */
export function useSpeech({ front, back, onReveal, isSuspended = false }: SpeechOptions) {
  const dispatch = useAppDispatch();
  const [isSpeaking, setIsSpeaking] = useState(false);
  // The text changes only when a move commits, but the speech must stop at the tap.
  const isInterrupted = useAppSelector(state => isSpeaking && selectIsLeavingCard(state));
  const canSpeak = useIsScreenActive() && !isSuspended && !isInterrupted;
  const handleReveal = useEffectEvent(() => onReveal?.());

  useEffect(() => {
    if (!isSpeaking || !canSpeak) {
      return;
    }
    const controller = new AbortController();

    async function speakCard(): Promise<void> {
      if (await dispatch(prepareSpeech())) {
        const playback = { front, back, isSpoken: true, minSideMs: 0, onReveal: handleReveal };
        await dispatch(playCard(playback, controller.signal));
      }
      if (!controller.signal.aborted) {
        setIsSpeaking(false);
      }
    }

    speakCard();
    return () => {
      controller.abort();
      setIsSpeaking(false);
    };
  }, [dispatch, isSpeaking, canSpeak, front, back]);

  return { isSpeaking, toggleSpeech: () => setIsSpeaking(!isSpeaking) };
}
