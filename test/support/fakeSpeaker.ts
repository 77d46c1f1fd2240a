import type { Speaker, VoiceOptions, VoiceStatus } from '../../src/services/speaker';

export interface FakeSpeaker extends Speaker {
  /** Every text passed to `speakText`, in order. */
  utterances: string[];
  /** The options of the last `configureVoice` call. */
  voiceOptions: VoiceOptions | null;
  /** What `configureVoice` reports. */
  voiceStatus: VoiceStatus;
  utteranceDurationMs: number;
  isSpeaking: boolean;
}

export function createFakeSpeaker(): FakeSpeaker {
  let endUtterance: (() => void) | null = null;
  const speaker: FakeSpeaker = {
    utterances: [],
    voiceOptions: null,
    voiceStatus: 'ready',
    utteranceDurationMs: 2000,
    isSpeaking: false,
    async configureVoice(options) {
      speaker.voiceOptions = options;
      return speaker.voiceStatus;
    },
    speakText(text) {
      speaker.utterances.push(text);
      speaker.isSpeaking = true;
      return new Promise(resolve => {
        const timeoutId = setTimeout(speaker.stopSpeech, speaker.utteranceDurationMs);
        endUtterance = () => {
          clearTimeout(timeoutId);
          speaker.isSpeaking = false;
          resolve();
        };
      });
    },
    stopSpeech() {
      endUtterance?.();
    },
  };
  return speaker;
}
