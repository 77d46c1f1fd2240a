import { getById } from '../../domain/collections';
import type { ProgressReport } from '../../domain/progress/report';
import type { TestResult } from '../../domain/progress/snapshot';
import type { StackParams } from '../../types/routes';

/** Returns the results that the route's parameters select, oldest first. */
export function listHistoryResults(
  report: ProgressReport,
  { chapterId, period }: StackParams['TestHistory'],
): TestResult[] {
  const { testResults } =
    chapterId === null ? report.selection : getById(report.chapters, chapterId);
  return testResults.filter(
    ({ day }) => !period || (day >= period.firstDay && day <= period.lastDay),
  );
}
