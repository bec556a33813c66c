import { renderHook } from '@testing-library/react-native';

import { createParcel } from '../../../testing/server/createRecords';
import type { Parcel } from '../../../types/parcel';
import { useSwipeGesture } from './useSwipeGesture';

const FULL_SWIPE = { translationX: 120 } as never;

function beginSwipe() {
  const onSwipe = jest.fn();
  const hook = renderHook((parcel: Parcel) => useSwipeGesture(parcel, onSwipe), {
    initialProps: createParcel(1),
  });
  const getHandlers = () => hook.result.current.gesture.handlers;
  getHandlers().onBegin!(FULL_SWIPE);
  return { ...hook, onSwipe, getHandlers };
}

beforeEach(() => jest.useFakeTimers());

it('advances nothing when the row is recycled for another parcel in mid-swipe', () => {
  const { rerender, onSwipe, getHandlers } = beginSwipe();

  rerender(createParcel(2));
  getHandlers().onEnd!(FULL_SWIPE, true);

  expect(onSwipe).not.toHaveBeenCalled();
});

it('still advances when only the note changes in mid-swipe', () => {
  const { rerender, onSwipe, getHandlers } = beginSwipe();

  rerender(createParcel(1, { note: '전깃줄' }));
  getHandlers().onEnd!(FULL_SWIPE, true);

  expect(onSwipe).toHaveBeenCalledWith(expect.objectContaining({ id: '1' }));
});

it('advances nothing when the system cancels the swipe', () => {
  const { onSwipe, getHandlers } = beginSwipe();

  getHandlers().onEnd!(FULL_SWIPE, false);

  expect(onSwipe).not.toHaveBeenCalled();
});
