import { limits, type Message, type Reaction } from '@pgc/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, isolate, Text, toastError, Touchable } from '../../../components';
import { useAccount, usePeople, useWithChoices } from '../../../store';
import { toggledReaction } from '../../../sync/choice';
import { makeStyles } from '../../../theme';

const USUAL = ['👍', '❤️', '😂', '😮', '😢'];
const OTHERS =
  '🙏 🎉 👏 🥰 😍 😊 😉 😎 🤗 🤔 😅 😭 😡 😴 🤞 👎 👌 💪 👀 🔥 💯 ✅ ⭐ 🎂 🎁 🥂 ☕ 🌹 ☀️ 🏠 🐶'.split(
    ' ',
  );
const NAMES_SHOWN = 10;

export function ReactionPicker({
  message: stored,
  onDone,
}: {
  message: Message;
  onDone: () => void;
}) {
  const styles = useStyles();
  const { choices, userId } = useAccount();
  const message = useWithChoices(stored);
  const [expanded, setExpanded] = useState(false);
  const mine = message.reactions
    .filter(({ user_ids }) => user_ids.includes(userId))
    .map(({ emoji }) => emoji);
  const isFull = mine.length >= limits.reactionsPerPerson;

  function toggle(emoji: string) {
    onDone();
    choices.choose(toggledReaction(message, emoji, userId)).catch(toastError);
  }

  return (
    <>
      <View style={styles.grid}>
        {[...new Set([...USUAL, ...mine, ...(expanded ? OTHERS : [])])].map((emoji) => (
          <Touchable
            key={emoji}
            label={mine.includes(emoji) ? `Remove ${emoji}` : `React with ${emoji}`}
            disabled={isFull && !mine.includes(emoji)}
            onPress={() => toggle(emoji)}
            style={[styles.cell, mine.includes(emoji) && styles.chosen]}
          >
            <Text variant="emoji">{emoji}</Text>
          </Touchable>
        ))}
        {!expanded && (
          <IconButton
            icon="plus"
            label="More emoji"
            color="muted"
            onPress={() => setExpanded(true)}
            style={styles.cell}
          />
        )}
      </View>
      {isFull && (
        <Text variant="caption" color="muted">
          {`You can add ${limits.reactionsPerPerson} reactions to a message. Tap one to remove it.`}
        </Text>
      )}
      {message.reactions.map((reaction) => (
        <WhoReacted key={reaction.emoji} {...reaction} />
      ))}
    </>
  );
}

function WhoReacted({ emoji, user_ids: userIds }: Reaction) {
  const names = usePeople(userIds.slice(0, NAMES_SHOWN)).map((one) => isolate(one.display_name));
  const others = userIds.length > NAMES_SHOWN ? ` and ${userIds.length - NAMES_SHOWN} more` : '';
  return (
    <Text variant="caption" color="muted" align="left">
      {`${emoji}  ${names.join(', ')}${others}`}
    </Text>
  );
}

const useStyles = makeStyles(({ colors, line, size }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.6%', height: size.button, alignItems: 'center', justifyContent: 'center' },
  chosen: {
    backgroundColor: colors.raised,
    borderWidth: line.hair,
    borderColor: colors.accentText,
  },
}));
