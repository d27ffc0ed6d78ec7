/** This close to the end counts as being there. */
const END_ZONE_PX = 24;

/**
 * Holds a scroller's reading position while the rows of `content` come, go and change size.
 * Browsers' own scroll anchoring is missing in older Safari, and cannot follow the end.
 */
export function createScrollKeeper(
  scroller: HTMLElement,
  content: HTMLElement,
  isMoving: () => boolean,
) {
  let anchor: { row: HTMLElement; offsetTop: number } | null = null;
  let atEnd = true;
  let lastScrollTop = 0;

  const rows = () => Array.from(content.children) as HTMLElement[];
  const isHidden = () => scroller.clientHeight === 0;
  const distanceToEnd = () => scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop;

  function setMargin(pixels: number) {
    content.style.marginTop = pixels ? `${Math.round(pixels)}px` : 'auto';
  }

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

    /**
     * Undoes whatever a change of layout did to the position. On iOS, setting `scrollTop` stops
     * or jolts a scroll in motion, so then the margin above the rows gives way instead.
     * `roomAbove` is that margin at rest, and so how far one fling can go.
     */
    restore(followsEnd: boolean, roomAbove: number) {
      if (isHidden()) return;
      if (atEnd) noteScrolling();
      if (anchor && !followsEnd) atEnd = false;
      const inMotion = isMoving() && scroller.scrollHeight > scroller.clientHeight;
      if (!inMotion) setMargin(roomAbove);
      const moved = anchor?.row.isConnected ? anchor.row.offsetTop - anchor.offsetTop : 0;
      // Content that shrank may have made the browser pull the position back already.
      const target = (distanceToEnd() < 1 ? lastScrollTop : scroller.scrollTop) + moved;
      if (inMotion) {
        if (moved) setMargin(content.offsetTop + scroller.scrollTop - target);
      } else if (atEnd) scroller.scrollTop = scroller.scrollHeight;
      else if (moved) scroller.scrollTop = target;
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
      // A fling can outrun the drawing, into the margin.
      if (scrollTop + clientHeight <= content.offsetTop) inView.push(...rows().slice(0, 1));
      // The first row changes height when an older one takes over its heading.
      const steady = inView[1] ?? inView[0];
      if (steady) holdOn(steady);
      return { keys: inView.map(({ dataset }) => dataset.key), atEnd };
    },
  };
}
