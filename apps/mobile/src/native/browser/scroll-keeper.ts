/** This close to the end counts as being there. */
const END_ZONE_PX = 24;

/**
 * Holds a scroller's reading position while the rows of `content` come, go and change size.
 * Browsers' own scroll anchoring is missing in older Safari, and cannot follow the end.
 */
export function createScrollKeeper(scroller: HTMLElement, content: HTMLElement) {
  let anchor: { row: HTMLElement; offsetTop: number } | null = null;
  let atEnd = true;
  let lastScrollTop = 0;

  const rows = () => Array.from(content.children) as HTMLElement[];
  const isHidden = () => scroller.clientHeight === 0;
  const distanceToEnd = () => scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop;

  function holdOn(row: HTMLElement) {
    anchor = { row, offsetTop: row.offsetTop };
    lastScrollTop = scroller.scrollTop;
  }

  /** Only scrolling up leaves the end. Rows that grow below it do not. */
  function noteScrolling() {
    atEnd = distanceToEnd() <= END_ZONE_PX || (atEnd && scroller.scrollTop >= lastScrollTop);
  }

  return {
    showAtTop(key: string) {
      const row = rows().find(({ dataset }) => dataset.key === key);
      if (!row) return;
      atEnd = false;
      anchor = { row, offsetTop: scroller.scrollTop };
    },

    /** Undoes whatever a change of layout did to the position. */
    restore(followsEnd: boolean) {
      if (isHidden()) return;
      if (atEnd) noteScrolling();
      if (anchor && !followsEnd) atEnd = false;
      const moved = anchor?.row.isConnected ? anchor.row.offsetTop - anchor.offsetTop : 0;
      if (atEnd) scroller.scrollTop = scroller.scrollHeight;
      // Content that shrank may have made the browser pull the position back already.
      else if (moved)
        scroller.scrollTop = (distanceToEnd() < 1 ? lastScrollTop : scroller.scrollTop) + moved;
      if (anchor) holdOn(anchor.row);
    },

    /** Takes the position as it is now, and tells which rows are in view. */
    survey() {
      if (isHidden()) return null;
      noteScrolling();
      const { scrollTop, clientHeight } = scroller;
      const inView = rows().filter(
        (row) =>
          row.offsetTop + row.offsetHeight > scrollTop && row.offsetTop < scrollTop + clientHeight,
      );
      // The first row changes height when an older one takes over its heading.
      const steady = inView[1] ?? inView[0];
      if (steady) holdOn(steady);
      return { keys: inView.map(({ dataset }) => dataset.key), atEnd };
    },
  };
}
