import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Flex';
import { Surface } from '../../../components/atoms/Surface';
import { LegendItem } from '../../../components/charts/LegendItem';
import { Section } from '../../../components/molecules/Section';
import { MasteryRow } from '../../../components/organisms/MasteryRow';
import { MASTERY_RULE_TEXT } from '../../../components/organisms/progressText';
import type { ChapterProgress } from '../../../domain/progress/chapterProgress';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { setFilters } from '../../../store/slices/filters';
import { sortLowestMasteryFirst } from '../helpers';

export function ChapterMastery({ chapters }: { chapters: ChapterProgress[] }) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const isLowestFirst = useAppSelector(state => state.filters.isLowestMasteryFirst);
  const sortAction = {
    label: isLowestFirst ? 'Chapter order' : 'Lowest first',
    onPress: () => dispatch(setFilters({ isLowestMasteryFirst: !isLowestFirst })),
  };
  return (
    <Section title="Mastery by chapter" action={sortAction}>
      <Surface gap="xs">
        <Row wraps gap="md">
          <LegendItem color="mastered" label="Mastered" />
          <LegendItem color="learning" label="Learning" />
          <LegendItem color="outline" label="New" />
        </Row>
        {(isLowestFirst ? sortLowestMasteryFirst(chapters) : chapters).map(
          ({ id, title, counts }) => (
            <MasteryRow
              key={id}
              title={title}
              counts={counts}
              onPress={() => navigation.navigate('ChapterProgress', { chapterId: id })}
            />
          ),
        )}
        <AppText variant="caption">{MASTERY_RULE_TEXT}</AppText>
      </Surface>
    </Section>
  );
}
