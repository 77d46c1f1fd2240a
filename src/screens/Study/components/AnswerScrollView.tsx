import { useRef, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { layout, spacing } from '../../../theme';
import { styles } from '../styles';

interface AnswerScrollViewProps {
  /** Pass the handler as `onLayout` to the answer, whose parent must start at the content's top. */
  children: (handleAnswerLayout: (event: LayoutChangeEvent) => void) => ReactNode;
}

/** Scrolls an answer into view if it appears below the visible area. */
export function AnswerScrollView({ children }: AnswerScrollViewProps) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeightRef.current = nativeEvent.layout.height;
  }

  function handleAnswerLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { y: answerTop, height: answerHeight } = nativeEvent.layout;
    const overflow = answerTop + answerHeight + spacing.lg - viewportHeightRef.current;
    if (overflow > 0) {
      scrollViewRef.current?.scrollTo({
        y: Math.min(answerTop, overflow),
        animated: !isMotionReduced,
      });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      onLayout={handleViewportLayout}
      contentContainerStyle={[layout.pageContent, styles.scrollContent]}
    >
      {children(handleAnswerLayout)}
    </ScrollView>
  );
}
