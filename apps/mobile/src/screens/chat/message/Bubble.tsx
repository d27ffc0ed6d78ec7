import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { referrerOf } from '../../../attachments/referrers';
import { clockTime, toastError, Touchable } from '../../../components';
import { hasCard, LinkCard } from '../../../components/media/LinkCard';
import { onSecondaryClick } from '../../../native/desktop-input';
import { shownFilesOf } from '../../../outbox/job';
import { useAccount } from '../../../store';
import { makeStyles } from '../../../theme';
import { QuoteText } from '../QuoteText';
import { useChat } from '../chat-context';
import { isStored, type ChatItem } from '../timeline/rows';
import { BubbleFiles } from './BubbleFiles';
import { BubbleText } from './BubbleText';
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
  heading: ReactNode;
  onMenu: () => void;
  onReadMore: () => void;
}

export function Bubble({ item: unedited, own, heading, onMenu, onReadMore }: BubbleProps) {
  const styles = useStyles();
  const { outbox } = useAccount();
  const { conversationId, jumpTo } = useChat();
  const edit = useUnsentEdit(unedited);
  const item = withEdit(unedited, edit);
  const { files, mentionIds, link, deleted, job } = contentOf(item);
  const { body, quote } = item;
  const referrer = isStored(item) ? referrerOf.message(item) : referrerOf.draft(conversationId);
  const card = link && hasCard(link) && link;
  const endsInPhoto =
    body === '' && !card && files.length > 0 && files.every(({ kind }) => kind === 'photo');
  const time = [
    clockTime(item.created_at),
    isStored(item) && item.edited_at && 'edited',
    own && !deleted && stateNames[(job ?? edit)?.state ?? 'sent'],
  ]
    .filter(Boolean)
    .join(' · ');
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
      {heading}
      {item.forwarded && <ForwardedMark />}
      {quote && (
        <Touchable onPress={() => jumpTo(quote.seq)} onLongPress={onMenu}>
          <QuoteText quote={quote} />
        </Touchable>
      )}
      {files.length > 0 && (
        <BubbleFiles
          files={files}
          referrer={referrer}
          job={job}
          time={endsInPhoto ? time : undefined}
          onMenu={onMenu}
        />
      )}
      {card && <LinkCard link={card} referrer={referrer} onLongPress={onMenu} />}
      {!endsInPhoto && (
        <BubbleText
          body={body}
          mentionIds={mentionIds}
          deleted={deleted}
          time={time}
          onMenu={onMenu}
          onReadMore={onReadMore}
        />
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ chat, colors, largeText, radius, space, textScale }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: largeText ? '100%' : `${100 * chat.bubbleShare}%`,
    gap: space.xxs,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    cursor: 'auto',
  },
  own: { borderBottomRightRadius: radius.none },
  other: { borderBottomLeftRadius: radius.none },
  wide: { width: chat.mediaWidth * textScale },
}));
