import { endpoints, SECOND, type Poll, type PollOption } from '@pgc/shared';
import { useEffect } from 'react';
import { View } from 'react-native';
import {
  Card,
  ChoiceRow,
  countOf,
  dayAndTime,
  Text,
  toast,
  toastError,
  useHasPassed,
  useNow,
} from '../../components';
import { useAccount, useEndpointMutation, useWithChoices } from '../../store';
import { makeStyles } from '../../theme';
import { Byline } from '../group/Byline';

const RECHECK_MS = 15 * SECOND;

function describeTerms({ closed, closes_at: closesAt, multiple }: Poll, now: number): string {
  if (closed) return 'Closed';
  const choice = multiple ? 'Choose any' : 'Choose one';
  return closesAt ? `${choice} · closes ${dayAndTime(closesAt, now)}` : choice;
}

/** Only the server's clock closes a poll, so the device's merely says when to ask. */
function useRefreshAtClose({ closed, closes_at: closesAt }: Poll) {
  const { refreshTopics } = useAccount();
  const isDue = useHasPassed(closed ? null : closesAt);
  useEffect(() => {
    if (!isDue) return;
    refreshTopics(['polls']);
    const timer = setInterval(() => refreshTopics(['polls']), RECHECK_MS);
    return () => clearInterval(timer);
  }, [isDue, refreshTopics]);
}

export function PollCard({ poll: stored, onDeleted }: { poll: Poll; onDeleted?: () => void }) {
  const styles = useStyles();
  const { choices } = useAccount();
  const poll = useWithChoices(stored);
  const deletePoll = useEndpointMutation(endpoints.deletePoll);
  const now = useNow();
  const params = { id: poll.id };
  useRefreshAtClose(poll);
  const chosenIds = poll.options.filter(({ chosen }) => chosen).map(({ id }) => id);

  function choose({ id }: PollOption) {
    const toggled = chosenIds.includes(id)
      ? chosenIds.filter((one) => one !== id)
      : [...chosenIds, id];
    const optionIds = poll.multiple ? toggled : [id];
    if (optionIds.length === 0) toast('Keep at least one choice');
    else choices.choose({ kind: 'vote', id: poll.id, optionIds }).catch(toastError);
  }

  return (
    <Card authorId={poll.author.id}>
      <Byline
        author={poll.author}
        groupId={poll.group_id}
        caption={describeTerms(poll, now)}
        noun="poll"
        onDelete={() => deletePoll.run({ params }).then(onDeleted)}
      />
      <Text variant="heading">{poll.question}</Text>
      <View
        role={poll.multiple ? 'group' : 'radiogroup'}
        aria-label={poll.question}
        style={styles.options}
      >
        {poll.options.map((option) => (
          <View key={option.id}>
            <ChoiceRow
              role={poll.multiple ? 'checkbox' : 'radio'}
              title={option.label}
              result={
                option.votes === null
                  ? undefined
                  : `${option.percent}% · ${countOf(option.votes, 'vote')}`
              }
              selected={chosenIds.includes(option.id)}
              disabled={poll.closed}
              onPress={() => choose(option)}
            />
            <View style={[styles.share, { width: `${option.percent ?? 0}%` }]} />
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {poll.voter_count === null
          ? 'Vote to see the results'
          : `${countOf(poll.voter_count, 'person', 'people')} voted`}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  options: { gap: space.sm },
  share: {
    position: 'absolute',
    bottom: 0,
    height: size.progressBar,
    backgroundColor: colors.accent,
  },
}));
