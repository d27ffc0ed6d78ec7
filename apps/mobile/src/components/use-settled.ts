import { useEffect, useState } from 'react';

const PAUSE_IN_TYPING_MS = 300;

/** Follows `value` once it has stopped changing, so that typing asks the server only once. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_IN_TYPING_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
