import { useState } from 'react';

/** Follows `value`, except that while `isHeld` it keeps the value from just before. */
export function useHeldValue<Value>(value: Value, isHeld: boolean): Value {
  const [held, setHeld] = useState({ value });
  if (!isHeld && held.value !== value) setHeld({ value });
  return isHeld ? held.value : value;
}
