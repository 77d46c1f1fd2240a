import { Platform } from 'react-native';
import { launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickResult } from '../services/photoPicker';

const MAX_DIMENSION_PIXELS = 1280;
const JPEG_QUALITY = 0.7;

/**
 * The formats that the library outputs, with their file signatures in base64. Its `type` field is
 * unreliable: "image/jpg" on iOS, and the original's type for a re-encoded image on Android.
 */
const IMAGE_FORMATS = [
  { mimeType: 'image/jpeg', signature: '/9j/' },
  { mimeType: 'image/png', signature: 'iVBORw0KGg' },
  { mimeType: 'image/gif', signature: 'R0lGOD' },
];

function parseResponse(response: ImagePickerResponse): PhotoPickResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  const { base64, width = 0 } = response.assets?.[0] ?? {};
  const format = IMAGE_FORMATS.find(({ signature }) => base64?.startsWith(signature));
  // Android returns a file that it cannot decode unchanged, with a width of -1.
  if (format === undefined || width <= 0) {
    return { status: 'unreadable' };
  }
  return { status: 'picked', dataUrl: `data:${format.mimeType};base64,${base64}` };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    try {
      const response = await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: MAX_DIMENSION_PIXELS,
        maxHeight: MAX_DIMENSION_PIXELS,
        quality: JPEG_QUALITY,
        includeBase64: true,
        assetRepresentationMode: 'compatible',
        // iOS asks for photo access only with this option. Android's picker needs no permission.
        includeExtra: Platform.OS === 'ios',
      });
      return parseResponse(response);
    } catch {
      return { status: 'unreadable' };
    }
  },
};
