export interface VoiceOptions {
  /** A BCP 47 language tag. */
  language: string;
  /** A multiple of the voice's normal speed, from 0.5 to 2. */
  rate: number;
}

/** With 'voiceMissing', the device's default voice is selected instead. */
export type VoiceStatus = 'ready' | 'voiceMissing' | 'noEngine';

export interface Speaker {
  /** Selects the voice and rate for the utterances that follow. */
  configureVoice(options: VoiceOptions): Promise<VoiceStatus>;
  /** Resolves when the utterance ends or is stopped. Rejects if the engine reports an error. */
  speakText(text: string): Promise<void>;
  /** Stops the current utterance, if there is one. */
  stopSpeech(): void;
}
