import { endpoints, type Album } from '@pgc/shared';
import {
  Button,
  countOf,
  isolate,
  OptionRow,
  Pending,
  Sheet,
  toast,
  toastError,
} from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { useAccount, usePagedEndpoint } from '../../store';

interface AddToAlbumSheetProps {
  groupId: string;
  photoIds: string[];
  onClose: () => void;
}

export function AddToAlbumSheet({ groupId, photoIds, onClose }: AddToAlbumSheetProps) {
  const navigation = useAppNavigation();
  const albums = usePagedEndpoint(endpoints.listAlbums, { params: { id: groupId } });
  const { outbox } = useAccount();

  async function addTo(album: Album) {
    await outbox.addToAlbum(album, photoIds);
    toast(`Adding to ${isolate(album.title)}`);
    onClose();
  }

  return (
    <Sheet title="Add to album" onClose={onClose}>
      <OptionRow
        icon="plus"
        title="New album"
        onPress={() => navigation.navigate('NewAlbum', { groupId, photoIds: photoIds.join() })}
      />
      {albums.status !== 'ready' && <Pending error={albums.error} onRetry={albums.retry} />}
      {albums.items.map((album) => (
        <OptionRow
          key={album.id}
          icon="album"
          title={album.title}
          subtitle={countOf(album.photo_count, 'photo')}
          onPress={() => void addTo(album).catch(toastError)}
        />
      ))}
      {albums.hasMore && (
        <Button
          label="More albums"
          variant="bare"
          busy={albums.loadingMore}
          onPress={albums.loadMore}
        />
      )}
    </Sheet>
  );
}
