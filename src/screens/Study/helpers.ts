import type { ShuffledQuestion } from '../../domain/attempt';
import { formatQuantity } from '../../domain/format';
import type { CardSession } from '../../domain/session';

export function getOptionLetter(index: number): string {
  return 'ABCD'.charAt(index);
}

/** Until the question is answered, the speech holds nothing that gives the answer away. */
export function buildQuestionSpeech(question: ShuffledQuestion, isAnswered: boolean) {
  const { stem, options, correctIndex, explanation } = question;
  if (isAnswered) {
    return { front: stem, back: `${options[correctIndex]}. ${explanation ?? ''}` };
  }
  const optionTexts = options.map((option, index) => `${getOptionLetter(index)}: ${option}.`);
  return { front: [stem, ...optionTexts].join(' '), back: null };
}

export function describeCompletedSession({ cardIds, cursor }: CardSession): string {
  const cardsText = `You went through ${formatQuantity(cardIds.length, 'card')}.`;
  return cursor.knownCount + cursor.unknownCount === 0
    ? cardsText
    : `${cardsText} Your ratings: ${cursor.knownCount} “Knew it”, ${cursor.unknownCount} “Didn't know”.`;
}
