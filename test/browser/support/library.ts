import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ChapterContent } from '../../../src/domain/content';

const CHAPTERS_DIRECTORY = path.join(__dirname, '../../../content/chapters');

/** The chapter files, read independently of the app, as the source of expected values. */
export const library: ChapterContent[] = readdirSync(CHAPTERS_DIRECTORY)
  .sort()
  .map(fileName => JSON.parse(readFileSync(path.join(CHAPTERS_DIRECTORY, fileName), 'utf8')));

export function getChapterContent(title: string): ChapterContent {
  const content = library.find(({ chapter }) => chapter.title === title);
  if (!content) {
    throw new Error(`no chapter has the title "${title}"`);
  }
  return content;
}

export const [LONGEST_CHAPTER_TITLE] = library
  .map(({ chapter }) => chapter.title)
  .sort((left, right) => right.length - left.length);
