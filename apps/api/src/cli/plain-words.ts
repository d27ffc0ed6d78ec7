import { errorCode } from '../platform/disk/disk';
import { DISK_FULL_CODES } from '../platform/disk/space';
import { SetupError } from '../platform/settings/setup-error';

/** Undefined for a failure that is no mistake of the host's. */
export function plainWordsFor(error: unknown): string | undefined {
  if (error instanceof SetupError) return error.message;
  if (DISK_FULL_CODES.test(errorCode(error) ?? ''))
    return 'The disk is full. Free some space on it, and try again.';
  return error instanceof Error ? plainWordsFor(error.cause) : undefined;
}

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** People choose their own names, which must not steer the host's terminal. */
export const printable = (text: string) => text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');
