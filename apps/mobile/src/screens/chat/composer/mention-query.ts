import { limits, mentionStarts } from '@pgc/shared';

export interface MentionQuery {
  /** Where the `@` stands. */
  start: number;
  /** What was typed between the `@` and the caret. */
  typed: string;
}

/** The mention being typed at the caret, if any. The `@` of an email address starts none. */
export function mentionQueryAt(text: string, caret: number): MentionQuery | null {
  const before = text.slice(0, caret);
  const start = before.lastIndexOf('@');
  if (!mentionStarts(before).includes(start)) return null;
  const typed = before.slice(start + 1);
  return typed.length > limits.displayName || /\s/.test(typed) ? null : { start, typed };
}

export function completeMention(text: string, { start, typed }: MentionQuery, name: string) {
  const head = `${text.slice(0, start)}@${name} `;
  const tail = text.slice(start + 1 + typed.length).replace(/^ /, '');
  return { text: head + tail, caret: head.length };
}
