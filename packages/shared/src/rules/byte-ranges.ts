/** The first byte, and the one after the last. */
export type ByteRange = [start: number, end: number];

/** In order, with those that touch or overlap made one. */
export function mergeRanges(ranges: readonly ByteRange[]): ByteRange[] {
  const merged: ByteRange[] = [];
  for (const [start, end] of [...ranges].sort(([a], [b]) => a - b)) {
    const last = merged.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else if (start < end) merged.push([start, end]);
  }
  return merged;
}

/** The first stretch of `within` that none of the ranges covers. */
export function firstGap(ranges: readonly ByteRange[], within: ByteRange): ByteRange | null {
  let [from, to] = within;
  for (const [start, end] of mergeRanges(ranges)) {
    if (start <= from) from = Math.max(from, end);
    else to = Math.min(to, start);
  }
  return from < to ? [from, to] : null;
}
