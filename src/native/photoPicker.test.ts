import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const convertHexToBase64 = hex => Buffer.from(hex, 'hex').toString('base64');
const JPEG_HEADER = convertHexToBase64('ffd8ffe000104a464946');
const PNG_HEADER = convertHexToBase64('89504e470d0a1a0a0000000d');
const GIF_HEADER = convertHexToBase64('474946383961');
const HEIC_HEADER = convertHexToBase64('000000186674797068656963');

function createResponse(overrides = {}) {
  const asset = { uri: 'file:///cache/photo.jpg', type: 'image/jpeg', width: 1280, height: 960 };
  return { assets: [{ ...asset, base64: JPEG_HEADER, ...overrides }] };
}

async function getPickerOptions() {
  launchImageLibrary.mockResolvedValue(createResponse());
  await photoPicker.pickPhoto();
  return launchImageLibrary.mock.lastCall[0];
}

test('requests a downsized photo as base64', async () => {
  expect(await getPickerOptions()).toMatchObject({
    mediaType: 'photo',
    maxWidth: 1280,
    maxHeight: 1280,
    quality: 0.7,
    includeBase64: true,
    assetRepresentationMode: 'compatible',
  });
});

test.each([
  ['ios', true],
  ['android', false],
])('on %s, sets the option that asks for photo access to %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect((await getPickerOptions()).includeExtra).toBe(expected);
});

test.each([
  ['image/jpg', 'image/jpeg', JPEG_HEADER],
  ['image/heic', 'image/jpeg', JPEG_HEADER],
  ['image/gif', 'image/jpeg', JPEG_HEADER],
  ['image/png', 'image/png', PNG_HEADER],
  ['image/gif', 'image/gif', GIF_HEADER],
])('types a file reported as %s by its content, %s', async (type, expectedType, base64) => {
  launchImageLibrary.mockResolvedValue(createResponse({ type, base64 }));
  expect(await photoPicker.pickPhoto()).toEqual({
    status: 'picked',
    dataUrl: `data:${expectedType};base64,${base64}`,
  });
});

test.each([
  ['a cancellation', 'cancelled', { didCancel: true }],
  ['a permission error', 'denied', { errorCode: 'permission' }],
  ['another error', 'unreadable', { errorCode: 'others', errorMessage: 'Unsupported file type' }],
  ['an empty asset list', 'unreadable', { assets: [] }],
  ['absent base64 (iOS)', 'unreadable', createResponse({ base64: undefined })],
  ['null base64 (Android)', 'unreadable', createResponse({ base64: null })],
  ['an unconverted format', 'unreadable', createResponse({ base64: HEIC_HEADER })],
  ['an undecodable JPEG', 'unreadable', createResponse({ width: -1, height: -1 })],
])('reports %s as %s', async (_description, expectedStatus, response) => {
  launchImageLibrary.mockResolvedValue(response);
  expect(await photoPicker.pickPhoto()).toEqual({ status: expectedStatus });
});

test('reports an exception in the native call as unreadable', async () => {
  launchImageLibrary.mockRejectedValue(new Error('Exception in HostFunction'));
  expect(await photoPicker.pickPhoto()).toEqual({ status: 'unreadable' });
});
