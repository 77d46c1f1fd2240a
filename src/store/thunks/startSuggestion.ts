import type { Suggestion } from '../../domain/progress/studyNext';
import type { LaunchThunk } from './runLaunch';
import { startWorkCards } from './startCards';
import { startQuiz } from './startTest';

export function startSuggestion(suggestion: Suggestion): LaunchThunk {
  return suggestion.kind === 'cards'
    ? startWorkCards(suggestion.chapter.id, suggestion.criteria, suggestion.cardCount)
    : startQuiz(suggestion.quiz.quizSet.id);
}
