import { MAX_LENGTHS } from '../../src/domain/cardValidation';
import type { ChapterContent } from '../../src/domain/content';
import { checkText } from './textRules';
import { collectViolations, type Violation } from './violation';

const YES_OR_NO_OPENING = /^(is|are|was|were|do|does|did|can|could|has|have|will|would|should) /i;

export function checkCards({ chapter, topics, cards }: ChapterContent): Violation[] {
  return cards.flatMap(({ id, chapterId, topicId, front, back }) =>
    collectViolations(id, [
      [chapterId === chapter.id, `chapterId is ${chapterId}, expected ${chapter.id}`],
      [topics.some(topic => topic.id === topicId), `topicId ${topicId} is not in this chapter`],
      [front.length <= MAX_LENGTHS.front, `front exceeds ${MAX_LENGTHS.front} characters`],
      [back.length <= MAX_LENGTHS.back, `back exceeds ${MAX_LENGTHS.back} characters`],
      [!YES_OR_NO_OPENING.test(front), 'front is a yes-or-no question'],
      ...checkText('front', front),
      ...checkText('back', back),
    ]),
  );
}
