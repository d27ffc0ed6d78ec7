import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

// Not a screen's param, which would put it into the browser's address and history.
const useCarried = create<{ email?: string }>(() => ({}));

/** Spares typing the address again on the next screen. */
export const carryEmail = (email: string | undefined) => useCarried.setState({ email });

export function useCarriedEmail(fillIn: (email: string) => void) {
  const carried = useCarried();
  const onCarried = useEffectEvent(fillIn);
  useEffect(() => {
    if (carried.email) onCarried(carried.email);
  }, [carried]);
}
