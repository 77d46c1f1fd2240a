export interface Settings {
  /** A multiple of the voice's normal speed. */
  speechRate: number;
  /** A BCP 47 language tag. */
  speechLanguage: string;
  slideshowSeconds: number;
  isSlideshowSpoken: boolean;
  /** Languages for which the missing-voice notice has been shown. */
  notifiedLanguages: string[];
  /** Chapters that the dashboard leaves out. Storing exclusions lets new chapters start included. */
  excludedChapterIds: number[];
}

export const DEFAULT_SETTINGS: Settings = {
  speechRate: 1,
  speechLanguage: 'en-GB',
  slideshowSeconds: 8,
  isSlideshowSpoken: false,
  notifiedLanguages: [],
  excludedChapterIds: [],
};

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

export const SPEECH_RATE_RANGE: NumberRange = { min: 0.5, max: 2, step: 0.25 };
export const SLIDESHOW_SECONDS_RANGE: NumberRange = { min: 3, max: 30, step: 1 };

/** The built-in cards are English; the other languages serve cards that users write. */
export const SPEECH_LANGUAGES = [
  { id: 'en-GB', title: 'English (UK)' },
  { id: 'en-US', title: 'English (US)' },
  { id: 'en-AU', title: 'English (Australia)' },
  { id: 'en-IN', title: 'English (India)' },
  { id: 'fr-FR', title: 'French' },
  { id: 'de-DE', title: 'German' },
  { id: 'hi-IN', title: 'Hindi' },
  { id: 'it-IT', title: 'Italian' },
  { id: 'pt-BR', title: 'Portuguese (Brazil)' },
  { id: 'es-ES', title: 'Spanish' },
];
