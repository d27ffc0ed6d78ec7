import type { Snippet } from '@pgc/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Hit } from '../../client/search-device';
import { Avatar, Icon, shortTime, Text, Touchable, useNow, type IconName } from '../../components';
import { useOpenChat } from '../../navigation/use-open-target';
import { useAccount, useConversation, usePerson } from '../../store';
import { makeStyles } from '../../theme';

const sourceIcons: Record<Snippet['source'], IconName | undefined> = {
  text: undefined,
  file_name: 'paperclip',
  file_text: undefined,
  link: 'link',
};

export function HitRow({ hit, showsChat }: { hit: Hit; showsChat: boolean }) {
  const styles = useStyles();
  const now = useNow();
  const openChat = useOpenChat();
  const { conversation_id, seq } = hit;
  const group = useConversation(conversation_id, (chat) => chat.group);
  const peer = useConversation(conversation_id, (chat) => chat.peer);
  const sender = usePerson(hit.sender_id);
  const senderName = sender?.display_name ?? '';
  const who = hit.sender_id === useAccount().userId ? 'You' : senderName;
  const chatName = group?.name ?? peer?.display_name ?? '';

  return (
    <Touchable
      onPress={() => openChat({ conversation_id, group_id: group?.id ?? null, seq })}
      style={styles.row}
    >
      <Avatar name={showsChat ? chatName : senderName} of={showsChat ? (group ?? peer) : sender} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.heading]}>
          <Text variant="strong" align="left" numberOfLines={1} style={styles.shrinks}>
            {showsChat ? chatName : who}
          </Text>
          {showsChat && hit.sender_id !== peer?.id && (
            <Text variant="caption" color="accentText" numberOfLines={1} style={styles.sender}>
              {who}
            </Text>
          )}
          <Text variant="micro" color="muted" style={styles.time}>
            {shortTime(hit.created_at, now)}
          </Text>
        </View>
        {hit.snippets.map((snippet, index) => (
          <SnippetLines key={index} snippet={snippet} />
        ))}
      </View>
    </Touchable>
  );
}

function SnippetLines({ snippet }: { snippet: Snippet }) {
  const styles = useStyles();
  const { source, text, highlights } = snippet;
  return (
    <>
      <Line icon={sourceIcons[source]}>
        <Text align="left" numberOfLines={2} style={styles.shrinks}>
          {highlights.flatMap(([start, end], index) => [
            text.slice(highlights[index - 1]?.[1] ?? 0, start),
            <Text key={start} variant="strong" color="onAccent" style={styles.match}>
              {text.slice(start, end)}
            </Text>,
          ])}
          {text.slice(highlights.at(-1)?.[1] ?? 0)}
        </Text>
      </Line>
      {source === 'file_text' && (
        <Line icon="file">
          <Text
            variant="caption"
            color="muted"
            align="left"
            numberOfLines={1}
            style={styles.shrinks}
          >
            {`Inside ${snippet.file_name}`}
          </Text>
        </Line>
      )}
    </>
  );
}

function Line({ icon, children }: { icon: IconName | undefined; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {icon && <Icon name={icon} color="muted" size="small" />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, fonts, largeText, line, space }) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: line.hair,
    borderColor: colors.rule,
  },
  lines: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  heading: { flexWrap: largeText ? 'wrap' : 'nowrap', rowGap: 0 },
  shrinks: { flexShrink: 1 },
  sender: { flexShrink: 0, maxWidth: '35%', fontFamily: fonts.medium },
  time: { marginLeft: 'auto', flexShrink: 0 },
  match: { backgroundColor: colors.accent },
}));
