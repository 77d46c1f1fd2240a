import { createHash } from 'node:crypto';
import type { ChapterContent } from '../../src/domain/content';

export function computeChecksum(chapters: ChapterContent[]): string {
  return createHash('sha256').update(JSON.stringify(chapters)).digest('hex');
}
