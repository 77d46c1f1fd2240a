import type { PhotoPicker } from '../../src/services/photoPicker';
import { colors } from '../../src/theme';

const MAX_DIMENSION = 1280;
const JPEG_QUALITY = 0.7;

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function downsizeImage(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_DIMENSION / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  // JPEG has no alpha channel, so transparent areas would otherwise turn black.
  context.fillStyle = colors.surface;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    try {
      return { status: 'picked', dataUrl: await downsizeImage(file) };
    } catch {
      return { status: 'unreadable' };
    }
  },
};
