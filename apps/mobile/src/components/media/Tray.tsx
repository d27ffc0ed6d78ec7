import { FlatList, View } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { DocumentFacts } from './DocumentFacts';
import { Thumbnail, type ShownFile } from './Thumbnail';

interface TrayProps {
  files: ShownFile[];
  onRemove: (fileId: string) => void;
}

/** Chosen files, in the order that they will be sent. */
export function Tray({ files, onRemove }: TrayProps) {
  const styles = useStyles();
  return (
    <View>
      <FlatList
        horizontal
        role="group"
        aria-label="Attached files"
        data={files}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: file }) => (
          <View style={[styles.tile, file.kind === 'document' && styles.document]}>
            {file.kind === 'photo' ? <Thumbnail photo={file} /> : <DocumentFacts file={file} />}
            <Touchable
              label={`Remove ${file.name}`}
              feedback="fade"
              onPress={() => onRemove(file.id)}
              style={styles.remove}
            >
              <View style={styles.cross}>
                <Icon name="close" color="onPhoto" size="small" />
              </View>
            </Touchable>
          </View>
        )}
      />
    </View>
  );
}

const useStyles = makeStyles(({ chat, colors, radius, space }) => ({
  tile: {
    width: chat.trayTile,
    minHeight: chat.trayTile,
    justifyContent: 'center',
    marginRight: space.sm,
    backgroundColor: colors.raised,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  document: { width: chat.trayDocumentWidth, paddingRight: space.lg },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end' },
  cross: { padding: space.xxs, backgroundColor: colors.photoScrim },
}));
