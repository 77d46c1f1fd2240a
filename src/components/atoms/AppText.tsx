import { Text, type TextProps } from 'react-native';
import {
  colors,
  MAX_TEXT_SCALE,
  textVariants,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the variant's colour. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color, align, style, ...textProps }: AppTextProps) {
  const colorStyle = color && { color: colors[color] };
  const alignStyle = align && { textAlign: align };
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...textProps}
      style={[textVariants[variant], colorStyle, alignStyle, style]}
    />
  );
}
