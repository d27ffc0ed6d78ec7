import { endpoints, matchesName, type Person } from '@pgc/shared';
import { ScrollView } from 'react-native';
import { PersonRow } from '../../../components';
import { keepsFocus } from '../../../native/desktop-input';
import { useAccount, usePagedEndpoint } from '../../../store';
import { makeStyles } from '../../../theme';

interface MentionListProps {
  groupId: string;
  typed: string;
  onChoose: (person: Person) => void;
}

export function MentionList({ groupId, typed, onChoose }: MentionListProps) {
  const styles = useStyles();
  const { userId } = useAccount();
  const params = { id: groupId };
  // Most groups fit in one page, which is cached, so that mentions need no connection.
  const members = usePagedEndpoint(endpoints.listMembers, { params });
  const search = members.hasMore && typed ? { params, query: { q: typed } } : null;
  const found = usePagedEndpoint(endpoints.listMembers, search);
  const matches = (found.status === 'ready' ? found : members).items.filter(
    ({ id, display_name: name }) => id !== userId && matchesName(name, typed),
  );

  if (matches.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {matches.map((person) => (
        <PersonRow
          key={person.id}
          {...keepsFocus}
          label={`Mention ${person.display_name}`}
          person={person}
          onPress={() => onChoose(person)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ chat, colors }) => ({
  list: { flexGrow: 0, maxHeight: chat.panelMaxHeight, backgroundColor: colors.raised },
}));
