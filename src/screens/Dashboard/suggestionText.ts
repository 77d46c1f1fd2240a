import { WORK_GROUP_DEFINITIONS } from '../../components/organisms/progressText';
import { formatQuantity, formatFraction, formatPercent } from '../../domain/format';
import type { ChapterProgress } from '../../domain/progress/chapterProgress';
import type { Ranking } from '../../domain/progress/ranking';
import type { CardSuggestion, QuizSuggestion, Suggestion } from '../../domain/progress/studyNext';
import type { WorkGroup } from '../../domain/progress/workGroups';

const CARD_ACTIONS: Record<WorkGroup, { verb: string; noun: string }> = {
  missed: { verb: 'Review', noun: 'missed card' },
  almostMastered: { verb: 'Master', noun: 'card' },
  stillLearning: { verb: 'Practise', noun: 'card' },
  new: { verb: 'Learn', noun: 'new card' },
  dueRefresh: { verb: 'Refresh', noun: 'card' },
};

function describeCardSuggestion({ criteria: { group }, cardCount }: CardSuggestion) {
  const { verb, noun } = CARD_ACTIONS[group];
  return {
    title: `${verb} ${formatQuantity(cardCount, noun)}`,
    reason: WORK_GROUP_DEFINITIONS[group],
  };
}

function describeQuizSuggestion({ quiz: { title, openTest, tests } }: QuizSuggestion) {
  if (openTest) {
    const answered = formatFraction(openTest.answeredCount, openTest.questionCount);
    return { title: `Finish your test: ${title}`, reason: `${answered} answered` };
  }
  if (tests === null) {
    return { title: `Take a test: ${title}`, reason: 'You have seen all its cards' };
  }
  const reason = `Your lowest latest score, ${formatPercent(tests.latestPercent)}`;
  return { title: `Retake a test: ${title}`, reason };
}

export function describeSuggestion(suggestion: Suggestion, ranking: Ranking<ChapterProgress>) {
  const { chapter } = suggestion;
  const { title, reason } =
    suggestion.kind === 'cards'
      ? describeCardSuggestion(suggestion)
      : describeQuizSuggestion(suggestion);
  const isWeakest = ranking.weakest[0]?.id === chapter.id;
  const chapterText = isWeakest
    ? `${chapter.title} is your weakest chapter`
    : `In ${chapter.title}`;
  return { title, caption: `${reason}. ${chapterText}.` };
}
