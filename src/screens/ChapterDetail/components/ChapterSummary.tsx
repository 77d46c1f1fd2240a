import { View } from 'react-native';
import { FigureRow } from '../../../components/molecules/FigureRow';
import { LinkRow } from '../../../components/molecules/LinkRow';
import { RowList } from '../../../components/molecules/RowList';
import { formatFraction, formatInteger, formatPercent } from '../../../domain/format';
import type { CardCounts } from '../../../domain/progress/cardCounts';
import type { ChapterProgress } from '../../../domain/progress/chapterProgress';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { getChapterAppearance, layout } from '../../../theme';

interface ChapterSummaryProps {
  /** Null for the view over all chapters. */
  chapter: ChapterProgress | null;
  counts: CardCounts;
}

export function ChapterSummary({ chapter, counts }: ChapterSummaryProps) {
  const navigation = useStackNavigation();
  const figures = [
    { label: 'Cards', count: counts.total },
    ...(chapter ? [{ label: 'Quizzes', count: chapter.quizSets.length }] : []),
    { label: 'Seen', count: counts.seen },
    { label: 'Flagged', count: counts.flagged },
    { label: 'Favourites', count: counts.favourites },
  ];
  return (
    <RowList>
      {chapter && (
        <LinkRow
          appearance={getChapterAppearance(chapter.id)}
          title="Your progress"
          caption={`${formatPercent(counts.masteryPercent)} · ${formatFraction(counts.mastered, counts.total)} mastered`}
          onPress={() =>
            navigation.navigate('ChapterProgress', { chapterId: chapter.id }, { pop: true })
          }
        />
      )}
      <View style={layout.listRow}>
        <FigureRow
          figures={figures.map(({ label, count }) => ({ label, value: formatInteger(count) }))}
        />
      </View>
    </RowList>
  );
}
