import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg from 'react-native-svg';
import type { Position } from './scales';

interface ChartCanvasProps {
  /** The chart's text equivalent for screen readers. */
  description: string;
  height: number;
  renderContent: (width: number) => ReactNode;
  onTap?: (position: Position, width: number) => void;
}

/** An SVG of fixed `height` that fills the available width. */
export function ChartCanvas({ description, height, renderContent, onTap }: ChartCanvasProps) {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report a width of 0; its chart keeps the last real one.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height }}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => onTap !== undefined}
      onResponderRelease={({ nativeEvent }) =>
        onTap?.({ x: nativeEvent.locationX, y: nativeEvent.locationY }, width)
      }
    >
      {width > 0 && (
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            {renderContent(width)}
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch's location is relative to its target, which must be the canvas and not a shape.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
