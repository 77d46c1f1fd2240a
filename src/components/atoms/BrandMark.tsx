import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';

export function BrandMark() {
  return (
    <Svg width={32} height={32} viewBox="0 0 32 32" fill="none" strokeWidth={3}>
      <Circle cx={16} cy={16} r={14} stroke={colors.heading} />
      <Path d="M16 8a8 8 0 1 1-8 8" stroke={colors.lime} strokeLinecap="round" />
      <Circle cx={16} cy={16} r={3} fill={colors.heading} />
    </Svg>
  );
}
