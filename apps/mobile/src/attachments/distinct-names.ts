import { safeFileName } from '@pgc/shared';

const ignoringCase = (name: string) => name.toLowerCase().toUpperCase();

function numbered(name: string, number: number): string {
  const usual = name.replace(/(\.[^.]*)?$/, ` (${number})$1`);
  // A name that is too long loses its end, and the number would go with it.
  return safeFileName(usual) === usual ? usual : safeFileName(`(${number}) ${name}`);
}

/** Gives each file a name that no earlier one has, in any letter case. */
export function createNamer(): (wanted: string) => string {
  const taken = new Set<string>();
  const lastNumbers = new Map<string, number>();
  return (wanted) => {
    const safe = safeFileName(wanted);
    let number = lastNumbers.get(safe) ?? 1;
    let name = safe;
    while (taken.has(ignoringCase(name))) name = numbered(safe, ++number);
    lastNumbers.set(safe, number);
    taken.add(ignoringCase(name));
    return name;
  };
}
