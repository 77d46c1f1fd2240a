import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { Speaker } from '../services/speaker';
import { configureOfflineVoice } from './voice';

/** A string on Android and a number on iOS. */
type UtteranceId = string | number;

interface EndEvent {
  utteranceId: UtteranceId;
  isError: boolean;
}

interface Utterance {
  /** Null until the native `speak` call resolves. */
  id: UtteranceId | null;
  /** End events that arrived while `id` was null. */
  bufferedEvents: EndEvent[];
  resolve(): void;
  reject(error: unknown): void;
}

/** Call once: the event listeners stay registered for the life of the app. */
export function createSpeaker(): Speaker {
  let hasOfflineVoice = false;
  let activeUtterance: Utterance | null = null;

  function handleEndEvent(event: EndEvent): void {
    if (activeUtterance?.id === event.utteranceId) {
      if (event.isError) {
        activeUtterance.reject(new Error(`Speech engine failed on utterance ${event.utteranceId}`));
      } else {
        activeUtterance.resolve();
      }
      activeUtterance = null;
    } else if (activeUtterance?.id === null && Platform.OS === 'android') {
      // Android can report an immediate failure before the id. On iOS such an event belongs to
      // the previous utterance, whose id (an object hash) the new one may reuse.
      activeUtterance.bufferedEvents.push(event);
    }
  }

  async function startUtterance(utterance: Utterance, text: string): Promise<void> {
    // Despite its declared type, `speak` returns a promise, resolved once the text is queued.
    utterance.id = await Tts.speak(text);
    utterance.bufferedEvents.forEach(handleEndEvent);
  }

  function stopSpeech(): void {
    if (activeUtterance === null) {
      return;
    }
    // No event is guaranteed for an utterance that is stopped before it starts.
    activeUtterance.resolve();
    activeUtterance = null;
    Tts.stop(false).catch(console.warn);
  }

  Tts.addEventListener('tts-finish', event => handleEndEvent({ ...event, isError: false }));
  Tts.addEventListener('tts-cancel', event => handleEndEvent({ ...event, isError: false }));
  // iOS has no such event, and reports an error if a listener is added for it.
  if (Platform.OS === 'android') {
    Tts.addEventListener('tts-error', event => handleEndEvent({ ...event, isError: true }));
  }

  return {
    async configureVoice(options) {
      const status = await configureOfflineVoice(options);
      hasOfflineVoice = status !== 'noEngine';
      return status;
    },

    async speakText(text) {
      if (!hasOfflineVoice) {
        throw new Error('speakText needs an offline voice, and configureVoice has selected none');
      }
      stopSpeech();
      await new Promise<void>((resolve, reject) => {
        activeUtterance = { id: null, bufferedEvents: [], resolve, reject };
        startUtterance(activeUtterance, text).catch(reject);
      });
    },

    stopSpeech,
  };
}
