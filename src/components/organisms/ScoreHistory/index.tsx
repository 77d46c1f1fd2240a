import { useState } from 'react';
import { View } from 'react-native';
import type { EpochDay } from '../../../domain/calendar';
import { getAt } from '../../../domain/collections';
import type { Catalog } from '../../../domain/content';
import { formatPercent } from '../../../domain/format';
import type { ScoreSeries } from '../../../domain/progress/scoreSeries';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { Column } from '../../atoms/Flex';
import { AppText } from '../../atoms/AppText';
import { LineChart } from '../../charts/LineChart';
import { FigureRow } from '../../molecules/FigureRow';
import { ChartSelection } from '../../molecules/ChartSelection';
import { describeMarkers, describePoint, describeSeries, getPointPeriod } from './helpers';

const PERCENT_TICKS = [0, 50, 100];

interface ScoreHistoryProps {
  series: ScoreSeries;
  /** The chapter that `series` covers, or null for the dashboard's selection. */
  chapterId: number | null;
  catalog: Catalog;
  today: EpochDay;
}

/** The test-score chart, its selected point and its summary figures. */
export function ScoreHistory({ series, chapterId, catalog, today }: ScoreHistoryProps) {
  const navigation = useStackNavigation();
  const { firstDay, lastDay, points, statistics } = series;
  // An attempt id, unlike an index, identifies the same point after the range or the data changes.
  const [selectedAttemptId, setSelectedAttemptId] = useState<string | null>(null);
  const selectedPoint =
    points.find(({ results }) => results.some(result => result.attemptId === selectedAttemptId)) ??
    getAt(points, -1);
  const selectedIndex = points.indexOf(selectedPoint);

  function selectPoint(index: number): void {
    setSelectedAttemptId(getAt(getAt(points, index).results, 0).attemptId);
  }

  function reviewSelectedPoint(): void {
    if (selectedPoint.results.length === 1) {
      navigation.navigate('TestResults', { attemptId: getAt(selectedPoint.results, 0).attemptId });
    } else {
      navigation.navigate('TestHistory', { chapterId, period: getPointPeriod(selectedPoint) });
    }
  }

  return (
    <Column gap="md">
      <View>
        <LineChart
          description={describeSeries(series, today)}
          axes={{ firstDay, lastDay, valueTicks: PERCENT_TICKS, formatValue: formatPercent }}
          points={points.map(point => ({
            day: point.axisDay,
            value: point.percent,
            marker: point.isSameDayRetake ? 'hollow' : 'solid',
          }))}
          color="tests"
          selectedIndex={selectedIndex}
          onSelect={selectPoint}
        />
        <ChartSelection
          itemName="score"
          index={selectedIndex}
          count={points.length}
          {...describePoint(selectedPoint, catalog, today)}
          isChosenByUser={selectedAttemptId !== null}
          legend={<AppText variant="caption">{describeMarkers(series)}</AppText>}
          action={{ label: 'Review', onPress: reviewSelectedPoint }}
          onSelect={selectPoint}
        />
      </View>
      <FigureRow
        figures={[
          { label: 'First', value: formatPercent(statistics.firstPercent) },
          { label: 'Latest', value: formatPercent(statistics.latestPercent) },
          { label: 'Best', value: formatPercent(statistics.bestPercent) },
          { label: 'Average', value: formatPercent(statistics.averagePercent) },
        ]}
      />
    </Column>
  );
}
