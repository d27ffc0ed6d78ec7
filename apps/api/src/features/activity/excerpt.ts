const EXCERPT_LENGTH = 140;

/** One short line, cut between code points. */
export function excerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  const start = characters.slice(0, EXCERPT_LENGTH).join('');
  return characters.length > EXCERPT_LENGTH ? `${start}…` : start;
}
