import { useOutbox } from '../../store';
import { countUnsent } from '../outbox/job-wording';

/** The sentence to put before any step that signs out, or nothing when all was sent. */
export function useUnsentWarning(): string {
  const unsent = useOutbox();
  return unsent.length > 0 ? `${countUnsent(unsent)} will be lost. ` : '';
}
