import { endpoints, requestAnswers, type Activity, type ActivityKind } from '@pgc/shared';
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
import { makeStyles } from '../../theme';
import { useNewActivity } from './use-new-activity';

const actions: Record<ActivityKind, string> = {
  mention: 'mentioned you',
  message_reply: 'replied to your message',
  post_reply: 'replied to your moment',
  like: 'liked your moment',
  plan: 'made a plan',
  plan_changed: 'changed a plan',
  poll: 'started a poll',
  join_request: 'asked to join',
  ...requestAnswers,
};

export function ActivityTab() {
  const list = usePagedEndpoint(endpoints.listActivity);
  const newIds = useNewActivity(list.items);
  return (
    <>
      <AppBar title="Activity" home />
      <PagedList
        list={list}
        renderItem={(activity) => (
          <ActivityRow activity={activity} isNew={newIds.includes(activity.id)} />
        )}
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

function ActivityRow({ activity, isNew }: { activity: Activity; isNew: boolean }) {
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const now = useNow();
  const { actor, kind, group, excerpt } = activity;
  const answeredBy = kind in requestAnswers ? group : null;
  return (
    <ListRow
      leading={<Avatar name={answeredBy?.name ?? actor.display_name} of={answeredBy ?? actor} />}
      title={answeredBy ? actions[kind] : `${isolate(actor.display_name)} ${actions[kind]}`}
      subtitle={[group?.name ?? '', excerpt].filter(Boolean).map(isolate).join(' · ')}
      status={
        <>
          <Text variant="micro" color="muted">
            {shortTime(activity.created_at, now)}
          </Text>
          {isNew && (
            <Text variant="micro" color="onAccent" style={styles.mark}>
              New
            </Text>
          )}
        </>
      }
      onPress={() => openTarget(activity.target)}
    />
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  mark: { paddingHorizontal: space.xs, paddingVertical: space.xxs, backgroundColor: colors.accent },
}));
