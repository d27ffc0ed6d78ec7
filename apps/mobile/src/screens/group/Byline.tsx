import type { Person } from '@pgc/shared';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { confirmThen } from '../../components/confirm';
import { useAppNavigation } from '../../navigation/params';
import { useAccount, useCanModerate } from '../../store';
import { makeStyles, personColor } from '../../theme';

interface BylineProps {
  author: Person;
  groupId: string;
  caption: string;
  /** What the author made, such as "poll". */
  noun: string;
  /** These two are offered to the author and to admins. */
  onDelete: () => Promise<unknown>;
  onEdit?: () => void;
}

export function Byline({ author, groupId, caption, noun, onDelete, onEdit }: BylineProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isMine = useAccount().userId === author.id;
  const canModerate = useCanModerate(groupId);
  const question = {
    title: `Delete this ${noun}?`,
    message: "It is removed for everyone, and can't be brought back.",
    action: 'Delete',
  };
  return (
    <View style={styles.line}>
      <Touchable
        onPress={() => navigation.push('Person', { userId: author.id })}
        style={styles.author}
      >
        <Avatar name={author.display_name} of={author} />
        <View style={styles.words}>
          <Text variant="strong" color={personColor(author.id)} align="left" numberOfLines={1}>
            {author.display_name}
          </Text>
          <Text variant="caption" color="muted" align="left">
            {caption}
          </Text>
        </View>
      </Touchable>
      {(isMine || canModerate) && (
        <View style={styles.actions}>
          {onEdit && (
            <IconButton icon="edit" label={`Edit ${noun}`} color="muted" onPress={onEdit} />
          )}
          <IconButton
            icon="trash"
            label={`Delete ${noun}`}
            color="muted"
            onPress={() => confirmThen(question, onDelete)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  author: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  actions: { flexDirection: 'row' },
  words: { flexShrink: 1 },
}));
