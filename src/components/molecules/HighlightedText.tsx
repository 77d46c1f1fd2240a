import { StyleSheet, Text } from 'react-native';
import type { TextSegment } from '../../domain/search/snippet';
import { colors, fonts, type TextVariant } from '../../theme';
import { AppText } from '../atoms/AppText';

interface HighlightedTextProps {
  segments: TextSegment[];
  variant: TextVariant;
}

export function HighlightedText({ segments, variant }: HighlightedTextProps) {
  return (
    <AppText variant={variant}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: fonts.bold, color: colors.dark, backgroundColor: colors.paleLime },
});
