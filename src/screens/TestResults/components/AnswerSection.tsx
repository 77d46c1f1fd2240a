import { AppText } from '../../../components/atoms/AppText';
import { Column } from '../../../components/atoms/Flex';
import { Surface } from '../../../components/atoms/Surface';
import { Note } from '../../../components/molecules/Note';
import { Section } from '../../../components/molecules/Section';
import type { AnsweredQuestion } from '../../../domain/attempt';

function AnswerReview({ question, answer }: AnsweredQuestion) {
  const { stem, options, correctIndex, explanation } = question;
  const chosenText = `Your answer: ${options[answer.chosenIndex]}`;
  return (
    <Surface gap="sm">
      <AppText variant="rowTitle">{stem}</AppText>
      {!answer.correct && <Note icon="circleX" tint="red" text={chosenText} />}
      <Note
        icon="circleCheck"
        tint="green"
        text={answer.correct ? chosenText : `Right answer: ${options[correctIndex]}`}
      />
      {explanation !== null && <AppText color="caption">{explanation}</AppText>}
    </Surface>
  );
}

export function AnswerSection({ title, items }: { title: string; items: AnsweredQuestion[] }) {
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Column>
        {items.map(item => (
          <AnswerReview key={item.question.id} {...item} />
        ))}
      </Column>
    </Section>
  );
}
