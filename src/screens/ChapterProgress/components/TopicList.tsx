import { useMemo, useState } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Surface } from '../../../components/atoms/Surface';
import { LinkRow } from '../../../components/molecules/LinkRow';
import { Section } from '../../../components/molecules/Section';
import { BottomSheet } from '../../../components/organisms/BottomSheet';
import { MasteryRow } from '../../../components/organisms/MasteryRow';
import { describeLatestAndBest } from '../../../components/organisms/progressText';
import { formatQuantity } from '../../../domain/format';
import type { ChapterProgress } from '../../../domain/progress/chapterProgress';
import { rankByScore } from '../../../domain/progress/ranking';
import { listTopicProgress, type TopicProgress } from '../../../domain/progress/topicProgress';
import { useLaunchStudy } from '../../../hooks/connected/useLaunchStudy';
import type { LaunchThunk } from '../../../store/thunks/runLaunch';
import { startTopicCards } from '../../../store/thunks/startCards';
import { startQuiz } from '../../../store/thunks/startTest';

interface TopicSheetProps {
  chapterId: number;
  topic: TopicProgress;
  onClose: () => void;
}

function TopicSheet({ chapterId, topic, onClose }: TopicSheetProps) {
  const launchStudy = useLaunchStudy();
  const { topicId, title, counts, quizSet, openTest } = topic;

  function closeAndLaunch(launch: LaunchThunk): void {
    onClose();
    launchStudy(launch);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <LinkRow
        appearance={{ icon: 'layers', tint: 'green' }}
        title="Study the cards"
        caption={formatQuantity(counts.total, 'card')}
        onPress={() => closeAndLaunch(startTopicCards(chapterId, topicId))}
      />
      {quizSet && (
        <LinkRow
          appearance={{ icon: 'clipboardCheck', tint: 'blue' }}
          title={openTest ? 'Continue the quiz' : 'Take the quiz'}
          caption={formatQuantity(quizSet.questionCount, 'question')}
          onPress={() => closeAndLaunch(startQuiz(quizSet.id))}
        />
      )}
    </BottomSheet>
  );
}

export function TopicList({ chapter }: { chapter: ChapterProgress }) {
  const [openTopic, setOpenTopic] = useState<TopicProgress | null>(null);
  const topics = useMemo(() => listTopicProgress(chapter), [chapter]);
  // Own cards have no quiz, so half of their score could never be earned.
  const [weakestTopic] = rankByScore(topics.filter(topic => topic.quizSet !== null)).weakest;
  return (
    <Section title="Topics">
      <Surface gap="none">
        {topics.map(topic => (
          <MasteryRow
            key={topic.topicId ?? 'own'}
            title={topic.title}
            counts={topic.counts}
            caption={topic.quizSet ? describeLatestAndBest(topic.tests) : undefined}
            warning={topic === weakestTopic ? 'Weakest topic' : undefined}
            onPress={() => setOpenTopic(topic)}
          />
        ))}
        {weakestTopic && (
          <AppText variant="caption">
            Topics are scored like chapters: half mastery, half test average.
          </AppText>
        )}
      </Surface>
      {openTopic && (
        <TopicSheet chapterId={chapter.id} topic={openTopic} onClose={() => setOpenTopic(null)} />
      )}
    </Section>
  );
}
