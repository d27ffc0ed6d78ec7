import { RsvpAnswer, type Plan } from '@pgc/shared';
import { View } from 'react-native';
import { Avatar, Sheet, Text } from '../../components';
import { usePeople } from '../../store';
import { makeStyles } from '../../theme';

const answerNames: Record<RsvpAnswer, string> = { going: 'Going', maybe: 'Maybe', no: 'No' };

export const answerLabel = (answer: RsvpAnswer, count: number) =>
  `${answerNames[answer]} · ${count}`;

export function AnswersSheet({ plan, onClose }: { plan: Plan; onClose: () => void }) {
  return (
    <Sheet title="Who answered" onClose={onClose}>
      {RsvpAnswer.options.map((answer) => {
        const userIds = plan.answers
          .filter((one) => one.answer === answer)
          .map((one) => one.user_id);
        return (
          userIds.length > 0 && (
            <People key={answer} label={answerLabel(answer, userIds.length)} userIds={userIds} />
          )
        );
      })}
    </Sheet>
  );
}

function People({ label, userIds }: { label: string; userIds: string[] }) {
  const styles = useStyles();
  const people = [...usePeople(userIds)].sort((a, b) =>
    a.display_name.localeCompare(b.display_name),
  );
  return (
    <View role="group" aria-label={label} style={styles.people}>
      <Text variant="label" color="muted">
        {label}
      </Text>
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
  name: { flex: 1 },
}));
