/** The first letter or digit of a name; for a name without any, its first symbol or flag. */
export function initialOf(name: string): string {
  const match = /[\p{L}\p{N}]\p{M}*/u.exec(name) ?? /[\u{1F1E6}-\u{1F1FF}]{2}|\S/u.exec(name);
  return match?.[0].toUpperCase() ?? '';
}
