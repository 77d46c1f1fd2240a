import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { playCard } from '../../store/thunks/playCard';
import { prepareSpeech } from '../../store/thunks/speech';
import { useIsScreenActive } from '../useIsScreenActive';

export interface SpeechOptions {
  front: string;
  /** Null to read only the front. */
  back: string | null;
  /** Called when the back starts to be read. */
  onReveal?: () => unknown;
}

/** Drives a Speak button. Speech stops if the text changes or the screen stops being active. */
export function useSpeech({ front, back, onReveal }: SpeechOptions) {
  const dispatch = useAppDispatch();
  const isScreenActive = useIsScreenActive();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const handleReveal = useEffectEvent(() => onReveal?.());

  useEffect(() => {
    if (!isSpeaking || !isScreenActive) {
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
  }, [dispatch, isSpeaking, isScreenActive, front, back]);

  return { isSpeaking, toggleSpeech: () => setIsSpeaking(!isSpeaking) };
}
