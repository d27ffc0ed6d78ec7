import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Fragment, useCallback, useRef, useState, type ReactElement } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';
import type { Theme } from '../theme';
import { space } from '../theme/metrics';

export interface ChatScrollerProps<Row extends { key: string }> {
  label: string;
  /** Oldest first. */
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
  leastHeightOf: (row: Row, listWidth: number, theme: Theme) => number;
  /** The row that it opens at, read once. Without one it opens at its end. */
  startIndex: number | undefined;
  /** While the end is in view, it stays in view as rows arrive or grow. */
  followsEnd: boolean;
  onNearStart: () => void;
  onNearEnd: () => void;
  onLowestInView: (row: Row) => void;
  /** The last of the rows is the end only while `followsEnd` holds. */
  onAtEndChange: (atEnd: boolean) => void;
}

/** This close to the end, in screens, counts as being there. */
const END_ZONE = 0.2;

const contentStyle = { paddingBottom: space.xs };
const keyOf = (row: { key: string }) => row.key;

/** A list that grows at both ends without moving what is being read. */
export function ChatScroller<Row extends { key: string }>({
  rows,
  renderRow,
  ...props
}: ChatScrollerProps<Row>) {
  const [startIndex] = useState(props.startIndex);
  const list = useRef<FlashListRef<Row>>(null);
  const wasAtEnd = useRef(startIndex === undefined ? true : null);
  const height = useRef<number>(null);
  // The list reuses its views. The key keeps one row's state from passing to another.
  const renderItem = useCallback(
    ({ item }: { item: Row }) => <Fragment key={item.key}>{renderRow(item)}</Fragment>,
    [renderRow],
  );

  function report(atEnd: boolean) {
    if (atEnd !== wasAtEnd.current) props.onAtEndChange(atEnd);
    wasAtEnd.current = atEnd;
  }

  function scrolled({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    // A scroll event can tell of a smaller height before `onLayout` does, and the reader has not moved.
    const visible = Math.max(layoutMeasurement.height, height.current ?? 0);
    report(props.followsEnd && contentSize.height - contentOffset.y <= visible * (1 + END_ZONE));
  }

  /** FlashList reads its height before it has measured it, so the keyboard would hide the end. */
  function resized({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < (height.current ?? 0);
    height.current = layout.height;
    if (hasShrunk && wasAtEnd.current) void list.current?.scrollToEnd({ animated: false });
  }

  return (
    <FlashList
      ref={list}
      aria-label={props.label}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialScrollIndex={startIndex}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: props.followsEnd ? END_ZONE : undefined,
      }}
      onStartReached={props.onNearStart}
      onStartReachedThreshold={1}
      onEndReached={props.onNearEnd}
      onEndReachedThreshold={1}
      onViewableItemsChanged={({ viewableItems }) => {
        const lowest = viewableItems.at(-1);
        // The report comes after a delay, in which its row may have gone.
        if (!lowest?.item) return;
        props.onLowestInView(lowest.item);
        // A list that needs no scrolling to reach its starting row never reports a scroll.
        if (wasAtEnd.current === null) report(props.followsEnd && lowest.item === rows.at(-1));
      }}
      onScroll={(event) => scrolled(event.nativeEvent)}
      onLayout={resized}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
