import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { Touchable } from '../../../components/atoms/Touchable';
import type { Answer, ShuffledQuestion } from '../../../domain/attempt';
import { getAt } from '../../../domain/collections';
import { layout } from '../../../theme';
import { getOptionLetter } from '../helpers';
import { styles } from '../styles';

const FEEDBACK = {
  correct: {
    label: 'Right answer',
    icon: 'circleCheck',
    color: 'green',
    style: styles.correctOption,
  },
  wrong: { label: 'Your answer, wrong', icon: 'circleX', color: 'red', style: styles.wrongOption },
} as const;

interface AnswerOptionProps {
  question: ShuffledQuestion;
  index: number;
  /** Undefined until the question is answered. */
  answer: Answer | undefined;
  onChoose: () => void;
}

function getFeedback(index: number, correctIndex: number, chosenIndex: number) {
  if (index === correctIndex) {
    return FEEDBACK.correct;
  }
  return index === chosenIndex ? FEEDBACK.wrong : null;
}

export function AnswerOption({ question, index, answer, onChoose }: AnswerOptionProps) {
  const letter = getOptionLetter(index);
  const text = getAt(question.options, index);
  const content = (
    <>
      <AppText variant="button">{letter}</AppText>
      <AppText variant="cardText" style={layout.fill}>
        {text}
      </AppText>
    </>
  );

  if (!answer) {
    return (
      <Touchable aria-label={`${letter}: ${text}`} onPress={onChoose} style={styles.option}>
        {content}
      </Touchable>
    );
  }
  const feedback = getFeedback(index, question.correctIndex, answer.chosenIndex);
  return (
    <View
      accessible
      role="group"
      aria-label={`${feedback?.label ?? letter}: ${text}`}
      style={[styles.option, feedback?.style]}
    >
      {content}
      {feedback && <Icon name={feedback.icon} color={feedback.color} />}
    </View>
  );
}
