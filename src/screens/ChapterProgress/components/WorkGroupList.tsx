import { LinkRow } from '../../../components/molecules/LinkRow';
import { RowList } from '../../../components/molecules/RowList';
import { Section } from '../../../components/molecules/Section';
import { WORK_GROUP_DEFINITIONS } from '../../../components/organisms/progressText';
import type { EpochDay } from '../../../domain/calendar';
import { formatInteger } from '../../../domain/format';
import type { ChapterProgress } from '../../../domain/progress/chapterProgress';
import { countWorkCards, WORK_GROUPS, type WorkGroup } from '../../../domain/progress/workGroups';
import { useLaunchStudy } from '../../../hooks/connected/useLaunchStudy';
import { startWorkCards } from '../../../store/thunks/startCards';
import type { Appearance } from '../../../theme';

const GROUP_ROWS: Record<WorkGroup, { title: string; appearance: Appearance }> = {
  missed: { title: 'Missed', appearance: { icon: 'circleX', tint: 'red' } },
  almostMastered: { title: 'Almost mastered', appearance: { icon: 'target', tint: 'green' } },
  stillLearning: { title: 'Still learning', appearance: { icon: 'clock', tint: 'purple' } },
  dueRefresh: { title: 'Due a refresh', appearance: { icon: 'rotateCcw', tint: 'orange' } },
  new: { title: 'New', appearance: { icon: 'sparkles', tint: 'blue' } },
};

export function WorkGroupList({ chapter, today }: { chapter: ChapterProgress; today: EpochDay }) {
  const launchStudy = useLaunchStudy();
  return (
    <Section title="Cards to work on">
      <RowList>
        {WORK_GROUPS.map(group => {
          const cardCount = countWorkCards(chapter.buckets, { group }, today);
          return (
            <LinkRow
              key={group}
              {...GROUP_ROWS[group]}
              caption={WORK_GROUP_DEFINITIONS[group]}
              value={formatInteger(cardCount)}
              onPress={
                cardCount === 0 ? null : () => launchStudy(startWorkCards(chapter.id, { group }))
              }
            />
          );
        })}
      </RowList>
    </Section>
  );
}
