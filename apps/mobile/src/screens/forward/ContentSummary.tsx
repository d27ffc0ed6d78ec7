import { describeFiles } from '@pgc/shared';
import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { useKeyboardShown } from '../../native/use-keyboard-shown';
import { makeStyles } from '../../theme';

interface ContentSummaryProps {
  text: string;
  files: Parameters<typeof describeFiles>[0];
}

/** What is about to be passed on, above the chats that it can go to. */
export function ContentSummary({ text, files }: ContentSummaryProps) {
  const styles = useStyles();
  const fileIcon = files.every(({ kind }) => kind === 'photo') ? 'photo' : 'file';
  // On a small phone, the chats that a search finds need the room.
  if (useKeyboardShown()) return null;
  return (
    <View style={styles.summary}>
      <Icon name={files.length > 0 ? fileIcon : 'chat'} color="accentText" />
      <View style={styles.words}>
        {files.length > 0 && (
          <Text variant="strong" align="left" numberOfLines={1}>
            {describeFiles(files)}
          </Text>
        )}
        {text !== '' && (
          <Text align="left" numberOfLines={2}>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.raised,
  },
  words: { flex: 1, gap: space.xxs },
}));
