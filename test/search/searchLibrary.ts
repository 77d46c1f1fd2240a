import { parseQuery } from '../../src/domain/search/query';
import { buildSnippet, highlightText } from '../../src/domain/search/snippet';
import { launchApp } from '../support/headlessApp';
import { createSyntheticChapter } from '../support/syntheticChapter';

/** Launches an app whose built-in cards, `c-1-1-1` onwards, have `fronts` and a neutral back. */
export function launchWithFronts(fronts: string[]) {
  const content = createSyntheticChapter(1, [fronts.length]);
  const cards = content.cards.map((card, index) => ({ ...card, front: fronts[index], back: '…' }));
  return launchApp({ chapters: [{ ...content, cards }, createSyntheticChapter(2, [])] });
}

/** Returns the matching cards, each with its back's snippet and every highlighted text. */
export async function searchCards({ repository }, typedText, sort = 'topic') {
  const { terms } = parseQuery(typedText);
  const cards = await repository.loadCards(await repository.searchCardIds(terms, sort));
  return cards.map(card => {
    const snippetSegments = buildSnippet(card.back, terms);
    const segments = [...highlightText(card.front, terms), ...snippetSegments];
    return {
      ...card,
      snippet: snippetSegments.map(segment => segment.text).join(''),
      highlights: segments.filter(segment => segment.isMatch).map(segment => segment.text),
    };
  });
}

export async function searchFronts(app, typedText, sort?) {
  return (await searchCards(app, typedText, sort)).map(card => card.front);
}
