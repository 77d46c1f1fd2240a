import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import type { Sharer } from '../services/sharer';

/** Fixed, because the library joins the name into a file path without escaping it. */
const IMAGE_BASE_NAME = 'osteon-card';

function createImageOptions(dataUrl: string): ShareOptions {
  const extension = dataUrl.slice('data:image/'.length, dataUrl.indexOf(';'));
  return {
    url: dataUrl,
    // The library appends the extension on Android only.
    filename: Platform.OS === 'android' ? IMAGE_BASE_NAME : `${IMAGE_BASE_NAME}.${extension}`,
    // The library's Android file provider does not expose its default, the external cache.
    useInternalStorage: true,
  };
}

export const sharer: Sharer = {
  async openShareSheet({ text, imageDataUrl }) {
    const imageOptions = imageDataUrl === null ? {} : createImageOptions(imageDataUrl);
    await Share.open({ message: text, failOnCancel: false, ...imageOptions });
  },
};
