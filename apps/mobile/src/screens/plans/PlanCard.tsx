import { endpoints, RsvpAnswer, safeFileName, type Plan } from '@pgc/shared';
import { isSameDay } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  clockTime,
  dayAndTime,
  Icon,
  isolate,
  LinkedText,
  Segments,
  Text,
  toastError,
  useNow,
  type IconName,
} from '../../components';
import { openCalendarFile } from '../../native/calendar';
import { useAppNavigation } from '../../navigation/params';
import { useEndpointMutation, useAccount, useWithChoices } from '../../store';
import { makeStyles } from '../../theme';
import { Byline } from '../group/Byline';
import { answerLabel, AnswersSheet } from './AnswersSheet';
import { toCalendarEvent } from './calendar-event';
import { deviceTimeZone, inBothZones } from './time-zones';

function describeSpan({ starts_at: start, ends_at: end }: Plan, now: number): string {
  if (!end) return dayAndTime(start, now);
  return `${dayAndTime(start, now)} – ${isSameDay(start, end) ? clockTime(end) : dayAndTime(end, now)}`;
}

function describeZones({ starts_at: start, time_zone: zone, author }: Plan) {
  const times = zone ? inBothZones(start, deviceTimeZone(), zone) : null;
  return (
    times && `For you: ${times.here}\nAs ${isolate(author.display_name)} planned it: ${times.there}`
  );
}

const addToCalendar = async (plan: Plan) =>
  openCalendarFile(safeFileName(`${plan.title}.ics`), toCalendarEvent(plan));

export function PlanCard({ plan: stored, onDeleted }: { plan: Plan; onDeleted?: () => void }) {
  const { choices } = useAccount();
  const plan = useWithChoices(stored);
  const deletePlan = useEndpointMutation(endpoints.deletePlan);
  const navigation = useAppNavigation();
  const now = useNow();
  const params = { id: plan.id };
  return (
    <Card authorId={plan.author.id}>
      <Byline
        author={plan.author}
        groupId={plan.group_id}
        caption="made a plan"
        noun="plan"
        onEdit={() => navigation.push('EditPlan', { planId: plan.id })}
        onDelete={() => deletePlan.run({ params }).then(onDeleted)}
      />
      <Text variant="heading">{plan.title}</Text>
      <Fact icon="clock" words={describeSpan(plan, now)} caption={describeZones(plan)} />
      {plan.location ? <Fact icon="place" words={plan.location} /> : null}
      {plan.note ? <LinkedText body={plan.note} /> : null}
      <Segments
        label="Your answer"
        options={RsvpAnswer.options.map((value) => ({
          value,
          label: answerLabel(value, plan.counts[value]),
        }))}
        value={plan.my_answer}
        onChange={(answer) =>
          void choices.choose({ kind: 'answer', id: plan.id, answer }).catch(toastError)
        }
      />
      <PlanActions plan={plan} />
    </Card>
  );
}

function PlanActions({ plan }: { plan: Plan }) {
  const styles = useStyles();
  const [answersOpen, setAnswersOpen] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        label="Add to calendar"
        icon="calendar"
        variant="bare"
        compact
        onPress={() => void addToCalendar(plan).catch(toastError)}
      />
      {plan.answers.length > 0 && (
        <Button label="Who answered" variant="bare" compact onPress={() => setAnswersOpen(true)} />
      )}
      {answersOpen && <AnswersSheet plan={plan} onClose={() => setAnswersOpen(false)} />}
    </View>
  );
}

function Fact({
  icon,
  words,
  caption,
}: {
  icon: IconName;
  words: string;
  caption?: string | null;
}) {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} color="accentText" size="medium" />
      <View style={styles.words}>
        <LinkedText body={words} />
        {caption ? (
          <Text variant="caption" color="muted" align="left">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fact: { flexDirection: 'row', gap: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.md,
    marginBottom: -space.sm,
  },
  words: { flexShrink: 1 },
}));
