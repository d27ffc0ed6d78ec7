import { StyleSheet, View } from 'react-native';
import type { Referrer } from '../../../attachments/referrers';
import { IconButton, toastError } from '../../../components';
import { DocumentCard, type FileTransfer } from '../../../components/media/DocumentCard';
import { PhotoGrid } from '../../../components/media/PhotoGrid';
import { ProgressBar } from '../../../components/media/ProgressBar';
import { isUploaded, type ShownFile } from '../../../components/media/Thumbnail';
import { useAccount, useUploadProgress, type OutboxEntry } from '../../../store';
import { makeStyles } from '../../../theme';
import { useChat } from '../chat-context';

interface FileOfBubble {
  file: ShownFile;
  /** Null once the server has the message. */
  entry: OutboxEntry | null;
}

type BubbleFilesProps = Pick<FileOfBubble, 'entry'> & {
  files: ShownFile[];
  referrer: Referrer;
  onMenu: () => void;
};

export function BubbleFiles({ files, referrer, entry, onMenu }: BubbleFilesProps) {
  const { openPhoto } = useChat();
  const photos = files.filter(({ kind }) => kind === 'photo');
  const documents = files.filter(({ kind }) => kind === 'document');
  function open(photo: ShownFile | undefined) {
    if (photo && isUploaded(photo)) openPhoto(photo);
    else onMenu();
  }
  return (
    <>
      <PhotoGrid
        photos={photos}
        referrer={referrer}
        onPress={(index) => open(photos[index])}
        onLongPress={onMenu}
        renderOverlay={(photo) => entry && <PhotoUpload file={photo} entry={entry} />}
      />
      {documents.map((file) => (
        <Document key={file.id} file={file} referrer={referrer} entry={entry} onMenu={onMenu} />
      ))}
    </>
  );
}

function useUpload({ file: { id, name }, entry }: FileOfBubble): FileTransfer | null {
  const { outbox } = useAccount();
  const fraction = useUploadProgress(id) ?? 0;
  const waiting = entry?.files.find(({ local, attachment }) => local.id === id && !attachment);
  if (!entry || !waiting) return null;

  const cancel = () => void outbox.cancelFile(entry.client_id, id).catch(toastError);
  const retry = () => void outbox.retry(entry.client_id).catch(toastError);
  return entry.state === 'failed'
    ? { progress: null, action: { icon: 'retry', label: `Retry ${name}`, onPress: retry } }
    : {
        progress: { label: `Uploading ${name}`, fraction },
        action: { icon: 'close', label: `Cancel upload of ${name}`, onPress: cancel },
      };
}

function Document({ referrer, onMenu, ...props }: FileOfBubble & Omit<BubbleFilesProps, 'files'>) {
  return (
    <DocumentCard
      file={props.file}
      referrer={referrer}
      upload={useUpload(props)}
      withFirstPage
      onLongPress={onMenu}
    />
  );
}

function PhotoUpload(props: FileOfBubble) {
  const styles = useStyles();
  const upload = useUpload(props);
  if (!upload) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <IconButton {...upload.action} color="onPhoto" feedback="fade" style={styles.action} />
      {upload.progress && <ProgressBar {...upload.progress} color="onPhoto" track="photoScrim" />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  overlay: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  action: { alignSelf: 'flex-end', backgroundColor: colors.photoScrim },
}));
