import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 160;

export function slideToRest(translateY: Animated.Value): void {
  const config = { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver: true };
  Animated.timing(translateY, config).start();
}

/** Returns the vertical offset of a sheet that slides up when it is mounted. */
export function useSlideIn(): Animated.Value {
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    slideToRest(translateY);
    return () => translateY.stopAnimation();
  }, [translateY]);

  return translateY;
}
