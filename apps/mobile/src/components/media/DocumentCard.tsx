import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { Referrer } from '../../attachments/referrers';
import { useAccount } from '../../store';
import type { FileStatus } from '../../store/files';
import { makeStyles } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { IconName } from '../icon-paths';
import { DocumentFacts } from './DocumentFacts';
import { DocumentPreview } from './DocumentPreview';
import { ProgressBar } from './ProgressBar';
import { RemoteThumbnail } from './RemoteThumbnail';
import { isUploaded, type ShownFile } from './Thumbnail';
import { useKeepOffline } from './use-keep-offline';
import { useOpenDocument } from './use-open-document';

interface DocumentCardProps {
  file: ShownFile;
  referrer: Referrer;
  withFirstPage?: boolean;
  onLongPress?: () => void;
}

export function DocumentCard({ file, referrer, withFirstPage, onLongPress }: DocumentCardProps) {
  const styles = useStyles();
  const { documents } = useAccount().fileCache;
  const { card, open } = useOpenDocument(file, referrer);
  const offline = useKeepOffline(file, referrer);
  const uploaded = isUploaded(file) ? file : null;

  const prefetch = useEffectEvent(
    () => offline && uploaded && documents.prefetch(uploaded, referrer),
  );
  useEffect(() => void prefetch()?.catch(console.warn), [file.id, referrer.id]);

  return (
    <View ref={card} style={styles.card}>
      <Touchable accessibilityHint="Opens the file" onPress={open} onLongPress={onLongPress}>
        {withFirstPage && uploaded && <DocumentPreview file={uploaded} referrer={referrer} />}
        <DocumentFacts
          file={file}
          thumbnail={
            !withFirstPage &&
            uploaded?.thumbnail_url && (
              <RemoteThumbnail file={uploaded} referrer={referrer} anchor="top" small />
            )
          }
          status={offline && <Whereabouts {...offline} />}
        />
      </Touchable>
      {offline && !offline.download && (
        <IconButton
          icon="pin"
          role="switch"
          label={`Keep ${file.name} offline`}
          aria-checked={offline.kept}
          filled={offline.kept}
          color={offline.kept ? 'accentText' : 'muted'}
          onPress={offline.toggleKept}
          style={styles.action}
        />
      )}
      {offline?.download && (
        <>
          <IconButton
            icon="close"
            label={`Cancel download of ${file.name}`}
            onPress={offline.cancel}
            style={styles.action}
          />
          <View style={styles.progress}>
            <ProgressBar label={`Downloading ${file.name}`} fraction={offline.download.fraction} />
          </View>
        </>
      )}
    </View>
  );
}

function describe({ held, kept, download }: FileStatus): [IconName, string] {
  if (held) return ['check', kept ? 'Kept offline' : 'On this device'];
  if (!download) return ['download', 'Not downloaded'];
  if (!download.setback) return ['download', 'Downloading'];
  return ['clock', download.setback === 'offline' ? 'Waiting for a connection' : 'Trying again'];
}

function Whereabouts(status: FileStatus) {
  const styles = useStyles();
  const [icon, words] = describe(status);
  return (
    <View style={styles.whereabouts}>
      <Icon name={icon} color="muted" size="tiny" />
      <Text variant="caption" color="muted" style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { backgroundColor: colors.wash, borderRadius: radius.card, overflow: 'hidden' },
  whereabouts: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
  action: { position: 'absolute', right: 0, bottom: 0 },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
