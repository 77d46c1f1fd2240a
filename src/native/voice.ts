import { I18nManager, Platform } from 'react-native';
import Tts, { type Voice } from 'react-native-tts';
import type { VoiceOptions, VoiceStatus } from '../services/speaker';

// AVSpeechUtterance rates run from 0 to 1 and rise steeply above the normal rate.
const IOS_NORMAL_RATE = 0.5;
const IOS_DOUBLE_RATE = 0.6;

function convertToIosRate(rate: number): number {
  return rate <= 1
    ? rate * IOS_NORMAL_RATE
    : IOS_NORMAL_RATE + (rate - 1) * (IOS_DOUBLE_RATE - IOS_NORMAL_RATE);
}

/** iOS synthesizes all of its voices on the device, so it can choose the voice for a language. */
async function configureIosVoice({ language, rate }: VoiceOptions): Promise<VoiceStatus> {
  await Tts.setIgnoreSilentSwitch('ignore');
  await Tts.setDefaultRate(convertToIosRate(rate));
  try {
    await Tts.setDefaultLanguage(language);
    return 'ready';
  } catch {
    // The patched library has reverted to the device's default voice.
    return 'voiceMissing';
  }
}

/** Sorted by descending quality, then by id, because the engine's own order is unspecified. */
async function listOfflineVoices(): Promise<Voice[]> {
  return (await Tts.voices())
    .filter(voice => !voice.networkConnectionRequired && !voice.notInstalled)
    .sort((first, second) => second.quality - first.quality || (first.id < second.id ? -1 : 1));
}

function findDeviceVoice(voices: Voice[]): Voice | undefined {
  // The identifier is Java's `Locale.toString()`, such as "en_US" or "zh_CN_#Hans".
  const [languageCode, regionCode] = I18nManager.getConstants().localeIdentifier?.split('_') ?? [];
  return (
    voices.find(voice => voice.language === `${languageCode}-${regionCode}`) ??
    voices.find(voice => voice.language.split('-')[0] === languageCode) ??
    voices[0]
  );
}

/**
 * Always selects a voice by id. The engine is a separate app with its own network access, and the
 * voice that it would choose may send the text to a server.
 */
async function configureAndroidVoice({ language, rate }: VoiceOptions): Promise<VoiceStatus> {
  try {
    await Tts.getInitStatus();
  } catch {
    return 'noEngine';
  }
  const voices = await listOfflineVoices();
  const requestedVoice = voices.find(voice => voice.language === language);
  const selectedVoice = requestedVoice ?? findDeviceVoice(voices);
  if (selectedVoice === undefined) {
    return 'noEngine';
  }
  await Tts.setDefaultVoice(selectedVoice.id);
  // Without `skipTransform`, the library turns a rate of 1 into triple speed.
  await Tts.setDefaultRate(rate, true);
  return requestedVoice === undefined ? 'voiceMissing' : 'ready';
}

export function configureOfflineVoice(options: VoiceOptions): Promise<VoiceStatus> {
  return Platform.OS === 'ios' ? configureIosVoice(options) : configureAndroidVoice(options);
}
