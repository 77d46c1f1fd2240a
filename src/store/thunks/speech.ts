import { getById } from '../../domain/collections';
import { SPEECH_LANGUAGES } from '../../domain/settings';
import type { AsyncAppThunk } from '../createAppStore';
import { selectSettings } from '../selectors';
import { showError, showNotice } from '../slices/toast';
import { saveSettings } from './settings';

const SPEECH_FAILED_MESSAGE = "Couldn't read this aloud";

/** Applies the saved voice settings. Resolves to false, with a notice, if speech is unavailable. */
export function prepareSpeech(): AsyncAppThunk<boolean> {
  return async (dispatch, getState, { speaker }) => {
    const { speechLanguage: language, speechRate: rate } = selectSettings(getState());
    const status = await speaker.configureVoice({ language, rate }).catch(() => 'failed' as const);
    if (status === 'failed') {
      dispatch(showError(SPEECH_FAILED_MESSAGE));
      return false;
    }
    if (status === 'noEngine') {
      dispatch(
        showError("No speech engine or offline voice is installed, so cards can't be read aloud"),
      );
      return false;
    }
    const { notifiedLanguages } = selectSettings(getState());
    if (status === 'voiceMissing' && !notifiedLanguages.includes(language)) {
      const { title } = getById(SPEECH_LANGUAGES, language);
      dispatch(showNotice(`No ${title} voice is installed. Using the device's default voice.`));
      dispatch(saveSettings({ notifiedLanguages: [...notifiedLanguages, language] }));
    }
    return true;
  };
}

/** Resolves when `text` has been spoken, `signal` aborts or the engine fails. */
export function speakText(text: string, signal: AbortSignal): AsyncAppThunk {
  return async (dispatch, _getState, { speaker }) => {
    if (signal.aborted) {
      return;
    }
    const stopSpeech = () => speaker.stopSpeech();
    signal.addEventListener('abort', stopSpeech);
    try {
      await speaker.speakText(text);
    } catch {
      dispatch(showError(SPEECH_FAILED_MESSAGE));
    }
    signal.removeEventListener('abort', stopSpeech);
  };
}
