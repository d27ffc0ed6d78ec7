import { endpoints, type Album, type AlbumPhoto } from '@pgc/shared';
import { referrerOf } from '../../attachments/referrers';
import {
  AppBar,
  confirmThen,
  countOf,
  EmptyState,
  FloatingButton,
  IconButton,
  Loaded,
  PagedList,
  Screen,
} from '../../components';
import { PhotoTile, TILES_ACROSS } from '../../components/media/PhotoTile';
import type { ScreenProps } from '../../navigation/params';
import {
  useAccount,
  useCanModerate,
  useEndpoint,
  useEndpointMutation,
  usePagedEndpoint,
} from '../../store';
import { SelectButton, SelectionBar } from '../selection/SelectionBar';
import { useSelection } from '../selection/use-selection';
import type { ViewerAction } from '../viewer/use-viewer';
import { useWallViewer } from '../viewer/use-wall-viewer';
import { AlbumUploads, UnsentTile, useAlbumUploads } from './AlbumUploads';

export function AlbumScreen({ navigation, route }: ScreenProps<'Album'>) {
  const query = useEndpoint(endpoints.getAlbum, { params: { id: route.params.albumId } });
  return (
    <Loaded title="Album" noun="album" query={query}>
      {(album) => <AlbumPhotos album={album} onDeleted={() => navigation.goBack()} />}
    </Loaded>
  );
}

function useAlbumPhotos(album: Album) {
  const list = usePagedEndpoint(endpoints.listAlbumPhotos, {
    params: { id: album.id },
    query: { order: 'oldest' },
  });
  const items = list.items.map((item) => {
    const referrer = referrerOf.albumPhoto(item, album);
    const file = { ...item.photo, referrer, senderId: item.sender_id, sentAt: item.created_at };
    return { ...item, file };
  });
  return { ...list, items };
}

function AlbumPhotos({ album, onDeleted }: { album: Album; onDeleted: () => void }) {
  const { userId } = useAccount();
  const { group_id: groupId } = album;
  const params = { id: album.id };
  const canModerate = useCanModerate(groupId);
  const list = useAlbumPhotos(album);
  const selection = useSelection();
  const deletePhoto = useEndpointMutation(endpoints.deleteAlbumPhoto);
  const deleteAlbum = useEndpointMutation(endpoints.deleteAlbum);
  const isAllMine =
    album.author_id === userId && list.items.every((one) => one.uploader_id === userId);
  const upload = useAlbumUploads(album, list);

  function actionsFor(item: AlbumPhoto): ViewerAction[] {
    if (!canModerate && item.uploader_id !== userId && item.sender_id !== userId) return [];
    const question = {
      title: 'Delete this photo?',
      message: 'It leaves the album for everyone.',
      action: 'Delete',
    };
    const onPress = () => confirmThen(question, () => deletePhoto.run({ params: { id: item.id } }));
    return [{ icon: 'trash', label: 'Delete', onPress }];
  }

  const openViewer = useWallViewer(list, { actionsFor });

  function askToDelete() {
    const message =
      'The album and its photos are removed for everyone. Those in the chat stay there.';
    confirmThen({ title: 'Delete this album?', message, action: 'Delete' }, () =>
      deleteAlbum.run({ params }).then(onDeleted),
    );
  }

  return (
    <Screen>
      <AppBar title={album.title} subtitle={countOf(album.photo_count, 'photo')}>
        {(canModerate || isAllMine) && !selection.active && (
          <IconButton icon="trash" label="Delete album" onPress={askToDelete} />
        )}
        {(list.items.length > 0 || selection.active) && <SelectButton selection={selection} />}
      </AppBar>
      <AlbumUploads jobs={upload.jobs} />
      <PagedList
        list={{ ...list, items: [...list.items, ...upload.tiles] }}
        numColumns={TILES_ACROSS}
        renderItem={(item) =>
          'key' in item ? (
            <UnsentTile photo={item} />
          ) : (
            <PhotoTile
              photo={item.file}
              {...selection.propsFor(item)}
              onPress={() => openViewer(item)}
            />
          )
        }
        empty={
          <EmptyState
            icon="photo"
            title="No photos yet"
            message="Add some from your gallery, or from a photo in the chat."
          />
        }
        underFloatingButton
      />
      <SelectionBar selection={selection} list={list} title={album.title} />
      {!selection.active && <FloatingButton label="Add photos" onPress={upload.choose} />}
      {upload.sheet}
    </Screen>
  );
}
