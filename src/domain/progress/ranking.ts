import { formatQuantity } from '../format';
import { SEEN_COUNT_FOR_RANKING, type Performance } from './performance';

const MAX_LIST_LENGTH = 3;

export interface Ranking<Item> {
  /** `strongest` and `weakest` are empty unless the status is 'ordered'. */
  status: 'tooFew' | 'tied' | 'ordered';
  /** Best first. */
  ranked: Item[];
  unranked: Item[];
  /** Best first. */
  strongest: Item[];
  /** Worst first. Shares no item with `strongest`. */
  weakest: Item[];
}

function compareBestFirst(left: Performance, right: Performance): number {
  // "No test" sorts below an average of 0%.
  const getAverage = ({ tests }: Performance) => tests?.averagePercent ?? -1;
  return right.score - left.score || getAverage(right) - getAverage(left);
}

/** Ranks by score, then test average, then the order of `items`. */
export function rankByScore<Item extends Performance>(items: Item[]): Ranking<Item> {
  const ranked = items.filter(item => item.isRankable).sort(compareBestFirst);
  const unranked = items.filter(item => !item.isRankable);

  if (ranked.length < 2) {
    return { status: 'tooFew', ranked, unranked, strongest: [], weakest: [] };
  }
  if (ranked.every(item => item.score === ranked[0]?.score)) {
    return { status: 'tied', ranked, unranked, strongest: [], weakest: [] };
  }
  const strongestCount = Math.min(MAX_LIST_LENGTH, Math.ceil(ranked.length / 2));
  const weakestCount = Math.min(MAX_LIST_LENGTH, Math.floor(ranked.length / 2));
  return {
    status: 'ordered',
    ranked,
    unranked,
    strongest: ranked.slice(0, strongestCount),
    weakest: ranked.slice(-weakestCount).reverse(),
  };
}

/** Says what an unranked chapter still needs. */
export function describeRankingRequirement({ counts }: Performance): string {
  return `See ${formatQuantity(SEEN_COUNT_FOR_RANKING - counts.seen, 'more card')} or take a test`;
}
