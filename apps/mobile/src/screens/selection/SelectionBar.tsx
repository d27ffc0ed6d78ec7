import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { distinctFiles } from '../../attachments/sent-file';
import { Button, Text } from '../../components';
import { Action, ActionBar } from '../../components/ActionBar';
import { useSaveFiles } from '../../components/media/use-save-files';
import { useLoadWhile } from '../../components/use-load-while';
import type { Paged } from '../../store';
import { makeStyles } from '../../theme';
import { PassOnActions } from './PassOnActions';
import type { ListedFile, Selection } from './use-selection';

/** For the app bar. */
export function SelectButton({ selection }: { selection: Selection }) {
  return (
    <Button
      label={selection.active ? 'Done' : 'Select'}
      variant="bare"
      compact
      onPress={selection.active ? selection.end : () => selection.select([])}
    />
  );
}

interface SelectionBarProps {
  selection: Selection;
  /** Files that were sent together must be in their own order. */
  list: Paged<ListedFile>;
  /** Names the ZIP. */
  title: string | undefined;
  albumGroupId?: string;
}

const oldestFirst = (items: ListedFile[]) =>
  items.map(({ file }) => file).sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));

/** The count and the actions under a list, while its files are being selected. */
export function SelectionBar({ selection, list, title, albumGroupId }: SelectionBarProps) {
  const styles = useStyles();
  const { save } = useSaveFiles();
  const { wantsAll } = selection;
  const selected = list.items.filter(selection.has);

  useLoadWhile(wantsAll, list);
  // What arrives after the last page was never seen, so it does not join the selection.
  const hasListedAll = wantsAll && list.status === 'ready' && !list.hasMore;
  const settle = useEffectEvent(() => selection.select(selected));
  useEffect(() => {
    if (hasListedAll) settle();
  }, [hasListedAll]);

  if (!selection.active) return null;
  const files = wantsAll ? [] : distinctFiles(oldestFirst(selected));
  const count = selected.length;
  const isAll =
    wantsAll ||
    (count > 0 && !list.hasMore && count === list.items.filter(selection.canSelect).length);
  const listing = `${count} so far · ${list.error ? 'trying again' : 'finding the rest'}`;

  function saveSelected() {
    save(files, title);
    selection.end();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.summary}>
        <Text variant="strong" aria-live="polite" style={styles.count}>
          {wantsAll ? listing : `${count} selected`}
        </Text>
        <Button
          label={isAll ? 'Select none' : 'Select all'}
          variant="bare"
          compact
          onPress={isAll ? () => selection.select([]) : selection.selectAll}
        />
      </View>
      <ActionBar>
        <Action icon="download" label="Save" disabled={files.length === 0} onPress={saveSelected} />
        <PassOnActions files={files} albumGroupId={albumGroupId} />
      </ActionBar>
    </View>
  );
}

const useStyles = makeStyles(({ colors, line, space }) => ({
  bar: { borderTopWidth: line.hair, borderColor: colors.rule },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  count: { flex: 1 },
}));
