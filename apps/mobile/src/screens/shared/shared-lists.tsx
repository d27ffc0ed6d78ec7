import { endpoints, type SharedLink } from '@pgc/shared';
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
import { DocumentCard } from '../../components/media/DocumentCard';
import { LinkCard } from '../../components/media/LinkCard';
import { PhotoTile, TILES_ACROSS } from '../../components/media/PhotoTile';
import { usePagedEndpoint, usePerson } from '../../store';
import { makeStyles } from '../../theme';
import { useWallViewer } from '../viewer/use-wall-viewer';
import { referrerIn, useSharedFiles } from './use-shared-files';

interface SharedListProps {
  conversationId: string;
  groupId: string | undefined;
  q: string | undefined;
  showInChat: (seq: number) => void;
}

export function SharedPhotos(props: SharedListProps) {
  const { showInChat } = props;
  const list = useSharedFiles(props, 'photo');
  const openViewer = useWallViewer(list, {
    photoOf: ({ attachment, referrer }) => ({ ...attachment, referrer }),
    authorOf: (item) => item.sender_id,
    actionsFor: ({ seq }) => [
      { icon: 'chat', label: 'Show in chat', onPress: () => showInChat(seq) },
    ],
    albumGroupId: props.groupId,
  });
  return (
    <PagedList
      list={list}
      header={
        list.heldOnly && list.items.length > 0 ? <SectionLabel>On this device</SectionLabel> : null
      }
      numColumns={TILES_ACROSS}
      renderItem={(item) => (
        <PhotoTile
          photo={item.attachment}
          referrer={item.referrer}
          authorId={item.sender_id}
          onPress={() => openViewer(item)}
        />
      )}
      empty={<Nothing icon="photo" things="photos" q={props.q} heldOnly={list.heldOnly} />}
    />
  );
}

export function SharedFiles(props: SharedListProps) {
  const list = useSharedFiles(props, 'document');
  return (
    <PagedList
      list={list}
      renderItem={(item) => (
        <SharedRow origin={item} showInChat={props.showInChat}>
          <DocumentCard file={item.attachment} referrer={item.referrer} />
        </SharedRow>
      )}
      empty={<Nothing icon="file" things="files" q={props.q} heldOnly={list.heldOnly} />}
    />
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
  children: ReactNode;
}

function SharedRow({ origin, showInChat, children }: SharedRowProps) {
  const styles = useStyles();
  const now = useNow();
  const sender = usePerson(origin.sender_id);
  return (
    <FoldedIfBlocked authorId={origin.sender_id}>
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
        />
      </View>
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
}));
