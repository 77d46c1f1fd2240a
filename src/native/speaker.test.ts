import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createSpeaker } from './speaker';

// Only the native module is mocked, so the library's own JavaScript runs.
jest.mock('react-native-tts', () => {
  require('react-native').NativeModules.TextToSpeech = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getInitStatus: async () => 'success',
    setDefaultLanguage: async () => 'success',
    setDefaultRate: async () => 'success',
    setDefaultVoice: async () => 'success',
    setIgnoreSilentSwitch: async () => 'success',
    speak: jest.fn(),
    stop: jest.fn(),
    voices: jest.fn(),
  };
  return jest.requireActual('react-native-tts');
});

const nativeModule = NativeModules.TextToSpeech;
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function createConfiguredSpeaker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const speaker = createSpeaker();
  await speaker.configureVoice({ language: 'en-GB', rate: 1 });
  return speaker;
}

/** Emits an event after every pending `speak` call has returned its id. */
async function emitEvent(eventName, utteranceId) {
  await flushPromises();
  DeviceEventEmitter.emit(eventName, { utteranceId });
}

function getState(promise) {
  return Promise.race([
    Promise.allSettled([promise]).then(([result]) => result.status),
    flushPromises().then(() => 'pending'),
  ]);
}

beforeEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
  nativeModule.stop.mockResolvedValue(true);
  nativeModule.voices.mockResolvedValue([{ id: 'en-gb-x-gba-local', language: 'en-GB' }]);
});

describe.each([
  { platform: 'android', firstId: '7c9e6679-7425', secondId: 'f47ac10b-58cc' },
  { platform: 'ios', firstId: 10753124416, secondId: 10753124608 },
])('on $platform', ({ platform, firstId, secondId }) => {
  let speaker;

  beforeEach(async () => {
    nativeModule.speak.mockReset().mockResolvedValueOnce(firstId).mockResolvedValueOnce(secondId);
    speaker = await createConfiguredSpeaker(platform);
  });

  test('stays pending while the utterance is being spoken', async () => {
    const speech = speaker.speakText('Femur');
    await emitEvent('tts-start', firstId);
    expect(nativeModule.speak).toHaveBeenCalledWith('Femur', {});
    expect(await getState(speech)).toBe('pending');
  });

  test.each(['tts-finish', 'tts-cancel'])('resolves on %s', async eventName => {
    const speech = speaker.speakText('Femur');
    await emitEvent(eventName, firstId);
    expect(await getState(speech)).toBe('fulfilled');
  });

  test('resolves when stopped, without an event from the engine', async () => {
    const speech = speaker.speakText('Femur');
    await flushPromises();
    speaker.stopSpeech();
    expect(await getState(speech)).toBe('fulfilled');
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  test('resolves when stopped before the native call has returned an id', async () => {
    nativeModule.speak.mockReset().mockReturnValue(new Promise(() => {}));
    const speech = speaker.speakText('Femur');
    speaker.stopSpeech();
    expect(await getState(speech)).toBe('fulfilled');
  });

  test('sends an immediate stop to the engine after the text that it stops', async () => {
    speaker.speakText('Femur');
    speaker.stopSpeech();
    await flushPromises();
    expect(nativeModule.stop.mock.invocationCallOrder[0]).toBeGreaterThan(
      nativeModule.speak.mock.invocationCallOrder[0],
    );
  });

  test('does not call the engine to stop when nothing is being spoken', () => {
    speaker.stopSpeech();
    expect(nativeModule.stop).not.toHaveBeenCalled();
  });

  test('stops the current utterance when another starts', async () => {
    const firstSpeech = speaker.speakText('Femur');
    speaker.speakText('Tibia');
    expect(await getState(firstSpeech)).toBe('fulfilled');
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  test('ignores the late cancel of an earlier utterance', async () => {
    speaker.speakText('Femur');
    const secondSpeech = speaker.speakText('Femur');
    await emitEvent('tts-cancel', firstId);
    expect(await getState(secondSpeech)).toBe('pending');
    await emitEvent('tts-finish', secondId);
    expect(await getState(secondSpeech)).toBe('fulfilled');
  });

  test('rejects if the engine refuses the text', async () => {
    nativeModule.speak.mockReset().mockRejectedValue(new Error('Unknown error code: -1'));
    await expect(speaker.speakText('Femur')).rejects.toThrow('Unknown error code: -1');
  });
});

describe('on Android only', () => {
  const utteranceId = '7c9e6679-7425';

  beforeEach(() => {
    nativeModule.speak.mockReset().mockResolvedValue(utteranceId);
  });

  test('rejects on tts-error', async () => {
    const speech = (await createConfiguredSpeaker('android')).speakText('Femur');
    await emitEvent('tts-error', utteranceId);
    expect(await getState(speech)).toBe('rejected');
  });

  test('rejects on a tts-error that arrives before the id', async () => {
    const speech = (await createConfiguredSpeaker('android')).speakText('Femur');
    DeviceEventEmitter.emit('tts-error', { utteranceId });
    expect(await getState(speech)).toBe('rejected');
  });

  test('sends no text to an engine that has only network voices', async () => {
    nativeModule.voices.mockResolvedValue([
      { id: 'en-gb-x-gba-network', language: 'en-GB', networkConnectionRequired: true },
    ]);
    const speaker = await createConfiguredSpeaker('android');
    await expect(speaker.speakText('Femur')).rejects.toThrow('needs an offline voice');
    expect(nativeModule.speak).not.toHaveBeenCalled();
  });
});

describe('on iOS only', () => {
  test('does not listen for the unsupported tts-error event', async () => {
    await createConfiguredSpeaker('ios');
    expect(nativeModule.addListener.mock.calls).toEqual([['tts-finish'], ['tts-cancel']]);
  });

  test('ignores the cancel of an earlier utterance whose id is reused', async () => {
    const utteranceId = 10753124416;
    nativeModule.speak.mockReset().mockResolvedValue(utteranceId);
    const speaker = await createConfiguredSpeaker('ios');
    speaker.speakText('Femur');
    const secondSpeech = speaker.speakText('Tibia');
    DeviceEventEmitter.emit('tts-cancel', { utteranceId });
    expect(await getState(secondSpeech)).toBe('pending');
  });
});
