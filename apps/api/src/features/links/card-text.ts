/** One line of storable text, without the marks that could reverse what stands beside it. */
function tidy(text: string | undefined, maxLength: number): string | null {
  const line = (text ?? '')
    .replace(/[\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const characters = Array.from(line.slice(0, 2 * maxLength + 2));
  if (characters.length <= maxLength) return line || null;
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}

export const toTitle = (text: string | undefined) => tidy(text, 200);

export const toDescription = (text: string | undefined) => tidy(text, 300);
