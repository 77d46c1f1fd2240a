import { allChapters } from '../../content/allChapters';

function getChapterContent(chapterId) {
  return allChapters.find(({ chapter }) => chapter.id === chapterId);
}

export function listChapterCardIds(chapterId) {
  return getChapterContent(chapterId).cards.map(card => card.id);
}

export function getFirstQuizSetId(chapterId) {
  return getChapterContent(chapterId).quizSets[0].id;
}
