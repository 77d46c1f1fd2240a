import { ChoiceRow } from '../../../components/molecules/ChoiceRow';
import { RowList } from '../../../components/molecules/RowList';
import { Section } from '../../../components/molecules/Section';
import { FooterButton } from '../../../components/templates/FooterBar';
import type { QuizProgress } from '../../../domain/progress/topicProgress';
import { useLaunchStudy } from '../../../hooks/connected/useLaunchStudy';
import { restartQuiz, startQuiz } from '../../../store/thunks/startTest';
import { describeQuiz } from '../helpers';

interface QuizPickerProps {
  quizzes: QuizProgress[];
  selectedQuiz: QuizProgress;
  onSelect: (quizSetId: string) => void;
}

export function QuizPicker({ quizzes, selectedQuiz, onSelect }: QuizPickerProps) {
  return (
    <Section title="Which quiz">
      <RowList role="radiogroup" aria-label="Quiz">
        {quizzes.map(quiz => (
          <ChoiceRow
            key={quiz.quizSet.id}
            role="radio"
            title={quiz.quizSet.title}
            caption={describeQuiz(quiz)}
            isChecked={quiz === selectedQuiz}
            onPress={() => onSelect(quiz.quizSet.id)}
          />
        ))}
      </RowList>
    </Section>
  );
}

export function QuizButtons({ quiz: { quizSet, openTest } }: { quiz: QuizProgress }) {
  const launchStudy = useLaunchStudy();
  return (
    <>
      {openTest && (
        <FooterButton
          label="Start over"
          variant="danger"
          onPress={() => launchStudy(restartQuiz(quizSet.id))}
        />
      )}
      <FooterButton
        label={openTest ? 'Continue' : 'Start'}
        icon="play"
        onPress={() => launchStudy(startQuiz(quizSet.id))}
      />
    </>
  );
}
