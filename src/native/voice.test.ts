import { I18nManager, Platform } from 'react-native';
import Tts from 'react-native-tts';
import { configureOfflineVoice } from './voice';

jest.mock('react-native-tts', () => ({
  getInitStatus: jest.fn(async () => 'success'),
  setDefaultLanguage: jest.fn(async () => 'success'),
  setDefaultRate: jest.fn(async () => 'success'),
  setDefaultVoice: jest.fn(async () => 'success'),
  setIgnoreSilentSwitch: jest.fn(async () => 'success'),
  voices: jest.fn(),
}));

const OPTIONS = { language: 'en-GB', rate: 1 };

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

function createAndroidVoice(id, language, overrides = {}) {
  const flags = { networkConnectionRequired: false, notInstalled: false };
  return { id, name: id, language, quality: 400, latency: 200, ...flags, ...overrides };
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  const british = createAndroidVoice('en-gb-x-gba-local', 'en-GB');
  const german = createAndroidVoice('de-de-x-dea-local', 'de-DE');
  const canadianFrench = createAndroidVoice('fr-ca-x-caa-local', 'fr-CA');
  const french = createAndroidVoice('fr-fr-x-fra-local', 'fr-FR');

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ localeIdentifier: 'fr_FR' });
    Tts.voices.mockResolvedValue([french, british, german]);
  });

  test('selects a voice of the requested language', async () => {
    expect(await configureOfflineVoice(OPTIONS)).toBe('ready');
    expect(Tts.setDefaultVoice).toHaveBeenCalledWith(british.id);
  });

  test('prefers the voice of the highest quality', async () => {
    const enhanced = createAndroidVoice('en-gb-x-rjs-local', 'en-GB', { quality: 500 });
    Tts.voices.mockResolvedValue([british, enhanced]);
    await configureOfflineVoice(OPTIONS);
    expect(Tts.setDefaultVoice).toHaveBeenCalledWith(enhanced.id);
  });

  test.each([0.5, 1, 2])('passes rate %d untransformed', async rate => {
    await configureOfflineVoice({ ...OPTIONS, rate });
    expect(Tts.setDefaultRate).toHaveBeenCalledWith(rate, true);
  });

  test.each(['networkConnectionRequired', 'notInstalled'])('skips a voice with %s', async flag => {
    Tts.voices.mockResolvedValue([{ ...british, [flag]: true }, french]);
    expect(await configureOfflineVoice(OPTIONS)).toBe('voiceMissing');
    expect(Tts.setDefaultVoice.mock.calls).toEqual([[french.id]]);
  });

  test.each([
    ['the device locale', [german, canadianFrench, french], french],
    ['the device language in another region', [german, canadianFrench], canadianFrench],
    ['any offline voice', [{ ...french, networkConnectionRequired: true }, german], german],
  ])('falls back to %s', async (_description, voices, expectedVoice) => {
    Tts.voices.mockResolvedValue(voices);
    expect(await configureOfflineVoice(OPTIONS)).toBe('voiceMissing');
    expect(Tts.setDefaultVoice).toHaveBeenCalledWith(expectedVoice.id);
  });

  test('reports noEngine if no voice works offline', async () => {
    Tts.voices.mockResolvedValue([{ ...british, networkConnectionRequired: true }]);
    expect(await configureOfflineVoice(OPTIONS)).toBe('noEngine');
  });

  test('reports noEngine if the engine fails to initialize', async () => {
    Tts.getInitStatus.mockRejectedValueOnce(
      createNativeError('no_engine', 'No TTS engine installed'),
    );
    expect(await configureOfflineVoice(OPTIONS)).toBe('noEngine');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('selects the requested language', async () => {
    expect(await configureOfflineVoice(OPTIONS)).toBe('ready');
    expect(Tts.setDefaultLanguage).toHaveBeenCalledWith('en-GB');
  });

  test.each([
    [0.5, 0.25],
    [0.75, 0.375],
    [1, 0.5],
    [1.5, 0.55],
    [2, 0.6],
  ])('converts rate %d to %d', async (rate, expectedRate) => {
    await configureOfflineVoice({ ...OPTIONS, rate });
    expect(Tts.setDefaultRate).toHaveBeenCalledWith(expect.closeTo(expectedRate, 5));
  });

  test('ignores the silent switch', async () => {
    await configureOfflineVoice(OPTIONS);
    expect(Tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  });

  test('reports voiceMissing if the language has no voice', async () => {
    Tts.setDefaultLanguage.mockRejectedValueOnce(
      createNativeError('not_found', 'Language not found'),
    );
    expect(await configureOfflineVoice(OPTIONS)).toBe('voiceMissing');
  });
});
