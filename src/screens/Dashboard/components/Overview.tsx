import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Divider } from '../../../components/atoms/Divider';
import { Icon } from '../../../components/atoms/Icon';
import { Surface } from '../../../components/atoms/Surface';
import { Touchable } from '../../../components/atoms/Touchable';
import { Well } from '../../../components/atoms/Well';
import { CARD_TOTALS } from '../../../components/organisms/progressText';
import { formatInteger } from '../../../domain/format';
import type { SelectionReport } from '../../../domain/progress/report';
import type { Streak } from '../../../domain/progress/streak';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useWrappingStyle } from '../../../hooks/useWrappingStyle';
import { layout, type Appearance } from '../../../theme';
import { styles } from '../styles';
import { MasterySummary } from './MasterySummary';

const TILE_CRITERIA = ['seen', 'mastered', 'flagged'] as const;

interface TotalTileProps extends Appearance {
  label: string;
  count: number;
  onPress: () => void;
}

function TotalTile({ icon, tint, label, count, onPress }: TotalTileProps) {
  const wrappingStyle = useWrappingStyle(116);
  return (
    <Touchable
      aria-label={`${label}: ${formatInteger(count)}`}
      onPress={onPress}
      style={[styles.tile, wrappingStyle]}
    >
      <Well style={styles.tileWell}>
        <Icon name={icon} color={tint} size={18} />
        <View>
          <AppText variant="rowTitle">{formatInteger(count)}</AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      </Well>
    </Touchable>
  );
}

interface OverviewProps {
  selection: SelectionReport;
  streak: Streak;
  onStreakPress: () => void;
}

export function Overview({ selection, streak, onStreakPress }: OverviewProps) {
  const navigation = useStackNavigation();
  return (
    <Surface padding="xl" gap="lg">
      <MasterySummary selection={selection} />
      <Divider />
      <View style={styles.tileGrid}>
        {TILE_CRITERIA.map(criterion => (
          <TotalTile
            key={criterion}
            {...CARD_TOTALS[criterion]}
            count={selection.counts[criterion]}
            onPress={() => navigation.navigate('CountedCards', { criterion })}
          />
        ))}
        <TotalTile
          label="Tests taken"
          icon="clipboardCheck"
          tint="purple"
          count={selection.testResults.length}
          onPress={() => navigation.navigate('TestHistory', { chapterId: null })}
        />
        <Touchable onPress={onStreakPress} style={styles.streakTile}>
          <Well tint="orange" style={styles.tileWell}>
            <Icon name="flame" color="orange" size={18} />
            <AppText variant="rowTitle" style={layout.fill}>
              {streak.currentDays === 0
                ? 'No streak'
                : `${formatInteger(streak.currentDays)}-day streak`}
            </AppText>
            <AppText variant="caption">Longest {formatInteger(streak.longestDays)}</AppText>
          </Well>
        </Touchable>
      </View>
    </Surface>
  );
}
