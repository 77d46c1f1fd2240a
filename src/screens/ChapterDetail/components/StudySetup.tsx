import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Column } from '../../../components/atoms/Flex';
import { Note } from '../../../components/molecules/Note';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { Section } from '../../../components/molecules/Section';
import { FooterBar, FooterButton } from '../../../components/templates/FooterBar';
import { ScrollContent } from '../../../components/templates/ScrollContent';
import { EMPTY_LIST_MESSAGES } from '../../../domain/card';
import { getById } from '../../../domain/collections';
import { getFilterCount } from '../../../domain/progress/cardCounts';
import type { ProgressReport } from '../../../domain/progress/report';
import { listQuizProgress } from '../../../domain/progress/topicProgress';
import { STUDY_MODE_LABELS, STUDY_MODES, type StudyMode } from '../../../domain/session';
import { useLaunchStudy } from '../../../hooks/connected/useLaunchStudy';
import { startFilteredCards } from '../../../store/thunks/startCards';
import { layout } from '../../../theme';
import type { StackParams } from '../../../types/routes';
import { findSelectedQuiz, MODE_DESCRIPTIONS } from '../helpers';
import { ChapterSummary } from './ChapterSummary';
import { FilterPicker } from './FilterPicker';
import { QuizButtons, QuizPicker } from './QuizPicker';

const CARD_MODES = STUDY_MODES.filter(mode => mode !== 'test');

interface StudySetupProps {
  report: ProgressReport;
  params: StackParams['ChapterDetail'];
}

export function StudySetup({ report, params }: StudySetupProps) {
  const { chapterId } = params;
  const launchStudy = useLaunchStudy();
  const [mode, setMode] = useState<StudyMode>('learning');
  const [filter, setFilter] = useState(params.filter);
  const [chosenQuizId, setChosenQuizId] = useState<string | null>(null);

  const chapter = chapterId === null ? null : getById(report.chapters, chapterId);
  const { counts } = chapter ?? report;
  const quizzes = useMemo(() => (chapter ? listQuizProgress(chapter) : []), [chapter]);
  const quiz = mode === 'test' ? findSelectedQuiz(quizzes, chosenQuizId) : undefined;
  const isFilterEmpty = mode !== 'test' && getFilterCount(counts, filter) === 0;
  // A set opened from the dashboard has the filter 'all', which is never empty itself.
  const isExhausted =
    params.isExhausted && filter === params.filter && (isFilterEmpty || filter === 'all');

  return (
    <>
      <ScrollContent>
        {isExhausted && <Note icon="info" tint="orange" text="Nothing left in this filter" />}
        <ChapterSummary chapter={chapter} counts={counts} />
        <Section title="Mode">
          <Column gap="xs">
            <PillGroup
              label="Study mode"
              options={chapter ? STUDY_MODES : CARD_MODES}
              optionLabels={STUDY_MODE_LABELS}
              value={mode}
              onChange={setMode}
            />
            <AppText color="caption">{MODE_DESCRIPTIONS[mode]}</AppText>
          </Column>
        </Section>
        {quiz ? (
          <QuizPicker quizzes={quizzes} selectedQuiz={quiz} onSelect={setChosenQuizId} />
        ) : (
          <FilterPicker
            chapterId={chapterId}
            counts={counts}
            filter={filter}
            onChange={setFilter}
          />
        )}
      </ScrollContent>
      <FooterBar isAboveTabBar>
        {/* Pinned, so that a short screen never shows a disabled Start without its reason. */}
        {isFilterEmpty && (
          <View style={layout.column}>
            <Note icon="info" tint="blue" text={EMPTY_LIST_MESSAGES[filter]} />
          </View>
        )}
        {quiz && <QuizButtons quiz={quiz} />}
        {mode !== 'test' && (
          <FooterButton
            label="Start"
            icon="play"
            disabled={isFilterEmpty}
            onPress={() => launchStudy(startFilteredCards(mode, { chapterId, filter }))}
          />
        )}
      </FooterBar>
    </>
  );
}
