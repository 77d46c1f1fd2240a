import type { ChapterContent } from '../domain/content';

export interface ContentSource {
  version: number;
  /** Called only if `version` is newer than the imported one, so later launches skip the files. */
  loadChapters(): Promise<ChapterContent[]>;
}
