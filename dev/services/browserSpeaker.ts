import type { Speaker } from '../../src/services/speaker';

const VOICE_LIST_TIMEOUT_MS = 1000;

/** Remote voices are left out, since they would send card text to a server. */
async function listLocalVoices(): Promise<SpeechSynthesisVoice[]> {
  // The list loads asynchronously, and no event fires if the system has no voices.
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise(resolve => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices().filter(voice => voice.localService);
}

export function createBrowserSpeaker(): Speaker {
  let voiceSettings: Partial<SpeechSynthesisUtterance> = {};
  return {
    async configureVoice({ language, rate }) {
      const voices = await listLocalVoices();
      const requestedVoice = voices.find(candidate => candidate.lang === language);
      const voice = requestedVoice ?? voices.find(candidate => candidate.default) ?? voices[0];
      if (!voice) {
        return 'noEngine';
      }
      voiceSettings = { voice, rate };
      return requestedVoice ? 'ready' : 'voiceMissing';
    },

    speakText(text) {
      return new Promise((resolve, reject) => {
        const utterance = Object.assign(new SpeechSynthesisUtterance(text), voiceSettings);
        utterance.addEventListener('end', () => resolve());
        utterance.addEventListener('error', ({ error }) => {
          if (error === 'canceled' || error === 'interrupted') {
            resolve();
          } else {
            reject(new Error(`speech synthesis failed with code ${error}`));
          }
        });
        speechSynthesis.speak(utterance);
      });
    },

    stopSpeech: () => speechSynthesis.cancel(),
  };
}
