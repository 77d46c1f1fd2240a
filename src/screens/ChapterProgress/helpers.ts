import { formatOrdinal } from '../../domain/format';
import type { ChapterProgress } from '../../domain/progress/chapterProgress';
import type { Ranking } from '../../domain/progress/ranking';

/** `chapter` must be rankable. `ranking` covers the chapters selected on the dashboard. */
export function describeRank(
  chapter: ChapterProgress,
  { status, ranked }: Ranking<ChapterProgress>,
): string {
  if (!chapter.isSelected) {
    return 'not among your tracked chapters';
  }
  switch (status) {
    case 'tooFew':
      return 'the only ranked chapter';
    case 'tied':
      return `all ${ranked.length} ranked are level`;
    case 'ordered':
      return `${formatOrdinal(ranked.indexOf(chapter) + 1)} of ${ranked.length} ranked`;
  }
}
