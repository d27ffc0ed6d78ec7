import { endpoints, type Album } from '@pgc/shared';
import { View } from 'react-native';
import { referrerOf } from '../../attachments/referrers';
import {
  countOf,
  EmptyState,
  FloatingButton,
  FoldedIfBlocked,
  Icon,
  PagedList,
  Text,
  Touchable,
} from '../../components';
import { Thumbnail } from '../../components/media/Thumbnail';
import { useAppNavigation } from '../../navigation/params';
import { usePagedEndpoint } from '../../store';
import { makeStyles, useTheme } from '../../theme';

export function AlbumsTab({ groupId }: { groupId: string }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const columns = useTheme().largeText ? 1 : 2;
  return (
    <>
      <PagedList
        key={columns}
        list={usePagedEndpoint(endpoints.listAlbums, { params: { id: groupId } })}
        numColumns={columns}
        contentStyle={styles.grid}
        renderItem={(album) => <AlbumTile album={album} />}
        empty={
          <EmptyState
            icon="album"
            title="No albums yet"
            message="Start one, and everyone can add their photos to it."
          />
        }
        rowsPerScreen={3}
        underFloatingButton
      />
      <FloatingButton
        label="New album"
        onPress={() => navigation.navigate('NewAlbum', { groupId })}
      />
    </>
  );
}

function AlbumTile({ album }: { album: Album }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = countOf(album.photo_count, 'photo');
  return (
    <View style={styles.cell}>
      <FoldedIfBlocked authorId={album.author_id}>
        <Touchable
          label={`${album.title}, ${count}`}
          onPress={() => navigation.navigate('Album', { albumId: album.id })}
          style={styles.tile}
        >
          <View style={styles.cover}>
            {album.cover ? (
              <Thumbnail photo={album.cover} referrer={referrerOf.album(album)} />
            ) : (
              <Icon name="album" color="muted" size="large" />
            )}
          </View>
          <Text variant="strong" align="left" numberOfLines={2}>
            {album.title}
          </Text>
          <Text variant="caption" color="muted">
            {count}
          </Text>
        </Touchable>
      </FoldedIfBlocked>
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText, radius, space }) => ({
  grid: { padding: space.sm },
  cell: { width: largeText ? '100%' : '50%' },
  tile: { padding: space.sm },
  cover: {
    aspectRatio: largeText ? 2 : 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    backgroundColor: colors.raised,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
