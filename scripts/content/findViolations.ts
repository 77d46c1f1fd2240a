import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ChapterContent } from '../../src/domain/content';
import { buildFrontKey } from '../../src/domain/search/searchKeys';
import { checkCards } from './cardRules';
import { checkChapter } from './chapterRules';
import { checkQuestions } from './questionRules';
import { collectViolations, type Violation } from './violation';

const CHAPTER_DIRECTORY = 'content/chapters';

export interface ChapterFile {
  filePath: string;
  json: string;
}

export function listChapterPaths(): string[] {
  return readdirSync(CHAPTER_DIRECTORY)
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map(fileName => path.join(CHAPTER_DIRECTORY, fileName));
}

export function readChapterFile(filePath: string): ChapterFile {
  return { filePath, json: readFileSync(filePath, 'utf8') };
}

function listRecordIds({ topics, cards, quizSets, questions }: ChapterContent): string[] {
  return [...topics, ...cards, ...quizSets, ...questions].map(({ id }) => id);
}

function checkLineLayout(json: string, content: ChapterContent): Violation[] {
  const singleLineRecords = json.matchAll(/^\s*\{\s*"id":\s*"([^"]+)".*\},?\s*$/gm);
  const singleLineIds = new Set(Array.from(singleLineRecords, match => match[1]));
  return listRecordIds(content).flatMap(id =>
    collectViolations(id, [[singleLineIds.has(id), 'record is not on a line of its own']]),
  );
}

/** `firstIdByKey` accumulates across chapters, so duplicates are found library-wide. */
function checkUniqueness(content: ChapterContent, firstIdByKey: Map<string, string>): Violation[] {
  const entries = [
    ...listRecordIds(content).map(id => ({ id, fieldName: 'id', value: id })),
    ...content.cards.map(({ id, front }) => ({ id, fieldName: 'front', value: front })),
    ...content.cards.map(({ id, back }) => ({ id, fieldName: 'back', value: back })),
    ...content.questions.map(({ id, stem }) => ({ id, fieldName: 'stem', value: stem })),
  ];
  return entries.flatMap(({ id, fieldName, value }) => {
    const key = `${fieldName}:${buildFrontKey(value)}`;
    const firstId = firstIdByKey.get(key);
    firstIdByKey.set(key, firstId ?? id);
    return collectViolations(id, [[firstId === undefined, `${fieldName} duplicates ${firstId}`]]);
  });
}

/** Returns one "file: id: message" line per violation. */
export function findViolations(files: ChapterFile[]): string[] {
  const firstIdByKey = new Map<string, string>();
  return files.flatMap(({ filePath, json }) => {
    let content: ChapterContent;
    try {
      content = JSON.parse(json);
    } catch (error) {
      return [`${filePath}: ${String(error)}`];
    }
    return [
      ...checkLineLayout(json, content),
      ...checkChapter(content),
      ...checkCards(content),
      ...checkQuestions(content),
      ...checkUniqueness(content, firstIdByKey),
    ].map(({ id, message }) => `${filePath}: ${id}: ${message}`);
  });
}
