import { View } from 'react-native';
import { colors, icons, type ColorName, type IconName } from '../../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ name, size = 20, color = 'heading', isFilled = false }: IconProps) {
  const LucideIcon = icons[name];
  return (
    <View aria-hidden>
      <LucideIcon size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
