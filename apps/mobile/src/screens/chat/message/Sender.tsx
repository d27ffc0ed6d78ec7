import { Avatar, Text, Touchable } from '../../../components';
import { useAppNavigation } from '../../../navigation/params';
import { usePerson } from '../../../store';
import { makeStyles, personColor } from '../../../theme';

function useSender(userId: string) {
  const navigation = useAppNavigation();
  const person = usePerson(userId);
  const openProfile = () => navigation.push('Person', { userId });
  return { person, name: person?.display_name ?? '', openProfile };
}

/** Stands in the gutter beside the first of someone's run of messages. */
export function SenderPicture({ id }: { id: string }) {
  const styles = useStyles();
  const { person, name, openProfile } = useSender(id);
  return (
    <Touchable
      label={`Profile of ${name}`}
      feedback="fade"
      onPress={openProfile}
      style={styles.picture}
    >
      <Avatar name={name} of={person} size="small" />
    </Touchable>
  );
}

export function SenderName({ id, onLongPress }: { id: string; onLongPress: () => void }) {
  const styles = useStyles();
  const { name, openProfile } = useSender(id);
  return (
    <Text
      variant="caption"
      color={personColor(id)}
      numberOfLines={1}
      onPress={openProfile}
      onLongPress={onLongPress}
      style={styles.name}
    >
      {name}
    </Text>
  );
}

const useStyles = makeStyles(({ fonts, size, space, type }) => ({
  picture: {
    position: 'absolute',
    top: space.xs,
    left: 0,
    width: size.target,
    alignItems: 'center',
  },
  name: {
    alignSelf: 'flex-start',
    // The row keeps its height while the name is on its way.
    minHeight: type.caption.lineHeight,
    paddingHorizontal: space.sm,
    fontFamily: fonts.semibold,
  },
}));
