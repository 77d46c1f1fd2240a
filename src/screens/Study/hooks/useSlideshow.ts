import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Card } from '../../../domain/card';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors';
import { playCard } from '../../../store/thunks/playCard';
import { prepareSpeech } from '../../../store/thunks/speech';
import { moveToPosition, selectIsLeavingCard } from '../../../store/thunks/studyCards';
import { setKeepAwake } from '../../../store/thunks/system';

interface SlideshowOptions {
  card: Card;
  position: number;
  startsPaused: boolean;
  onReveal: () => Promise<void>;
}

/** While playing, turns `card` halfway through the interval and then moves to the next one. */
export function useSlideshow({
  card: { front, back },
  position,
  startsPaused,
  onReveal,
}: SlideshowOptions) {
  const dispatch = useAppDispatch();
  const { slideshowSeconds, isSlideshowSpoken } = useAppSelector(selectSettings);
  const isLeavingCard = useAppSelector(selectIsLeavingCard);
  const isScreenActive = useIsScreenActive();
  const [isPlaying, setIsPlaying] = useState(!startsPaused);
  // Remembered, so that the notice appears once rather than on every slide.
  const isSpeechUnavailableRef = useRef(false);
  const handleReveal = useEffectEvent(onReveal);

  if (isPlaying && !isScreenActive) {
    setIsPlaying(false);
  }

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    dispatch(setKeepAwake(true));
    return () => dispatch(setKeepAwake(false));
  }, [dispatch, isPlaying]);

  useEffect(() => {
    if (!isPlaying || isLeavingCard) {
      return;
    }
    const controller = new AbortController();

    async function playSlide(): Promise<void> {
      if (isSlideshowSpoken && !isSpeechUnavailableRef.current) {
        isSpeechUnavailableRef.current = !(await dispatch(prepareSpeech()));
      }
      const isSpoken = isSlideshowSpoken && !isSpeechUnavailableRef.current;
      const minSideMs = (slideshowSeconds * 1000) / 2;
      const playback = { front, back, isSpoken, minSideMs, onReveal: handleReveal };
      await dispatch(playCard(playback, controller.signal));
      if (controller.signal.aborted) {
        return;
      }
      const { isSaved } = await dispatch(moveToPosition(position + 1));
      if (!isSaved) {
        setIsPlaying(false);
      }
    }

    playSlide();
    return () => controller.abort();
  }, [
    dispatch,
    isPlaying,
    isLeavingCard,
    front,
    back,
    position,
    slideshowSeconds,
    isSlideshowSpoken,
  ]);

  return { isPlaying, setIsPlaying };
}
