import { FlatList, View } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { countOf } from '../wording';
import { DocumentFacts } from './DocumentFacts';
import { Thumbnail, type ShownFile } from './Thumbnail';

interface TrayProps {
  files: ShownFile[];
  onOpen: (fileId: string) => void;
  onRemove: (fileId: string) => void;
}

const countFiles = (files: ShownFile[]) =>
  (['photo', 'document'] as const)
    .flatMap((kind) => {
      const { length } = files.filter((file) => file.kind === kind);
      return length > 0 ? countOf(length, kind) : [];
    })
    .join(' · ');

/** Chosen files, in the order that they will be sent. */
export function Tray({ files, onOpen, onRemove }: TrayProps) {
  const styles = useStyles();
  return (
    <View>
      <Text variant="caption" color="muted" aria-live="polite">
        {countFiles(files)}
      </Text>
      <FlatList
        horizontal
        role="group"
        aria-label="Attached files"
        data={files}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: file }) => (
          <View style={styles.item}>
            <Touchable
              label={file.kind === 'photo' ? `Review ${file.name}` : undefined}
              feedback="fade"
              onPress={() => onOpen(file.id)}
              style={[styles.tile, file.kind === 'document' && styles.document]}
            >
              {file.kind === 'photo' ? <Thumbnail photo={file} /> : <DocumentFacts file={file} />}
            </Touchable>
            <Touchable
              label={`Remove ${file.name}`}
              feedback="fade"
              onPress={() => onRemove(file.id)}
              style={styles.remove}
            >
              <View style={styles.cross}>
                <Icon name="close" color="page" size="small" />
              </View>
            </Touchable>
          </View>
        )}
      />
    </View>
  );
}

const useStyles = makeStyles(({ chat, colors, radius, space, textScale }) => ({
  // The remove target hangs over the corner, which keeps it clear of the tile's middle.
  item: { paddingTop: space.lg, paddingRight: space.lg },
  tile: {
    flexGrow: 1,
    width: chat.trayTile,
    minHeight: chat.trayTile,
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  document: { width: chat.trayDocumentWidth * textScale, paddingRight: space.sm },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: { padding: space.xxs, backgroundColor: colors.text },
}));
