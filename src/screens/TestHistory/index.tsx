import { memo } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Surface } from '../../components/atoms/Surface';
import { LinkRow } from '../../components/molecules/LinkRow';
import { NoTestState } from '../../components/organisms/NoTestState';
import { describeTestResult } from '../../components/organisms/ScoreHistory/helpers';
import { InnerPage } from '../../components/templates/Page';
import { QueryContent } from '../../components/templates/QueryContent';
import { formatQuantity } from '../../domain/format';
import type { ProgressReport } from '../../domain/progress/report';
import { findSameDayRetakeIds } from '../../domain/progress/testStatistics';
import { useProgressReport } from '../../hooks/connected/useProgressReport';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors';
import { layout } from '../../theme';
import type { ScreenProps, StackParams } from '../../types/routes';
import { listHistoryResults } from './helpers';
import { styles } from './styles';

interface HistoryListProps {
  report: ProgressReport;
  params: StackParams['TestHistory'];
}

const HistoryList = memo(({ report, params }: HistoryListProps) => {
  const navigation = useStackNavigation();
  const catalog = useAppSelector(selectCatalog);
  const results = listHistoryResults(report, params);
  const retakeIds = findSameDayRetakeIds(results);

  if (results.length === 0) {
    return (
      <NoTestState message="Open a chapter and choose Test. Each test you finish is listed here." />
    );
  }
  return (
    <FlatList
      data={[...results].reverse()}
      keyExtractor={result => result.attemptId}
      windowSize={7}
      contentContainerStyle={[layout.pageContent, styles.listContent]}
      ListHeaderComponent={
        <AppText color="caption">{formatQuantity(results.length, 'test')}, newest first</AppText>
      }
      renderItem={({ item: result }) => (
        <Surface padding="none">
          <LinkRow
            {...describeTestResult(result, retakeIds.has(result.attemptId), catalog, report.today)}
            onPress={() => navigation.navigate('TestResults', { attemptId: result.attemptId })}
          />
        </Surface>
      )}
    />
  );
});

export function TestHistory({ route: { params } }: ScreenProps<'TestHistory'>) {
  const query = useProgressReport();
  const isNarrowed = params.chapterId !== null || params.period !== undefined;
  return (
    <InnerPage title={isNarrowed ? 'Tests' : 'All tests'}>
      <QueryContent query={query}>
        {report => <HistoryList report={report} params={params} />}
      </QueryContent>
    </InnerPage>
  );
}
