import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardCounts } from '../../domain/progress/cardCounts';
import { layout, spacing } from '../../theme';
import { Column, Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';
import { MasteryRing } from '../charts/MasteryRing';

interface RingSummaryProps extends PropsWithChildren {
  counts: CardCounts;
  onExplain: () => void;
}

/** The mastery ring with figures beside it. A tap explains them. */
export function RingSummary({ counts, onExplain, children }: RingSummaryProps) {
  return (
    <Touchable accessibilityHint="Explains these figures" onPress={onExplain}>
      <Row gap="lg">
        <MasteryRing counts={counts} />
        <Column gap="xs" style={layout.fill}>
          {children}
        </Column>
      </Row>
      <View style={styles.infoIcon}>
        <Icon name="info" size={16} color="caption" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Sits in the padding of the enclosing card, clear of the figures.
  infoIcon: { position: 'absolute', top: -spacing.md, right: -spacing.md },
});
