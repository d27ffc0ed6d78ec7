import { View } from 'react-native';
import { usePeople } from '../store';
import { makeStyles } from '../theme';
import { Avatar } from './Avatar';
import { Text } from './Text';

/** People who gave the same answer or reaction, in order of name. */
export function PeopleList({ label, userIds }: { label: string; userIds: string[] }) {
  const styles = useStyles();
  const people = [...usePeople(userIds)].sort((a, b) =>
    a.display_name.localeCompare(b.display_name),
  );
  return (
    <View role="group" aria-label={label} style={styles.people}>
      <Text variant="title">{label}</Text>
      {people.map((person) => (
        <View key={person.id} style={styles.person}>
          <Avatar name={person.display_name} of={person} />
          <Text align="left" style={styles.name}>
            {person.display_name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  people: { gap: space.sm, marginBottom: space.md },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1, minWidth: 0 },
}));
