import { formatFraction, formatInteger, formatPercent } from '../../domain/format';
import type { CardCounts } from '../../domain/progress/cardCounts';
import type { Performance } from '../../domain/progress/performance';
import type { TestStatistics } from '../../domain/progress/testStatistics';
import { REFRESH_AFTER_DAYS, type WorkGroup } from '../../domain/progress/workGroups';

export const NO_TEST_TEXT = 'No test yet';

export const MASTERY_RULE_TEXT =
  'A card is mastered once you have rated it “Knew it” three times, and your latest rating is “Knew it”.';

export const WORK_GROUP_DEFINITIONS: Record<WorkGroup, string> = {
  missed: 'Wrong the last time',
  almostMastered: 'One “Knew it” to go',
  stillLearning: 'Seen, not mastered yet',
  dueRefresh: `Mastered, not seen for ${REFRESH_AFTER_DAYS} days`,
  new: 'Not seen yet',
};

/** The dashboard totals that count cards. */
export const CARD_TOTALS = {
  seen: {
    label: 'Cards seen',
    icon: 'eye',
    tint: 'blue',
    definition:
      'A card is seen once you rate it, expand it in Handout or reach its answer in Slideshow.',
  },
  mastered: {
    label: 'Mastered',
    icon: 'circleCheck',
    tint: 'green',
    definition: MASTERY_RULE_TEXT,
  },
  flagged: {
    label: 'Flagged',
    icon: 'flag',
    tint: 'red',
    definition: 'Flag a hard card while you study, or flag all the wrong answers after a test.',
  },
} as const;

export function describeMastery({ mastered, learning, total, masteryPercent }: CardCounts): string {
  return `${formatFraction(mastered, total)} mastered, ${formatPercent(masteryPercent)}, ${learning} learning`;
}

export function describeScoreHalves({ counts, tests }: Performance): string {
  const testsText = tests
    ? `Tests ${formatPercent(tests.averagePercent)} (${formatInteger(tests.count)} taken)`
    : NO_TEST_TEXT;
  const masteredText = formatFraction(counts.mastered, counts.total);
  return `Mastery ${formatPercent(counts.masteryPercent)} (${masteredText}) · ${testsText}`;
}

export function describeLatestAndBest(tests: TestStatistics | null): string {
  return tests
    ? `Latest test ${formatPercent(tests.latestPercent)} · best ${formatPercent(tests.bestPercent)}`
    : NO_TEST_TEXT;
}
