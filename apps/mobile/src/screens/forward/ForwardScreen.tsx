import { useRef, useState } from 'react';
import { View } from 'react-native';
import { OFFLINE_MESSAGE } from '../../api/request-error';
import {
  AppBar,
  Button,
  countOf,
  isolate,
  Screen,
  Text,
  toast,
  toastError,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useAccount, useWritableChats } from '../../store';
import { makeStyles } from '../../theme';
import { ChatPicker, nameOfChat } from './ChatPicker';
import { ContentSummary } from './ContentSummary';

export function ForwardScreen({ navigation, route: { params: content } }: ScreenProps<'Forward'>) {
  const styles = useStyles();
  const { outbox, socket } = useAccount();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selected = useWritableChats().items.filter(({ id }) => selectedIds.includes(id));
  const names = selected.map((chat) => isolate(nameOfChat(chat))).join(', ');
  const pressed = useRef(false);

  const toggle = (id: string) =>
    setSelectedIds((ids) => (ids.includes(id) ? ids.filter((one) => one !== id) : [...ids, id]));

  async function send() {
    if (pressed.current) return;
    pressed.current = true;
    try {
      const chatIds = selected.map(({ id }) => id);
      await outbox.forward(content, chatIds);
      const where = selected.length > 1 ? countOf(selected.length, 'chat') : names;
      toast(
        socket.isOffline() ? `${OFFLINE_MESSAGE}. This will send later.` : `Forwarding to ${where}`,
      );
      navigation.goBack();
    } catch (error) {
      pressed.current = false;
      toastError(error);
    }
  }

  return (
    <Screen>
      <AppBar title="Forward to" />
      <ContentSummary text={content.body} files={content.attachments} />
      <ChatPicker selectedIds={selectedIds} onPress={({ id }) => toggle(id)} />
      <View style={styles.foot}>
        <Text variant="caption" color="muted" align="left" numberOfLines={2} aria-live="polite">
          {names ? `To ${names}` : 'Choose one or more chats'}
        </Text>
        <Button
          label={selected.length > 1 ? `Send to ${countOf(selected.length, 'chat')}` : 'Send'}
          disabled={selected.length === 0}
          onPress={() => void send()}
        />
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, line, space }) => ({
  foot: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    borderTopWidth: line.hair,
    borderColor: colors.rule,
  },
}));
