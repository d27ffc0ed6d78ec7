import { Pressable, View } from 'react-native';
import { referrerOf } from '../../../attachments/referrers';
import { clockTime, LinkedText, Text, toastError, Touchable } from '../../../components';
import { hasCard, LinkCard } from '../../../components/media/LinkCard';
import { onSecondaryClick } from '../../../native/desktop-input';
import { shownFilesOf } from '../../../outbox/job';
import { useAccount } from '../../../store';
import { makeStyles } from '../../../theme';
import { QuoteText } from '../QuoteText';
import { useChat } from '../chat-context';
import { isStored, type ChatItem } from '../timeline/rows';
import { BubbleFiles } from './BubbleFiles';
import { ForwardedMark } from './ForwardedMark';
import { useUnsentEdit, withEdit } from './use-unsent-edit';

const stateNames = { pending: 'sending', failed: 'failed', sent: 'sent', cancelled: 'cancelled' };

function contentOf(item: ChatItem) {
  if (isStored(item)) {
    const { attachments: files, mention_ids: mentionIds, link_preview: link, deleted } = item;
    return { files, mentionIds, link, deleted, job: null };
  }
  const files = shownFilesOf(item);
  const mentionIds = item.mentions.map(({ id }) => id);
  return { files, mentionIds, link: null, deleted: false, job: item };
}

interface BubbleProps {
  item: ChatItem;
  own: boolean;
  onMenu: () => void;
}

export function Bubble({ item: unedited, own, onMenu }: BubbleProps) {
  const styles = useStyles();
  const { outbox } = useAccount();
  const { conversationId, jumpTo } = useChat();
  const edit = useUnsentEdit(unedited);
  const item = withEdit(unedited, edit);
  const { files, mentionIds, link, deleted, job } = contentOf(item);
  const { body, quote } = item;
  const referrer = isStored(item) ? referrerOf.message(item) : referrerOf.draft(conversationId);
  const card = link && hasCard(link) && link;
  const retry = () => void (job && outbox.retry(job).catch(toastError));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={job?.state === 'failed' ? retry : undefined}
      onLongPress={onMenu}
      {...onSecondaryClick(onMenu)}
      style={[
        styles.bubble,
        own ? styles.own : styles.other,
        (card || files.length > 0) && styles.wide,
      ]}
    >
      {item.forwarded && <ForwardedMark />}
      {quote && (
        <Touchable onPress={() => jumpTo(quote.seq)} onLongPress={onMenu}>
          <QuoteText quote={quote} />
        </Touchable>
      )}
      {files.length > 0 && (
        <BubbleFiles files={files} referrer={referrer} job={job} onMenu={onMenu} />
      )}
      {card && <LinkCard link={card} referrer={referrer} onLongPress={onMenu} />}
      <View style={styles.words}>
        {deleted && <Text color="muted">Message deleted</Text>}
        {body !== '' && <LinkedText body={body} mentionIds={mentionIds} onLongPress={onMenu} />}
        <Text variant="micro" color="muted" align="right">
          {clockTime(item.created_at)}
          {isStored(item) && item.edited_at && ' · edited'}
          {own && !deleted && ` · ${stateNames[(job ?? edit)?.state ?? 'sent']}`}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ chat, colors, radius, space }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: `${100 * chat.bubbleShare}%`,
    gap: space.xxs,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    cursor: 'auto',
  },
  own: { borderBottomRightRadius: radius.none },
  other: { borderBottomLeftRadius: radius.none },
  wide: { width: chat.mediaWidth },
  words: { gap: space.xxs, paddingHorizontal: space.sm, paddingVertical: space.xs },
}));
