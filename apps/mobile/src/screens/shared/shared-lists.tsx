import { endpoints, inChunks, type SharedLink } from '@pgc/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  FoldedIfBlocked,
  IconButton,
  isolate,
  PagedList,
  SectionLabel,
  shortTime,
  Text,
  useNow,
  type IconName,
} from '../../components';
import { Selectable, type Checkbox } from '../../components/Selectable';
import { DocumentCard } from '../../components/media/DocumentCard';
import { LinkCard } from '../../components/media/LinkCard';
import { PhotoTile, TILES_ACROSS } from '../../components/media/PhotoTile';
import { monthAndYear } from '../../components/times';
import { usePagedEndpoint, usePerson } from '../../store';
import { makeStyles } from '../../theme';
import { SelectionBar } from '../selection/SelectionBar';
import { useWallViewer } from '../viewer/use-wall-viewer';
import { useMonths } from './use-months';
import { referrerIn, useSharedFiles, type SharedQuery } from './use-shared-files';

interface SharedListProps extends SharedQuery {
  groupId: string | undefined;
  chatName: string | undefined;
  showInChat: (seq: number) => void;
}

export function SharedPhotos(props: SharedListProps) {
  const styles = useStyles();
  const { selection, groupId } = props;
  const { heldOnly, ...newestFirst } = useSharedFiles(props, 'photo');
  const list = useMonths(newestFirst);
  const openViewer = useWallViewer(list, { chatGroupId: groupId });
  const rows = list.months.flatMap(({ instant, items }) =>
    inChunks(items, TILES_ACROSS).map((tiles, index) => ({
      id: tiles[0]?.id ?? '',
      heading: index === 0 ? monthAndYear(instant) : null,
      tiles,
    })),
  );
  return (
    <>
      <PagedList
        list={{ ...list, items: rows }}
        renderItem={({ heading, tiles }) => (
          <>
            {heading && (
              <SectionLabel>{heading + (heldOnly ? ' · On this device' : '')}</SectionLabel>
            )}
            <View style={styles.tiles}>
              {tiles.map((item) => (
                <PhotoTile
                  key={item.id}
                  photo={item.file}
                  {...selection.propsFor(item)}
                  onPress={() => openViewer(item)}
                />
              ))}
            </View>
          </>
        )}
        empty={<Nothing icon="photo" things="photos" q={props.q} heldOnly={heldOnly} />}
      />
      <SelectionBar
        selection={selection}
        list={list}
        title={props.chatName}
        albumGroupId={groupId}
      />
    </>
  );
}

export function SharedFiles(props: SharedListProps) {
  const { selection } = props;
  const list = useSharedFiles(props, 'document');
  return (
    <>
      <PagedList
        list={list}
        renderItem={(item) => {
          const { checkbox, onLongPress } = selection.propsFor(item);
          return (
            <SharedRow origin={item} checkbox={checkbox} showInChat={props.showInChat}>
              <DocumentCard
                file={item.attachment}
                referrer={item.file.referrer}
                onLongPress={onLongPress}
              />
            </SharedRow>
          );
        }}
        empty={<Nothing icon="file" things="files" q={props.q} heldOnly={list.heldOnly} />}
      />
      <SelectionBar
        selection={selection}
        list={{ ...list, items: [...list.items].reverse() }}
        title={props.chatName}
      />
    </>
  );
}

export function SharedLinks({ conversationId: id, q, showInChat }: SharedListProps) {
  const list = usePagedEndpoint(endpoints.listSharedLinks, { params: { id }, query: { q } });
  const items = list.items.map((one) => ({
    ...one,
    id: one.message_id + one.link.url,
    referrer: referrerIn(id, one),
  }));
  return (
    <PagedList
      list={{ ...list, items }}
      renderItem={(item) => (
        <SharedRow origin={item} showInChat={showInChat}>
          <LinkCard link={item.link} referrer={item.referrer} compact />
        </SharedRow>
      )}
      empty={<Nothing icon="link" things="links" q={q} />}
    />
  );
}

interface SharedRowProps extends Pick<SharedListProps, 'showInChat'> {
  origin: Omit<SharedLink, 'link'>;
  checkbox?: Checkbox;
  children: ReactNode;
}

function SharedRow({ origin, checkbox, showInChat, children }: SharedRowProps) {
  const styles = useStyles();
  const now = useNow();
  const sender = usePerson(origin.sender_id);
  return (
    <FoldedIfBlocked authorId={origin.sender_id}>
      <Selectable checkbox={checkbox}>
        <View role="article" style={styles.row}>
          <View style={styles.content}>
            {children}
            <Text variant="caption" color="muted" align="left" numberOfLines={1}>
              {`${shortTime(origin.created_at, now)} · ${isolate(sender?.display_name ?? '')}`}
            </Text>
          </View>
          <IconButton
            icon="chat"
            label="Show in chat"
            color="muted"
            onPress={() => showInChat(origin.seq)}
            style={checkbox && styles.underCheckbox}
          />
        </View>
      </Selectable>
    </FoldedIfBlocked>
  );
}

interface NothingProps extends Pick<SharedListProps, 'q'> {
  icon: IconName;
  things: string;
  heldOnly?: boolean;
}

function Nothing({ icon, things, q, heldOnly }: NothingProps) {
  if (heldOnly) {
    const message = `With no connection, only the ${things} on this device are listed.`;
    return <EmptyState icon="offline" title="None on this device" message={message} />;
  }
  return q ? (
    <EmptyState icon="search" title="Nothing found" message="Try a shorter or a different word." />
  ) : (
    <EmptyState
      icon={icon}
      title={`No ${things} yet`}
      message={`The ${things} sent in this chat gather here.`}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.xs,
    padding: space.sm,
    paddingLeft: space.lg,
  },
  content: { flex: 1, gap: space.xs },
  underCheckbox: { opacity: 0 },
  tiles: { flexDirection: 'row' },
}));
