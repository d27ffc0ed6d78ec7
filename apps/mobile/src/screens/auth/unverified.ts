import { limits } from '@pgc/shared';
import { create } from 'zustand';

export interface Credentials {
  email: string;
  password: string;
}

interface Unverified {
  credentials: Credentials | null;
  resendAt: number;
}

/** The sign-up that awaits its mail. It is held in memory alone: never stored, never in an address. */
export const useUnverified = create<Unverified>(() => ({ credentials: null, resendAt: 0 }));

export function startResendCooldown(waitMs: number = limits.resendCooldownMs) {
  useUnverified.setState({ resendAt: Date.now() + waitMs });
}
