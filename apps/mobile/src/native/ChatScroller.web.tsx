import {
  memo,
  startTransition,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import { listen } from './browser/listen';
import { createScrollKeeper } from './browser/scroll-keeper';
import type { ChatScrollerProps } from './ChatScroller';

/** How many screens of rows are in the page on either side of the one being read. */
const SCREENS_DRAWN = 3;

/**
 * The phone's list reuses its rows out of order, which in a page would scramble what a screen
 * reader and the Tab key meet. This one keeps a run of rows in the page, in order.
 */
export function ChatScroller<Row extends { key: string }>({
  rows,
  renderRow,
  ...props
}: ChatScrollerProps<Row>) {
  const scroller = useRef<HTMLDivElement>(null);
  const content = useRef<HTMLDivElement>(null);
  const keeper = useRef<ReturnType<typeof createScrollKeeper>>(null);
  const followedEnd = useRef(props.followsEnd);
  const [startKey] = useState(() => rows[props.startIndex ?? -1]?.key);
  const [perScreen] = useState(() => Math.ceil(window.innerHeight / props.rowMinHeight));
  // One screen is drawn first, so that a chat opens at once. No `around` means the end.
  const [drawn, setDrawn] = useState({ around: startKey, screens: 1 });

  const indexOf = (key?: string) => rows.findIndex((row) => row.key === key);
  const centre = indexOf(drawn.around) < 0 ? rows.length : indexOf(drawn.around);
  const reach = drawn.screens * perScreen;

  const survey = useEffectEvent(() => {
    const view = keeper.current?.survey();
    const [top, bottom] = [indexOf(view?.keys[0]), indexOf(view?.keys.at(-1))];
    const lowest = rows[bottom];
    if (!view || !lowest) return;

    const atEnd = view.atEnd && bottom === rows.length - 1;
    props.onLowestInView(lowest);
    props.onAtEndChange(atEnd);
    if (top < perScreen) props.onNearStart();
    if (rows.length - bottom < perScreen) props.onNearEnd();

    const around = atEnd && props.followsEnd ? undefined : view.keys[0];
    const hasMoved =
      around && drawn.around ? Math.abs(top - centre) > perScreen / 2 : around !== drawn.around;
    if (hasMoved || drawn.screens < SCREENS_DRAWN) {
      startTransition(() => setDrawn({ around, screens: SCREENS_DRAWN }));
    }
  });

  const settle = useEffectEvent(() => {
    // The page that brings the end into reach must not carry the reader there.
    const followsEnd = props.followsEnd && centre + reach >= rows.length;
    keeper.current?.restore(followsEnd && followedEnd.current);
    followedEnd.current = followsEnd;
    survey();
  });

  useLayoutEffect(() => {
    if (!scroller.current || !content.current) return;
    keeper.current = createScrollKeeper(scroller.current, content.current);
    if (startKey) keeper.current.showAtTop(startKey);
    const sizes = new ResizeObserver(() => settle());
    sizes.observe(scroller.current);
    sizes.observe(content.current);
    const stopListening = listen(scroller.current, { scroll: () => survey() });
    return () => {
      sizes.disconnect();
      stopListening();
    };
  }, [startKey]);
  useLayoutEffect(() => settle(), [rows, drawn]);

  return (
    <div
      ref={scroller}
      role="log"
      aria-label={props.label}
      aria-live={drawn.around ? 'off' : 'polite'}
      tabIndex={0}
      style={scrollerStyle}
    >
      <div ref={content} style={contentStyle}>
        {rows.slice(Math.max(0, centre - reach), centre + reach).map((row) => (
          <Slot key={row.key} row={row} renderRow={renderRow} />
        ))}
      </div>
    </div>
  );
}

function RowSlot<Row extends { key: string }>({
  row,
  renderRow,
}: Pick<ChatScrollerProps<Row>, 'renderRow'> & { row: Row }) {
  return <div data-key={row.key}>{renderRow(row)}</div>;
}
const Slot = memo(RowSlot) as typeof RowSlot;

const scrollerStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'hidden auto',
  overflowAnchor: 'none',
  overscrollBehavior: 'contain',
  contain: 'strict',
};
const contentStyle: CSSProperties = { marginTop: 'auto' };
