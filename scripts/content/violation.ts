/** One breach of a content rule. `id` names the record, or the chapter for chapter-wide rules. */
export interface Violation {
  id: string;
  message: string;
}

export type RuleResult = [isSatisfied: boolean, message: string];

export function collectViolations(id: string, results: RuleResult[]): Violation[] {
  return results.filter(([isSatisfied]) => !isSatisfied).map(([, message]) => ({ id, message }));
}
