import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import type { CardTextField } from '../../../domain/cardValidation';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { spacing } from '../../../theme';

/** Keeps the focused field above the keyboard. iOS shrinks the scroll view but does not scroll it. */
export function useFieldScrolling() {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldOffsetsRef = useRef({ front: 0, back: 0, comment: 0 });
  const [focusedField, setFocusedField] = useState<CardTextField | null>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  // `viewportHeight` is a dependency because a lower offset is reachable only after the shrink.
  useEffect(() => {
    if (isKeyboardVisible && focusedField !== null) {
      const y = fieldOffsetsRef.current[focusedField] - spacing.sm;
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }
  }, [isKeyboardVisible, focusedField, viewportHeight, isMotionReduced]);

  return {
    scrollViewRef,
    handleViewportLayout: (event: LayoutChangeEvent) =>
      setViewportHeight(event.nativeEvent.layout.height),
    getFieldScrollProps: (field: CardTextField) => ({
      onFocus: () => setFocusedField(field),
      onLayout(event: LayoutChangeEvent) {
        fieldOffsetsRef.current[field] = event.nativeEvent.layout.y;
      },
    }),
  };
}
