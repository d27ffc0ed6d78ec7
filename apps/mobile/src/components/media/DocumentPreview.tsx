import type { Attachment } from '@pgc/shared';
import { View } from 'react-native';
import type { Referrer } from '../../attachments/referrers';
import { makeStyles } from '../../theme';
import { Text } from '../Text';
import { RemoteThumbnail } from './RemoteThumbnail';
import { documentTypeOf } from './document-wording';

const LINES = 6;
const ROWS = 5;
const COLUMNS = 3;

/** The top of a document: its thumbnail, or else its first lines. */
export function DocumentPreview({ file, referrer }: { file: Attachment; referrer: Referrer }) {
  const styles = useStyles();
  const type = documentTypeOf(file);
  if (file.thumbnail_url) {
    return (
      <View style={styles.picture}>
        <RemoteThumbnail
          file={file}
          referrer={referrer}
          anchor={type === 'pptx' ? 'center' : 'top'}
        />
      </View>
    );
  }
  if (!file.excerpt) return null;
  return (
    <View aria-hidden style={styles.paper}>
      {type === 'xlsx' ? (
        <Cells excerpt={file.excerpt} />
      ) : (
        <Text variant="micro" color="onPaper" numberOfLines={LINES} style={styles.lines}>
          {file.excerpt}
        </Text>
      )}
    </View>
  );
}

function Cells({ excerpt }: { excerpt: string }) {
  const styles = useStyles();
  const rows = excerpt.split('\n', ROWS).map((line) => line.split('\t', COLUMNS));
  const length = Math.max(...rows.map((cells) => cells.length));
  return rows.map((cells, row) => (
    <View key={row} style={styles.row}>
      {Array.from({ length }, (_, column) => (
        <Text key={column} variant="micro" color="onPaper" numberOfLines={1} style={styles.cell}>
          {cells[column]}
        </Text>
      ))}
    </View>
  ));
}

const useStyles = makeStyles(({ chat, colors, line, space }) => ({
  picture: { height: chat.pagePreviewHeight },
  paper: { backgroundColor: colors.paper },
  lines: { margin: space.sm },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    padding: space.xs,
    borderRightWidth: line.hair,
    borderBottomWidth: line.hair,
    borderColor: colors.paperRule,
  },
}));
