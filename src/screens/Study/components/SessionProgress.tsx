import { AppText } from '../../../components/atoms/AppText';
import { Column, Row } from '../../../components/atoms/Flex';
import { StackedBar } from '../../../components/charts/StackedBar';
import { formatFraction } from '../../../domain/format';
import { STUDY_MODE_LABELS, type StudyMode } from '../../../domain/session';
import { layout } from '../../../theme';
import { styles } from '../styles';

interface SessionProgressProps {
  mode: StudyMode;
  /** Zero-based. */
  position: number;
  total: number;
}

export function SessionProgress({ mode, position, total }: SessionProgressProps) {
  const modeLabel = STUDY_MODE_LABELS[mode];
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={`${modeLabel}, ${formatFraction(position + 1, total)}`}
      style={[layout.column, styles.progress]}
    >
      <Row>
        <AppText variant="caption" style={layout.fill}>
          {modeLabel}
        </AppText>
        <AppText variant="strongCaption">
          {position + 1} / {total}
        </AppText>
      </Row>
      <StackedBar total={total} segments={[{ value: position + 1, color: 'mastered' }]} />
    </Column>
  );
}
