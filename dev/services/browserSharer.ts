import type { Sharer } from '../../src/services/sharer';

const NOTICE_DURATION_MS = 3000;

async function createImageFile(dataUrl: string): Promise<File> {
  const blob = await (await fetch(dataUrl)).blob();
  return new File([blob], 'osteon-card.jpg', { type: blob.type });
}

async function copyWithNotice(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
  const notice = document.createElement('div');
  notice.className = 'clipboard-notice';
  notice.role = 'status';
  notice.textContent = 'This browser has no share sheet, so the text was copied to the clipboard.';
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

export const browserSharer: Sharer = {
  async openShareSheet({ text, imageDataUrl }) {
    if (!navigator.share) {
      return copyWithNotice(text);
    }
    const files = imageDataUrl === null ? undefined : [await createImageFile(imageDataUrl)];
    try {
      await navigator.share({ text, files });
    } catch (error) {
      const isCancelled = error instanceof DOMException && error.name === 'AbortError';
      if (!isCancelled) {
        throw error;
      }
    }
  },
};
