import { memo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { DeferredMount } from '../../components/atoms/DeferredMount';
import { EmptyState } from '../../components/molecules/EmptyState';
import { PromptCard } from '../../components/organisms/PromptCard';
import { TabPage } from '../../components/templates/Page';
import { QueryContent } from '../../components/templates/QueryContent';
import { ScrollContent } from '../../components/templates/ScrollContent';
import type { ProgressReport } from '../../domain/progress/report';
import { useLaunchStudy } from '../../hooks/connected/useLaunchStudy';
import { useProgressReport } from '../../hooks/connected/useProgressReport';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { startSuggestion } from '../../store/thunks/startSuggestion';
import { ChapterMastery } from './components/ChapterMastery';
import { ChapterPicker } from './components/ChapterPicker';
import { MasteryTrend } from './components/MasteryTrend';
import { Overview } from './components/Overview';
import { RankingSections } from './components/RankingSections';
import { StudyDays } from './components/StudyDays';
import { TestScores } from './components/TestScores';
import { describeSuggestion } from './suggestionText';

const LOADING_HEIGHTS = [332, 112, 32, 236];

const DashboardContent = memo(({ report }: { report: ProgressReport }) => {
  const { today, streak, calendar, selection } = report;
  const { suggestion, ranking } = selection;
  const launchStudy = useLaunchStudy();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);

  function startSuggestedStudy(): void {
    if (suggestion) {
      launchStudy(startSuggestion(suggestion));
    }
  }

  function scrollToStudyDays(): void {
    scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  if (report.isEmpty) {
    return (
      <ScrollContent>
        <EmptyState
          icon="chartColumn"
          tint="green"
          title="Study some cards to see statistics"
          message="Your mastery, test scores and weakest chapters will appear here."
          action={{ label: 'Start studying', onPress: startSuggestedStudy }}
        />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent ref={scrollViewRef}>
      <Overview selection={selection} streak={streak} onStreakPress={scrollToStudyDays} />
      {suggestion && (
        <PromptCard
          badge="Study next"
          {...describeSuggestion(suggestion, ranking)}
          onPress={startSuggestedStudy}
        />
      )}
      <RankingSections ranking={ranking} />
      <DeferredMount>
        <ChapterMastery chapters={selection.chapters} />
        <TestScores results={selection.testResults} today={today} />
        <MasteryTrend trend={selection.masteryTrend} today={today} />
        <StudyDays calendar={calendar} today={today} />
      </DeferredMount>
    </ScrollContent>
  );
});

export function Dashboard() {
  const query = useProgressReport();
  return (
    <TabPage title="Dashboard" trailing={<ChapterPicker />}>
      <QueryContent query={query} loadingHeights={LOADING_HEIGHTS}>
        {report => <DashboardContent report={report} />}
      </QueryContent>
    </TabPage>
  );
}
