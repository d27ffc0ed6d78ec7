import type { SaveResult } from '../../attachments/file-saver';
import type { SentFile } from '../../attachments/sent-file';
import { countOf, isolate } from '../wording';

const NAMES_SHOWN = 3;

function listNames(reason: string, names: string[]): string[] {
  if (names.length === 0) return [];
  const shown = names.slice(0, NAMES_SHOWN).map(isolate).join(', ');
  const others = names.length - NAMES_SHOWN;
  return [`${reason}: ${shown}${others > 0 ? ` and ${others} more` : ''}`];
}

export function describeSaved(files: readonly SentFile[], count: number): string {
  const noun = files.every(({ kind }) => kind === 'photo') ? 'Photo' : 'File';
  return `${count === 1 ? noun : countOf(count, noun.toLowerCase())} saved`;
}

/** Null when every file went. */
export function describeMissed({ outcome, count, gone, refused }: SaveResult): string | null {
  const missed = gone.length + refused.length;
  if (missed === 0) return null;
  return [
    `${count - missed} of ${count} ${outcome.status === 'shared' ? 'shared' : 'saved'}`,
    ...listNames('Not available any more', gone),
    ...listNames("Couldn't be saved", refused),
  ].join('\n');
}
