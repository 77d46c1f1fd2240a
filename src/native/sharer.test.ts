import { Platform } from 'react-native';
import Share from 'react-native-share';
import { sharer } from './sharer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const TEXT_PAYLOAD = { text: 'Longest bone? — Femur (Skeletal System)', imageDataUrl: null };
const IMAGE_PAYLOAD = { ...TEXT_PAYLOAD, imageDataUrl: 'data:image/png;base64,iVBORw0KGgo=' };

async function getShareOptions(payload) {
  await sharer.openShareSheet(payload);
  return Share.open.mock.lastCall[0];
}

beforeEach(() => {
  Share.open.mockResolvedValue({ success: true, message: 'com.apple.UIKit.activity.Mail' });
});

test('shares only the text if there is no image', async () => {
  const options = await getShareOptions(TEXT_PAYLOAD);
  expect(options.message).toBe(TEXT_PAYLOAD.text);
  expect(options).not.toHaveProperty('url');
});

test('attaches the image through internal storage', async () => {
  expect(await getShareOptions(IMAGE_PAYLOAD)).toMatchObject({
    message: IMAGE_PAYLOAD.text,
    url: IMAGE_PAYLOAD.imageDataUrl,
    useInternalStorage: true,
  });
});

test.each([
  ['android', 'osteon-card'],
  ['ios', 'osteon-card.png'],
])('names the image file on %s "%s"', async (platform, expectedName) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect((await getShareOptions(IMAGE_PAYLOAD)).filename).toBe(expectedName);
});

test('resolves if the user cancels', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { dismissedAction: true, success: false, message: 'CANCELED' };
  });
  await expect(sharer.openShareSheet(TEXT_PAYLOAD)).resolves.toBeUndefined();
});

test('rejects if the sheet fails to open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));
  await expect(sharer.openShareSheet(TEXT_PAYLOAD)).rejects.toThrow('not_available');
});
