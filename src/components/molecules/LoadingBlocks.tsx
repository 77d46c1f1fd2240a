import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, layout, radii, spacing } from '../../theme';

const PULSE_DURATION_MS = 700;

interface LoadingBlocksProps {
  /** The heights of the screen's cards, from top to bottom. */
  heights: number[];
}

export function LoadingBlocks({ heights }: LoadingBlocksProps) {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const useNativeDriver = Platform.OS !== 'web';
    const steps = [0.4, 1].map(toValue =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[layout.pageContent, styles.blocks, { opacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { flex: 1, gap: spacing.md, overflow: 'hidden' },
  block: { backgroundColor: colors.outline, borderRadius: radii.card },
});
