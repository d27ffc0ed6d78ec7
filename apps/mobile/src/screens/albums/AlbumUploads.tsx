import type { Album, AlbumPhoto } from '@pgc/shared';
import { View } from 'react-native';
import { OFFLINE_MESSAGE } from '../../api/request-error';
import type { LocalFile } from '../../attachments/local-file';
import { Text, toast, toastError } from '../../components';
import { LocalPhoto } from '../../components/media/LocalPhoto';
import { TILES_ACROSS } from '../../components/media/PhotoTile';
import { useFilePicker } from '../../components/media/use-file-picker';
import { isUnsent } from '../../outbox/jobs';
import { useAccount, useJobs, type Paged, type UserJob } from '../../store';
import { makeStyles } from '../../theme';
import { JobStatus } from '../outbox/JobStatus';
import { groupJobs, keyOf, summarise } from '../outbox/job-wording';

/** Picks photos for an album, and lists those that have not joined it yet. Render `sheet` anywhere. */
export function useAlbumUploads(album: Album, list: Paged<AlbumPhoto>) {
  const { outbox, socket } = useAccount();
  const jobs = useJobs('album-photos', album.id).filter((job) => isUnsent(job));
  const picker = useFilePicker({
    title: 'Add photos',
    onPicked: (files) => void outbox.uploadToAlbum(album, files).catch(toastError),
  });
  const joined = new Set<string | undefined>(list.items.map(({ photo }) => photo.id));
  const waiting = jobs
    .flatMap((job) => job.files)
    .filter((file) => !joined.has(file.attachment?.id));
  return {
    jobs,
    tiles: list.hasMore ? [] : waiting.map((file) => file.local),
    choose: () => (socket.isOffline() ? toast(OFFLINE_MESSAGE) : picker.choose()),
    sheet: picker.sheet,
  };
}

export function AlbumUploads({ jobs }: { jobs: UserJob[] }) {
  const styles = useStyles();
  return groupJobs(jobs).map((group) => (
    <View key={keyOf(group)} style={styles.status}>
      <Text variant="strong">
        {`${summarise(group)} ${group[0].state === 'failed' ? 'not added' : 'to go'}`}
      </Text>
      <JobStatus jobs={group} />
    </View>
  ));
}

export function UnsentTile({ photo }: { photo: LocalFile }) {
  return (
    <View role="img" aria-label={`${photo.name}, not added yet`} style={useStyles().tile}>
      <LocalPhoto photo={photo} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, line, opacity, space }) => ({
  status: { paddingHorizontal: space.lg, paddingTop: space.sm, backgroundColor: colors.raised },
  tile: {
    width: `${100 / TILES_ACROSS}%`,
    aspectRatio: 1,
    borderWidth: line.hair,
    borderColor: colors.page,
    opacity: opacity.disabled,
  },
}));
