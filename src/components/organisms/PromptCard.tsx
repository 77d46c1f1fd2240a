import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';

interface PromptCardProps {
  badge?: string;
  title: string;
  caption: string;
  onPress: () => void;
}

/** The dark card that holds a screen's main action. */
export function PromptCard({ badge, title, caption, onPress }: PromptCardProps) {
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Column gap="xs" style={layout.fill}>
        {badge !== undefined && (
          <View style={styles.badge}>
            <AppText variant="strongCaption" color="surface">
              {badge}
            </AppText>
          </View>
        )}
        <AppText variant="header" color="surface">
          {title}
        </AppText>
        <AppText variant="caption" color="captionOnDark">
          {caption}
        </AppText>
      </Column>
      <View style={styles.playCircle}>
        <Icon name="play" color="dark" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 112,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.dark,
  },
  badge: {
    alignSelf: 'flex-start',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.chip,
    backgroundColor: colors.darkRaised,
  },
  playCircle: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.lime,
  },
});
