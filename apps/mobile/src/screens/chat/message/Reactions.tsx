import type { Message } from '@pgc/shared';
import { View } from 'react-native';
import { Text, toastError, Touchable } from '../../../components';
import { onSecondaryClick } from '../../../native/desktop-input';
import { useAccount, useWithChoices } from '../../../store';
import { toggledReaction } from '../../../sync/choice';
import { makeStyles } from '../../../theme';

interface ReactionsProps {
  message: Message;
  own: boolean;
  onHold: () => void;
}

export function Reactions({ message: stored, own, onHold }: ReactionsProps) {
  const styles = useStyles();
  const { choices, userId } = useAccount();
  const message = useWithChoices(stored);
  if (message.reactions.length === 0) return null;
  return (
    <View style={[styles.line, own && styles.ownLine]}>
      {message.reactions.map(({ emoji, user_ids: userIds }) => {
        const mine = userIds.includes(userId);
        return (
          <Touchable
            key={emoji}
            label={`${emoji} ${userIds.length}${mine ? ', with yours' : ''}`}
            feedback="fade"
            onPress={() =>
              void choices.choose(toggledReaction(message, emoji, userId)).catch(toastError)
            }
            onLongPress={onHold}
            {...onSecondaryClick(onHold)}
            style={styles.target}
          >
            <View style={[styles.chip, mine && styles.mine]}>
              <Text variant="caption" selectable={false}>{`${emoji} ${userIds.length}`}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ chat, colors, line, radius, space }) => ({
  // The targets are taller than the chips, so the line gives their spare height back.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, marginVertical: -space.xs },
  ownLine: { justifyContent: 'flex-end' },
  target: { justifyContent: 'center', paddingVertical: space.sm },
  chip: {
    minHeight: chat.reactionChip,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    backgroundColor: colors.raised,
    borderRadius: radius.card,
    borderWidth: line.hair,
    borderColor: colors.rule,
  },
  mine: { borderColor: colors.accentText },
}));
