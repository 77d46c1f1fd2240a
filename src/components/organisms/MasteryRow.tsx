import { StyleSheet } from 'react-native';
import { formatInteger, formatPercent } from '../../domain/format';
import type { CardCounts } from '../../domain/progress/cardCounts';
import { layout, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Chip } from '../atoms/Chip';
import { Row } from '../atoms/Flex';
import { Touchable } from '../atoms/Touchable';
import { MasteryBar } from '../charts/progressBars';
import { describeMastery } from './progressText';

interface MasteryRowProps {
  title: string;
  counts: CardCounts;
  caption?: string;
  warning?: string;
  onPress: () => void;
}

/** One labelled bar of a mastery chart. */
export function MasteryRow({ title, counts, caption, warning, onPress }: MasteryRowProps) {
  const label = [title, describeMastery(counts), caption, warning].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <Row>
        <AppText variant="label" style={layout.fill}>
          {title}
        </AppText>
        <AppText variant="caption">
          {formatInteger(counts.mastered)} / {formatInteger(counts.total)} ·{' '}
          <AppText variant="strongCaption">{formatPercent(counts.masteryPercent)}</AppText>
        </AppText>
      </Row>
      <MasteryBar counts={counts} />
      {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      {warning !== undefined && <Chip label={warning} tint="orange" icon="trendingDown" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
});
