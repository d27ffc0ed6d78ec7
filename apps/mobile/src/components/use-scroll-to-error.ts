import { createContext, useCallback, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { useTheme } from '../theme';

/** The controls of the enclosing form that show an error. */
export const InvalidControls = createContext<Set<View> | null>(null);

const topOf = (control: View, body: View) =>
  new Promise<number>((resolve) =>
    control.measureLayout(
      body,
      (_left, top) => resolve(top),
      () => resolve(Infinity),
    ),
  );

export function useScrollToError() {
  const { space } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);
  const [invalid] = useState(() => new Set<View>());
  const scrollToError = useCallback(async () => {
    const body = bodyRef.current;
    if (!body) return;
    const top = Math.min(...(await Promise.all([...invalid].map((it) => topOf(it, body)))));
    if (top < Infinity) scrollRef.current?.scrollTo({ y: top - space.xxl });
  }, [invalid, space]);
  return { scrollRef, bodyRef, invalid, scrollToError };
}
