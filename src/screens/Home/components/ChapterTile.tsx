import { AppText } from '../../../components/atoms/AppText';
import { Column, Row } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { Surface } from '../../../components/atoms/Surface';
import { Touchable } from '../../../components/atoms/Touchable';
import { MasteryBar } from '../../../components/charts/progressBars';
import { describeMastery } from '../../../components/organisms/progressText';
import { formatFraction, formatPercent } from '../../../domain/format';
import type { ChapterProgress } from '../../../domain/progress/chapterProgress';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { getChapterAppearance, layout } from '../../../theme';
import { styles } from '../styles';

export function ChapterTile({ chapter: { id, title, counts } }: { chapter: ChapterProgress }) {
  const navigation = useStackNavigation();
  return (
    <Touchable
      aria-label={`${title}, ${describeMastery(counts)}`}
      onPress={() => navigation.navigate('ChapterDetail', { chapterId: id, filter: 'all' })}
    >
      <Surface padding="md" style={styles.chapterTile}>
        <IconTile {...getChapterAppearance(id)} />
        <Column gap="xs" style={layout.fill}>
          <Row>
            <AppText variant="rowTitle" style={layout.fill}>
              {title}
            </AppText>
            <AppText variant="rowTitle">{formatPercent(counts.masteryPercent)}</AppText>
          </Row>
          <MasteryBar counts={counts} />
          <AppText variant="caption">
            {formatFraction(counts.mastered, counts.total)} mastered
          </AppText>
        </Column>
      </Surface>
    </Touchable>
  );
}
