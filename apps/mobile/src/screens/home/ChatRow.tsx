import type { Conversation, Message } from '@pgc/shared';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, Badge, Icon, shortTime, Text, Touchable, useNow } from '../../components';
import { useOpenChat } from '../../navigation/use-open-target';
import { useMe, useOutbox, usePerson } from '../../store';
import { makeStyles } from '../../theme';
import { summarise } from '../outbox/job-wording';
import { summariseMessage } from './summarise-message';

export const ChatRow = memo(function ChatRow({
  chat,
  muted,
}: {
  chat: Conversation;
  muted: boolean;
}) {
  const styles = useStyles();
  const now = useNow();
  const openChat = useOpenChat();
  const unsent = useOutbox(chat.id);
  const failed = unsent.find((job) => job.state === 'failed');
  // The mark stands beside the message that it is about, not beside the last one that was sent.
  const marked = failed ?? unsent.at(-1);
  const { group, peer, last_message: last, unread_count: unread } = chat;
  const name = group?.name ?? peer?.display_name ?? '';

  return (
    <Touchable
      onPress={() => openChat({ conversation_id: chat.id, group_id: group?.id ?? null })}
      style={styles.row}
    >
      <Avatar name={name} of={group ?? peer} size="row" />
      <View style={styles.lines}>
        <View style={[styles.line, styles.heading]}>
          <Text variant="strong" align="left" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {marked ? (
            <Text variant="micro" color={failed ? 'danger' : 'accentText'}>
              {failed ? 'Not sent' : 'Sending'}
            </Text>
          ) : (
            <Text variant="micro" color={unread > 0 ? 'accentText' : 'muted'}>
              {last && shortTime(last.created_at, now)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          {marked ? (
            <Preview who="You" text={summarise([marked])} />
          ) : last ? (
            <LastMessage message={last} inGroup={group !== null} unread={unread > 0} />
          ) : (
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.fill}>
              {group?.role === 'owner' ? "You're the owner · No messages yet" : 'No messages yet'}
            </Text>
          )}
          {muted && <Icon name="bellOff" label="Muted" color="muted" size="small" />}
          <Badge count={unread} meaning="unread" />
        </View>
      </View>
    </Touchable>
  );
});

function LastMessage({
  message,
  inGroup,
  unread,
}: {
  message: Message;
  inGroup: boolean;
  unread: boolean;
}) {
  const me = useMe();
  const sender = usePerson(message.sender_id);
  const blocked = me.blocked_user_ids.includes(message.sender_id);
  const who = message.sender_id === me.id ? 'You' : inGroup && !blocked && sender?.display_name;
  const text = blocked ? 'From someone you blocked' : summariseMessage(message);
  return <Preview who={who} text={text} unread={unread} />;
}

function Preview({ who, text, unread }: { who?: string | false; text: string; unread?: boolean }) {
  const styles = useStyles();
  return (
    <>
      {who ? (
        <Text variant="caption" color="accentText" numberOfLines={1} style={styles.sender}>
          {who}
        </Text>
      ) : null}
      <Text
        variant="caption"
        color={unread ? 'text' : 'muted'}
        align="left"
        numberOfLines={1}
        style={styles.fill}
      >
        {text}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ colors, fonts, largeText, line, size, space }) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: line.hair,
    borderColor: colors.rule,
  },
  lines: { flex: 1, gap: space.xxs },
  line: { minHeight: size.badge, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  heading: { flexWrap: 'wrap', rowGap: 0 },
  name: largeText ? { flexGrow: 1, flexShrink: 1 } : { flex: 1 },
  fill: { flex: 1 },
  sender: { maxWidth: '40%', fontFamily: fonts.medium },
}));
