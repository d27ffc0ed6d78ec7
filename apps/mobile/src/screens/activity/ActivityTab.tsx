import { endpoints, type Activity, type ActivityKind } from '@pgc/shared';
import {
  AppBar,
  Avatar,
  EmptyState,
  isolate,
  ListRow,
  PagedList,
  shortTime,
  Text,
  useNow,
} from '../../components';
import { useOpenTarget } from '../../navigation/use-open-target';
import { usePagedEndpoint } from '../../store';

const deeds: Record<ActivityKind, string> = {
  mention: 'mentioned you',
  message_reply: 'replied to your message',
  post_reply: 'replied to your moment',
  like: 'liked your moment',
  plan: 'made a plan',
  poll: 'started a poll',
  join_request: 'asked to join',
};

export function ActivityTab() {
  return (
    <>
      <AppBar title="Activity" home />
      <PagedList
        list={usePagedEndpoint(endpoints.listActivity)}
        renderItem={(activity) => <ActivityRow activity={activity} />}
        empty={
          <EmptyState
            icon="bell"
            title="Nothing yet"
            message="Mentions, replies, likes, plans, polls and join requests appear here."
          />
        }
      />
    </>
  );
}

function ActivityRow({ activity }: { activity: Activity }) {
  const openTarget = useOpenTarget();
  const now = useNow();
  const { actor, kind, group, excerpt } = activity;
  return (
    <ListRow
      leading={<Avatar name={actor.display_name} of={actor} />}
      title={`${isolate(actor.display_name)} ${deeds[kind]}`}
      subtitle={[group?.name ?? '', excerpt].filter(Boolean).map(isolate).join(' · ')}
      trailing={
        <Text variant="micro" color="muted">
          {shortTime(activity.created_at, now)}
        </Text>
      }
      onPress={() => openTarget(activity.target)}
    />
  );
}
