import { View } from 'react-native';
import type { Referrer } from '../../../attachments/referrers';
import { Text } from '../../../components';
import { DocumentCard } from '../../../components/media/DocumentCard';
import { PhotoGrid } from '../../../components/media/PhotoGrid';
import { isUploaded, type ShownFile } from '../../../components/media/Thumbnail';
import type { MessageJob } from '../../../store';
import { makeStyles } from '../../../theme';
import { JobProgress } from '../../outbox/JobStatus';
import { useChat } from '../chat-context';

interface BubbleFilesProps {
  files: ShownFile[];
  referrer: Referrer;
  /** Null once the server has the message. */
  job: MessageJob | null;
  /** Drawn on the last photo. */
  time?: string;
  onMenu: () => void;
}

export function BubbleFiles({ files, referrer, job, time, onMenu }: BubbleFilesProps) {
  const styles = useStyles();
  const { openPhoto } = useChat();
  const photos = files.filter(({ kind }) => kind === 'photo');
  const documents = files.filter(({ kind }) => kind === 'document');
  function open(photo: ShownFile | undefined) {
    if (photo && !job && isUploaded(photo)) openPhoto(photo);
    else onMenu();
  }
  return (
    <>
      {photos.length > 0 && (
        <View>
          <PhotoGrid
            photos={photos}
            referrer={referrer}
            onPress={(index) => open(photos[index])}
            onLongPress={onMenu}
          />
          {time && (
            <View style={styles.time}>
              <Text variant="micro" color="onPhoto">
                {time}
              </Text>
            </View>
          )}
        </View>
      )}
      {documents.map((file) => (
        <DocumentCard
          key={file.id}
          file={file}
          referrer={referrer}
          withFirstPage
          onLongPress={onMenu}
        />
      ))}
      {job?.state === 'pending' && job.files.some((file) => !file.attachment) && (
        <View style={styles.progress}>
          <JobProgress jobs={[job]} />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  time: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    margin: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.card,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
  progress: { paddingLeft: space.sm },
}));
