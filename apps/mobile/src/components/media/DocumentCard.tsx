import { View } from 'react-native';
import type { Referrer } from '../../attachments/referrers';
import { makeStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DocumentFacts } from './DocumentFacts';
import { ProgressBar } from './ProgressBar';
import { RemoteImage } from './RemoteImage';
import { isUploaded, type ShownFile } from './Thumbnail';
import { useOpenDocument } from './use-open-document';

/** A file on its way up or down, with the one thing that can be done about it. */
export interface FileTransfer {
  progress: { label: string; fraction: number } | null;
  action: { icon: 'close' | 'retry'; label: string; onPress: () => void };
}

interface DocumentCardProps {
  file: ShownFile;
  referrer: Referrer;
  upload?: FileTransfer | null;
  withFirstPage?: boolean;
  onLongPress?: () => void;
}

export function DocumentCard({
  file,
  referrer,
  upload,
  withFirstPage,
  onLongPress,
}: DocumentCardProps) {
  const styles = useStyles();
  const { opening, open, cancel } = useOpenDocument(file, referrer);
  const transfer: FileTransfer | null | undefined =
    opening?.stage === 'downloading'
      ? {
          progress: { label: `Downloading ${file.name}`, fraction: opening.fraction },
          action: { icon: 'close', label: `Cancel download of ${file.name}`, onPress: cancel },
        }
      : upload;

  return (
    <View style={styles.card}>
      <Touchable accessibilityHint="Opens the file" onPress={open} onLongPress={onLongPress}>
        {withFirstPage && isUploaded(file) && file.thumbnail_url && (
          <RemoteImage
            url={file.thumbnail_url}
            thumbhash={file.thumbhash}
            referrer={referrer}
            anchor="top"
            style={styles.firstPage}
          />
        )}
        <View style={transfer && styles.besideAction}>
          <DocumentFacts file={file}>
            {opening?.stage === 'downloaded' && (
              <Text role="status" variant="caption" color="accentText">
                Downloaded · tap to open
              </Text>
            )}
            {opening?.stage === 'failed' && (
              <Text role="alert" variant="caption" color="danger">
                {`${opening.message} · tap to retry`}
              </Text>
            )}
          </DocumentFacts>
        </View>
      </Touchable>
      {transfer && <IconButton {...transfer.action} style={styles.action} />}
      {transfer?.progress && (
        <View style={styles.progress}>
          <ProgressBar {...transfer.progress} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ chat, colors, radius, size, space }) => ({
  card: { backgroundColor: colors.wash, borderRadius: radius.card, overflow: 'hidden' },
  firstPage: { height: chat.pagePreviewHeight },
  besideAction: { paddingRight: size.target },
  action: { position: 'absolute', right: 0, bottom: space.sm },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
