import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type DimensionValue } from 'react-native';

import { useTheme } from '../theme';

type SkeletonProps = { width?: DimensionValue; height?: DimensionValue };

const PULSE_DURATION_MS = 700;

export function Skeleton({ width = '100%', height = 16 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      style={{ width, height, opacity, borderRadius: 8, backgroundColor: colors.border }}
    />
  );
}
