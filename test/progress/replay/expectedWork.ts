import { isSeen } from './expectedPerformance';
import { isMastered } from './replayEvents';

function isMissed(card) {
  return card.outcomes.at(-1) === false;
}

function isAlmostMastered(card) {
  return !isMissed(card) && !isMastered(card) && isMastered({ ratings: [...card.ratings, true] });
}

const GROUP_PREDICATES = {
  missed: isMissed,
  almostMastered: isAlmostMastered,
  stillLearning: card =>
    isSeen(card) && !isMastered(card) && !isMissed(card) && !isAlmostMastered(card),
  dueRefresh: (card, today) =>
    isMastered(card) && !isMissed(card) && today - card.views.at(-1).day >= 14,
  new: card => !isSeen(card),
};

/** Returns the cards least recently seen first. Unseen cards lead, in card order. */
function listGroupCards(state, chapterId, group, today) {
  const getLastViewIndex = card => card.views.at(-1)?.eventIndex ?? -1;
  return state.cards
    .filter(card => card.chapterId === chapterId && GROUP_PREDICATES[group](card, today))
    .sort((left, right) => getLastViewIndex(left) - getLastViewIndex(right));
}

export function listExpectedWorkGroups(state, chapterId, today) {
  return Object.keys(GROUP_PREDICATES).map(group => {
    const cardIds = listGroupCards(state, chapterId, group, today).map(card => card.id);
    return { group, cardCount: cardIds.length, cardIds };
  });
}

/** Returns the name of the first Study next step that has a suggestion, and that suggestion. */
export function findExpectedSuggestion(state, chapters, ranking, today) {
  const chapterIds = [...ranking.ranked.toReversed(), ...ranking.unranked];
  const quizzes = chapterIds.flatMap(chapterId =>
    chapters
      .find(chapter => chapter.id === chapterId)
      .topics.filter(topic => topic.quizSetId !== null)
      .map(topic => ({ ...topic, chapterId })),
  );

  function suggestQuiz(kind, isEligible) {
    const quiz = quizzes.find(isEligible);
    return quiz && { kind, chapterId: quiz.chapterId, quizSetId: quiz.quizSetId };
  }

  function suggestCards(group, isEligible = _card => true) {
    return chapterIds
      .map(chapterId => {
        const cards = listGroupCards(state, chapterId, group, today).filter(isEligible);
        const cardIds = cards.slice(0, 20).map(card => card.id);
        return { kind: 'cards', chapterId, group, cardCount: cardIds.length, cardIds };
      })
      .find(suggestion => suggestion.cardCount > 0);
  }

  const wasSeenBeforeToday = card => card.views.at(-1).day < today;
  const lowestPercent = Math.min(...quizzes.map(quiz => quiz.tests?.latestPercent ?? Infinity));
  const suggestionsByStep = {
    unfinishedTest: suggestQuiz('unfinishedTest', quiz => quiz.openTest !== null),
    missed: suggestCards('missed'),
    untakenQuiz: suggestQuiz('untakenQuiz', quiz => quiz.tests === null && quiz.counts.new === 0),
    almostMastered: suggestCards('almostMastered', wasSeenBeforeToday),
    stillLearning: suggestCards('stillLearning', wasSeenBeforeToday),
    new: suggestCards('new'),
    almostMasteredSeenToday: suggestCards('almostMastered'),
    stillLearningSeenToday: suggestCards('stillLearning'),
    dueRefresh: suggestCards('dueRefresh'),
    lowestQuiz: suggestQuiz('lowestQuiz', quiz => quiz.tests?.latestPercent === lowestPercent),
  };
  const step = Object.keys(suggestionsByStep).find(name => suggestionsByStep[name]) ?? 'none';
  return { step, suggestion: suggestionsByStep[step] ?? null };
}
