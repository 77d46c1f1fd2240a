import { CARD_FILTER_LABELS } from '../../domain/card';
import { getChapterTitle, type Catalog } from '../../domain/content';
import { formatFraction } from '../../domain/format';
import { STUDY_MODE_LABELS } from '../../domain/session';
import type { ResumePoint } from '../../store/thunks/resume';

export function describeResumePoint(point: ResumePoint, catalog: Catalog) {
  if (point.kind === 'test') {
    const { chapterId, finished, answers, questions } = point.attempt;
    const positionText = finished
      ? 'see your results'
      : `question ${formatFraction(answers.length + 1, questions.length)}`;
    return { title: getChapterTitle(catalog, chapterId), caption: `Test · ${positionText}` };
  }
  const { chapterId, mode, filter, cursor, cardIds } = point.session;
  const details = [
    STUDY_MODE_LABELS[mode],
    ...(filter === 'all' ? [] : [CARD_FILTER_LABELS[filter]]),
    point.kind === 'empty'
      ? 'no cards left'
      : `card ${formatFraction(cursor.position + 1, cardIds.length)}`,
  ];
  return { title: getChapterTitle(catalog, chapterId), caption: details.join(' · ') };
}
