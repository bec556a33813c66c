import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useStableCallback } from '../../../hooks/useStableCallback';
import type { Parcel } from '../../../types/parcel';

const ACTIVATION_DISTANCE = 16;
const SCROLL_DISTANCE = 12;
const COMMIT_DISTANCE = 96;
export const MAX_SWIPE_DISTANCE = 148;
const RETURN_DURATION_MS = 140;

type Swipe = {
  gesture: PanGesture;
  translateX: Animated.Value;
  /** True from the start of a swipe until the row is back, so that its release is no tap. */
  hasSwiped(): boolean;
};

/**
 * The list recycles rows, and a sync can reorder them under the thumb. A swipe therefore counts
 * only if the row still shows the parcel and the status that it showed when the touch began.
 */
export function useSwipeGesture(parcel: Parcel, onSwipe: (parcel: Parcel) => void): Swipe {
  const { id, status } = parcel;
  const [translateX] = useState(() => new Animated.Value(0));
  const touchRef = useRef({ isValid: false, hasSwiped: false });

  useLayoutEffect(() => {
    touchRef.current.isValid = false;
    translateX.setValue(0);
  }, [id, status, translateX]);

  const beginTouch = useStableCallback(() => {
    touchRef.current = { isValid: status !== 'completed', hasSwiped: false };
  });
  const moveRow = useStableCallback(({ translationX }: { translationX: number }) => {
    touchRef.current.hasSwiped = true;
    if (!touchRef.current.isValid) return;
    translateX.setValue(Math.min(Math.max(translationX, 0), MAX_SWIPE_DISTANCE));
  });
  const releaseRow = useStableCallback((event: { translationX: number }, isCompleted: boolean) => {
    const config = { toValue: 0, duration: RETURN_DURATION_MS, useNativeDriver: true };
    const touch = touchRef.current;
    Animated.timing(translateX, config).start(() => (touch.hasSwiped = false));
    const isCommitted = isCompleted && event.translationX >= COMMIT_DISTANCE;
    if (isCommitted && touch.isValid) onSwipe(parcel);
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`swipe-${id}`)
        .runOnJS(true)
        .activeOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
        .onBegin(beginTouch)
        .onUpdate(moveRow)
        .onEnd(releaseRow),
    [id, beginTouch, moveRow, releaseRow],
  );

  return { gesture, translateX, hasSwiped: () => touchRef.current.hasSwiped };
}
