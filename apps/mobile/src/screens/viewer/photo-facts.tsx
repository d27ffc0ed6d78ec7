import { ScrollView, View } from 'react-native';
import type { SentFile } from '../../attachments/sent-file';
import { dayAndTime, Text, useNow } from '../../components';
import { usePerson } from '../../store';
import { makeStyles } from '../../theme';

export function PhotoByline({ photo }: { photo: SentFile }) {
  const styles = useStyles();
  const now = useNow();
  const sender = usePerson(photo.senderId);
  return (
    <View style={styles.byline}>
      <Text variant="strong" align="left" numberOfLines={1}>
        {sender?.display_name}
      </Text>
      <Text variant="caption" color="muted" align="left">
        {dayAndTime(photo.sentAt, now)}
      </Text>
    </View>
  );
}

/** Lies over the photo, whose size would otherwise change with each caption. */
export function PhotoCaption({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <ScrollView
      role="note"
      tabIndex={0}
      style={styles.caption}
      contentContainerStyle={styles.captionText}
    >
      <Text color="onPhoto" selectable>
        {text}
      </Text>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  byline: { flex: 1, padding: space.xs },
  caption: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxHeight: size.photoCaption,
    backgroundColor: colors.photoScrim,
  },
  captionText: {
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
