import { View } from 'react-native';
import { Badge, Icon, Touchable } from '../../../components';
import { useConversation } from '../../../store';
import { makeStyles } from '../../../theme';
import { useChat } from '../chat-context';

export function JumpToLatest({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const unread = useConversation(useChat().conversationId, (chat) => chat.unread_count) ?? 0;
  return (
    <Touchable
      label={unread ? `Jump to latest, ${unread} unread` : 'Jump to latest'}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="down" />
      {unread > 0 && (
        <View style={styles.count}>
          <Badge count={unread} onIcon />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, line, space }) => ({
  button: {
    position: 'absolute',
    right: space.sm,
    bottom: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
    borderWidth: line.hair,
    borderColor: colors.outline,
  },
  // The rim sets the count off from an amber bubble behind it.
  count: { position: 'absolute', top: -space.md, borderWidth: line.bold, borderColor: colors.page },
}));
