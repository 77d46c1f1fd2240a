import { StyleSheet } from 'react-native';
import type { ChapterProgress } from '../../domain/progress/chapterProgress';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { layout, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';
import { ScoreHalvesBar } from '../charts/progressBars';
import { describeScoreHalves } from './progressText';

interface RankedChapterRowProps {
  chapter: ChapterProgress;
  /** 1 for the best chapter. */
  rank?: number;
}

export function RankedChapterRow({ chapter, rank }: RankedChapterRowProps) {
  const navigation = useStackNavigation();
  const title = rank === undefined ? chapter.title : `${rank}. ${chapter.title}`;
  const score = Math.round(chapter.score);
  const caption = describeScoreHalves(chapter);
  return (
    <Touchable
      aria-label={`${title}, score ${score}, ${caption}`}
      onPress={() => navigation.navigate('ChapterProgress', { chapterId: chapter.id })}
      style={[layout.listRow, styles.row]}
    >
      <Row gap="xs">
        <AppText variant="rowTitle" style={layout.fill}>
          {title}
        </AppText>
        <AppText variant="rowTitle">{score}</AppText>
        <Icon name="chevronRight" size={16} color="caption" />
      </Row>
      <ScoreHalvesBar performance={chapter} />
      <AppText variant="caption">{caption}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
