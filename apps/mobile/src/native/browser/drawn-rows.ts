/** The run of rows that is in the page. Without `last` it reaches the end, wherever that moves. */
export interface Run {
  first: string | undefined;
  /** Nothing was loaded above `first`. It loses its heading to older rows, which must fill in at once. */
  wasOldest: boolean;
  last?: string;
}

/** In screens: what is drawn beyond the view, and how little or much of that makes it redraw. */
const MARGIN = { least: 1, usual: 2, most: 4 };

/** `screensOf` is a low guess at how much of a screen a row fills. */
export function planRuns<Row extends { key: string }>(
  rows: readonly Row[],
  screensOf: (row: Row) => number,
) {
  const end = rows.length - 1;
  const indexOf = (key?: string) => rows.findIndex((row) => row.key === key);

  /** The furthest row within so many screens of `index`; upwards when `screens` is negative. */
  function reach(index: number, screens: number): number {
    const step = Math.sign(screens);
    let at = index;
    for (let left = Math.abs(screens), row; left > 0 && (row = rows[at + step]); at += step) {
      left -= screensOf(row);
    }
    return at;
  }

  function boundsOf({ first, wasOldest, last }: Run): [from: number, to: number] {
    const [from, to] = [indexOf(first), last ? indexOf(last) : end];
    if (from < 0 && (!last || to < 0)) return [reach(rows.length, -MARGIN.usual), end];
    return [Math.max(wasOldest ? reach(from, -MARGIN.least) : from, 0), to < 0 ? end : to];
  }

  return {
    indexOf,
    boundsOf,
    /** How much the rows above the run would fill, up to about `most` screens. */
    screensAbove: (from: number, most: number) =>
      rows.slice(reach(from, -most), from).reduce((screens, row) => screens + screensOf(row), 0),
    isNearStart: (top: number) => reach(top, -MARGIN.least) === 0,
    isNearEnd: (bottom: number) => reach(bottom, MARGIN.least) === end,

    /** One screen only, so that a chat opens at once. */
    opening(startIndex = rows.length): Run {
      const to = reach(startIndex - 1, 1);
      const from = Math.min(startIndex, reach(to + 1, -1));
      return {
        first: rows[from]?.key,
        wasOldest: from === 0,
        last: startIndex > end ? undefined : rows[to]?.key,
      };
    },

    /** The run for the rows in view, or `run` itself while it will do. */
    around(run: Run, top: number, bottom: number, followsEnd: boolean): Run {
      const [from, to] = boundsOf(run);
      const willDo =
        followsEnd === !run.last &&
        from <= reach(top, -MARGIN.least) &&
        from >= reach(top, -MARGIN.most) &&
        to >= reach(bottom, MARGIN.least) &&
        to <= reach(bottom, MARGIN.most);
      if (willDo) return run;
      const last = followsEnd ? undefined : rows[reach(bottom, MARGIN.usual)]?.key;
      const first = rows[reach(top, -MARGIN.usual)]?.key;
      return first === run.first && last === run.last
        ? run
        : { first, wasOldest: first === rows[0]?.key, last };
    },
  };
}
