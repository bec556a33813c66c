import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useTheme } from '../../theme';
import type { Point } from '../../types/geometry';

const MIN_SEGMENT_PIXELS = 4;
/** A touch that stays within this distance of its start is a tap. */
const TAP_SLOP_PIXELS = 10;

type LassoOverlayProps = { onDraw(path: Point[]): void; onTap(point: Point): void };

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function LassoOverlay({ onDraw, onTap }: LassoOverlayProps): ReactElement {
  const { colors } = useTheme();
  const strokeRef = useRef({ origin: { x: 0, y: 0 }, path: [] as Point[] });
  const [drawnPath, setDrawnPath] = useState<Point[]>([]);

  function startStroke({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    // Android makes later locations relative to whichever view is under the finger.
    const origin = { x: pageX - locationX, y: pageY - locationY };
    strokeRef.current = { origin, path: [{ x: locationX, y: locationY }] };
  }

  function extendStroke({ nativeEvent }: GestureResponderEvent): void {
    const { origin, path } = strokeRef.current;
    const point = { x: nativeEvent.pageX - origin.x, y: nativeEvent.pageY - origin.y };
    if (getDistance(point, path.at(-1)!) < MIN_SEGMENT_PIXELS) return;
    path.push(point);
    setDrawnPath([...path]);
  }

  function endStroke(): void {
    const { path } = strokeRef.current;
    const start = path[0]!;
    setDrawnPath([]);
    if (path.every((point) => getDistance(point, start) < TAP_SLOP_PIXELS)) onTap(start);
    else onDraw(path);
  }

  return (
    <View
      testID="lasso"
      style={styles.overlay}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      onResponderRelease={endStroke}
      onResponderTerminate={() => setDrawnPath([])}
    >
      {drawnPath.length > 0 && (
        <Svg width="100%" height="100%">
          <Polygon
            points={drawnPath.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill={colors.highlight}
            fillOpacity={0.16}
            stroke={colors.highlight}
            strokeWidth={3}
            strokeDasharray="8 6"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-only' },
});
