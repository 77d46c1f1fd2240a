import type { AsyncAppThunk } from '../createAppStore';
import { speakText } from './speech';

const SPEECH_PAUSE_MS = 1000;

interface Playback {
  front: string;
  /** Null to read only the front. */
  back: string | null;
  isSpoken: boolean;
  /** The minimum time on each side. A side lasts longer if its speech does. */
  minSideMs: number;
  /** Called between the two sides. */
  onReveal?: () => unknown;
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
function waitForDuration(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    if (signal.aborted) {
      resolve();
      return;
    }
    const timeoutId = setTimeout(resolve, durationMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
}

/** Plays the front and then the back, for the Speak button and for each slide. */
export function playCard(playback: Playback, signal: AbortSignal): AsyncAppThunk {
  return async dispatch => {
    const { front, back, isSpoken, minSideMs, onReveal } = playback;

    async function playSide(text: string, pauseAfterSpeechMs: number): Promise<void> {
      const minimumTime = waitForDuration(minSideMs, signal);
      if (isSpoken) {
        await dispatch(speakText(text, signal));
        await waitForDuration(pauseAfterSpeechMs, signal);
      }
      await minimumTime;
    }

    await playSide(front, back === null ? 0 : SPEECH_PAUSE_MS);
    if (back !== null && !signal.aborted) {
      await onReveal?.();
      await playSide(back, 0);
    }
  };
}
