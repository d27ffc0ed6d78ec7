import {
  memo,
  startTransition,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';
import { space } from '../theme/metrics';
import type { ChatScrollerProps } from './ChatScroller';
import { planRuns } from './browser/drawn-rows';
import { listen } from './browser/listen';
import { createScrollKeeper } from './browser/scroll-keeper';
import { watchTouchScrolling } from './browser/touch-scrolling';

/** Of the window's height. The bars and the composer take the rest. */
const LIST_SHARE = 0.85;
/** In screens. */
const LONGEST_FLING = 8;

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
  const { width, height } = useWindowDimensions();
  const theme = useTheme();
  const listWidth = Math.min(width, theme.size.column);
  const plan = planRuns(
    rows,
    (row) => props.leastHeightOf(row, listWidth, theme) / (height * LIST_SHARE),
  );
  const [run, setRun] = useState(() => plan.opening(props.startIndex));
  const [from, to] = plan.boundsOf(run);

  const survey = useEffectEvent(() => {
    const view = keeper.current?.survey();
    const [top, bottom] = [plan.indexOf(view?.keys[0]), plan.indexOf(view?.keys.at(-1))];
    const lowest = rows[bottom];
    if (!view || !lowest) return;

    const atEnd = props.followsEnd && view.atEnd && bottom === rows.length - 1;
    props.onLowestInView(lowest);
    props.onAtEndChange(atEnd);
    if (plan.isNearStart(top)) props.onNearStart();
    if (plan.isNearEnd(bottom)) props.onNearEnd();
    const next = plan.around(run, top, bottom, atEnd);
    if (next !== run) startTransition(() => setRun(next));
  });

  const settle = useEffectEvent(() => {
    // The page that brings the end into reach must not carry the reader there.
    const followsEnd = props.followsEnd && to === rows.length - 1;
    const screensAbove = navigator.maxTouchPoints > 0 ? plan.screensAbove(from, LONGEST_FLING) : 0;
    keeper.current?.restore(followsEnd && followedEnd.current, screensAbove * height * LIST_SHARE);
    followedEnd.current = followsEnd;
    survey();
  });

  useLayoutEffect(() => {
    if (!scroller.current || !content.current) return;
    const touch = watchTouchScrolling(scroller.current, () => settle());
    keeper.current = createScrollKeeper(scroller.current, content.current, touch.isMoving);
    if (startKey) keeper.current.showAtTop(startKey);
    const sizes = new ResizeObserver(() => settle());
    sizes.observe(scroller.current);
    sizes.observe(content.current);
    const stopListening = listen(scroller.current, { scroll: () => survey() });
    return () => {
      touch.stop();
      sizes.disconnect();
      stopListening();
    };
  }, [startKey]);
  useLayoutEffect(() => settle(), [rows, run]);

  return (
    <div
      ref={scroller}
      role="log"
      aria-label={props.label}
      aria-live={run.last ? 'off' : 'polite'}
      tabIndex={0}
      style={scrollerStyle}
    >
      <div ref={content} style={contentStyle}>
        {rows.slice(from, to + 1).map((row) => (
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
  return (
    <div data-key={row.key} style={slotStyle}>
      {renderRow(row)}
    </div>
  );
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
const contentStyle: CSSProperties = { marginTop: 'auto', paddingBottom: space.xs };
// A row that only moves is then not painted again.
const slotStyle: CSSProperties = { contain: 'content' };
