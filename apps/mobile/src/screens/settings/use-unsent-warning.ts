import { countOf } from '../../components';
import { useOutbox } from '../../store';

/** The sentence to put before any step that signs out, or nothing when all was sent. */
export function useUnsentWarning(): string {
  const { length } = useOutbox();
  return length > 0 ? `${countOf(length, 'unsent message')} will be lost. ` : '';
}
