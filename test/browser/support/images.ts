import type { Page } from '@playwright/test';
import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { pressButton } from './app';

export function createPng(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'salmon' } })
    .png()
    .toBuffer();
}

/** Presses the editor's "Add image" and picks a file named as a PNG that holds `content`. */
export async function pickImageFile(page: Page, content: Buffer | string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Add image'),
  ]);
  await fileChooser.setFiles({
    name: 'diagram.png',
    mimeType: 'image/png',
    buffer: Buffer.from(content),
  });
}
