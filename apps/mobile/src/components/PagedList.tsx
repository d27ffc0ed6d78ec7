import { useRef, type ReactElement } from 'react';
import { FlatList, type StyleProp, type ViewStyle } from 'react-native';
import type { Paged } from '../store';
import { makeStyles } from '../theme';
import { Pending } from './Pending';
import { useSettled } from './use-settled';

const SCREENS_DRAWN = 7;

interface PagedListProps<Item> {
  list: Paged<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: ReactElement | null;
  header?: ReactElement | null;
  numColumns?: number;
  /** For tall rows: how many fill a screen, and so are drawn before the rest. */
  rowsPerScreen?: number;
  /** Leaves room to scroll the last row clear of a floating button. */
  underFloatingButton?: boolean;
  /** Scrolls to the end whenever the rows change. */
  followsEnd?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function PagedList<Item extends { id: string }>({ list, ...props }: PagedListProps<Item>) {
  const styles = useStyles();
  const hasItems = list.items.length > 0;
  const scroller = useRef<FlatList<Item>>(null);
  const rows = `${list.items.length} ${list.items.at(-1)?.id}`;
  const hasNewRows = useSettled(rows) !== rows;
  return (
    <FlatList
      ref={scroller}
      // New rows are measured over several frames, and the end moves with each.
      onContentSizeChange={(_, offset) => {
        if (props.followsEnd && hasNewRows)
          scroller.current?.scrollToOffset({ offset, animated: false });
      }}
      data={list.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => props.renderItem(item, index)}
      numColumns={props.numColumns}
      initialNumToRender={props.rowsPerScreen}
      windowSize={SCREENS_DRAWN}
      onEndReached={() => void list.loadMore()}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={props.header}
      ListEmptyComponent={
        list.status === 'ready' ? props.empty : <Pending error={list.error} onRetry={list.retry} />
      }
      ListFooterComponent={list.loadingMore ? <Pending /> : null}
      contentContainerStyle={[
        styles.content,
        props.contentStyle,
        props.underFloatingButton && hasItems && styles.clearOfButton,
      ]}
    />
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  content: { flexGrow: 1 },
  clearOfButton: { paddingBottom: size.floatingButton + 2 * space.lg },
}));
