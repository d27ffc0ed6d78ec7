import { endpoints, RsvpAnswer, type Plan } from '@pgc/shared';
import { isSameDay } from 'date-fns';
import { View } from 'react-native';
import {
  Card,
  clockTime,
  dayAndTime,
  Icon,
  LinkedText,
  Segments,
  Text,
  toastError,
  useNow,
  type IconName,
} from '../../components';
import { useEndpointMutation } from '../../store';
import { makeStyles } from '../../theme';
import { Byline } from '../group/Byline';

const answerNames: Record<RsvpAnswer, string> = { going: 'Going', maybe: 'Maybe', no: 'No' };

function describeSpan({ starts_at: start, ends_at: end }: Plan, now: number): string {
  if (!end) return dayAndTime(start, now);
  return `${dayAndTime(start, now)} – ${isSameDay(start, end) ? clockTime(end) : dayAndTime(end, now)}`;
}

export function PlanCard({ plan, onDeleted }: { plan: Plan; onDeleted?: () => void }) {
  const answerPlan = useEndpointMutation(endpoints.answerPlan);
  const deletePlan = useEndpointMutation(endpoints.deletePlan);
  const now = useNow();
  const params = { id: plan.id };
  return (
    <Card authorId={plan.author.id}>
      <Byline
        author={plan.author}
        groupId={plan.group_id}
        caption="made a plan"
        noun="plan"
        onDelete={() => deletePlan.run({ params }).then(onDeleted)}
      />
      <Text variant="heading">{plan.title}</Text>
      <Fact icon="clock" words={describeSpan(plan, now)} />
      {plan.location ? <Fact icon="place" words={plan.location} /> : null}
      {plan.note ? <LinkedText body={plan.note} /> : null}
      <Segments
        label="Your answer"
        options={RsvpAnswer.options.map((value) => ({
          value,
          label: `${answerNames[value]} · ${plan.counts[value]}`,
        }))}
        value={plan.my_answer}
        onChange={(answer) => void answerPlan.run({ params, body: { answer } }).catch(toastError)}
      />
    </Card>
  );
}

function Fact({ icon, words }: { icon: IconName; words: string }) {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} color="accentText" size="medium" />
      <View style={styles.words}>
        <LinkedText body={words} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fact: { flexDirection: 'row', gap: space.sm },
  words: { flexShrink: 1 },
}));
