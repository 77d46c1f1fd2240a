import { useState } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Chip } from '../../../components/atoms/Chip';
import { LegendItem } from '../../../components/charts/LegendItem';
import { Dialog } from '../../../components/organisms/Dialog';
import { MASTERY_RULE_TEXT } from '../../../components/organisms/progressText';
import { RingSummary } from '../../../components/organisms/RingSummary';
import { formatFraction, formatInteger, formatPercent } from '../../../domain/format';
import type { SelectionReport } from '../../../domain/progress/report';
import { describeWeeklyChange } from '../helpers';

export function MasterySummary({
  selection: { counts, weeklyMasteryChange },
}: {
  selection: SelectionReport;
}) {
  const [isExplaining, setIsExplaining] = useState(false);
  const weeklyChange = describeWeeklyChange(weeklyMasteryChange);
  return (
    <>
      <RingSummary counts={counts} onExplain={() => setIsExplaining(true)}>
        <LegendItem color="mastered" value={formatInteger(counts.mastered)} label="mastered" />
        <LegendItem color="learning" value={formatInteger(counts.learning)} label="learning" />
        <LegendItem color="outline" value={formatInteger(counts.new)} label="new" />
        <Chip {...weeklyChange} />
      </RingSummary>
      {isExplaining && (
        <Dialog title="How mastery works" onClose={() => setIsExplaining(false)}>
          <AppText>{MASTERY_RULE_TEXT}</AppText>
          <AppText>
            Any other card you have seen is learning. “Didn't know” moves a mastered card back to
            learning, and one more “Knew it” restores it.
          </AppText>
          <AppText>
            You have mastered {formatFraction(counts.mastered, counts.total)} cards, which rounds to{' '}
            {formatPercent(counts.masteryPercent)}. “{weeklyChange.label}” compares that count with
            a week ago.
          </AppText>
        </Dialog>
      )}
    </>
  );
}
