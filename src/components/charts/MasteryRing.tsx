import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatFraction, formatPercent } from '../../domain/format';
import type { CardCounts } from '../../domain/progress/cardCounts';
import { colors, type ColorName } from '../../theme';
import { AppText } from '../atoms/AppText';

const DIAMETER = 104;
const STROKE_WIDTH = 10;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Larger text would overflow the ring. */
const MAX_FONT_SCALE = 1.2;

/** The angle by which a round cap extends beyond the end of its arc. */
const CAP_DEGREES = (360 * STROKE_WIDTH) / 2 / CIRCUMFERENCE;

function Arc({ fraction, color }: { fraction: number; color: ColorName }) {
  // The two caps count towards the length; otherwise they would cover a small remaining share.
  const length =
    fraction === 1 ? CIRCUMFERENCE : Math.max(0.1, fraction * CIRCUMFERENCE - STROKE_WIDTH);
  return (
    <Circle
      cx={CENTER}
      cy={CENTER}
      r={RADIUS}
      fill="none"
      stroke={colors[color]}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={[length, CIRCUMFERENCE]}
      transform={`rotate(${CAP_DEGREES - 90} ${CENTER} ${CENTER})`}
    />
  );
}

export function MasteryRing({ counts }: { counts: CardCounts }) {
  const { total, mastered, seen, masteryPercent } = counts;
  const percentText = formatPercent(masteryPercent);
  return (
    <View
      accessible
      role="img"
      aria-label={`${percentText} mastered: ${formatFraction(mastered, total)} cards`}
      style={styles.ring}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Arc fraction={1} color="outline" />
          {seen > 0 && <Arc fraction={seen / total} color="learning" />}
          {mastered > 0 && <Arc fraction={mastered / total} color="mastered" />}
        </Svg>
      </View>
      <AppText variant="figure" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {percentText}
      </AppText>
      <AppText variant="chartLabel" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        mastered
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
});
