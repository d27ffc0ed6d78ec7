import type { Quote } from '@pgc/shared';
import { View } from 'react-native';
import { referrerOf } from '../../attachments/referrers';
import { isolate, Text } from '../../components';
import { RemoteThumbnail } from '../../components/media/RemoteThumbnail';
import { useMe, usePerson } from '../../store';
import { makeStyles, personColor } from '../../theme';

function wordsOf({ deleted, excerpt, photo, attachment_kind: kind }: Quote): string {
  if (deleted) return 'Message deleted';
  return excerpt || (photo || kind === 'photo' ? 'Photo' : 'Document');
}

interface MessageExcerptProps {
  conversationId: string;
  quote: Quote;
  /** Follows the sender's name. */
  detail?: string;
}

/** Who sent a message, its first words and its first photo. */
export function MessageExcerpt({ conversationId, quote, detail }: MessageExcerptProps) {
  const styles = useStyles();
  const me = useMe();
  const sender = usePerson(quote.sender_id);
  const blocked = me.blocked_user_ids.includes(quote.sender_id);
  const name = quote.sender_id === me.id ? 'You' : (sender?.display_name ?? '');
  return (
    <View style={styles.excerpt}>
      <View style={styles.words}>
        <Text
          variant="caption"
          color={personColor(quote.sender_id)}
          align="left"
          numberOfLines={1}
          style={styles.name}
        >
          {detail ? `${isolate(name)} · ${detail}` : name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {blocked ? 'From someone you blocked' : wordsOf(quote)}
        </Text>
      </View>
      {quote.photo && !blocked && (
        <View style={styles.photo}>
          <RemoteThumbnail
            file={quote.photo}
            referrer={referrerOf.quoted(quote, conversationId)}
            small
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, fonts, line, size, space }) => ({
  excerpt: {
    flexDirection: 'row',
    backgroundColor: colors.wash,
    borderLeftWidth: line.quote,
    borderColor: colors.accentText,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
  name: { fontFamily: fonts.semibold },
  photo: { width: size.avatar.row, minHeight: size.avatar.row },
}));
