import { endpoints, type JoinRequest } from '@pgc/shared';
import { useState } from 'react';
import { View } from 'react-native';
import {
  AppBar,
  Avatar,
  Button,
  dayAndTime,
  EmptyState,
  isolate,
  PagedList,
  Portrait,
  Screen,
  Sheet,
  Text,
  toastError,
  Touchable,
  useNow,
  useSteadyRows,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation, useGroupConversation, usePagedEndpoint } from '../../store';
import { makeStyles } from '../../theme';
import { useMarkRead } from '../activity/use-mark-read';

export function JoinRequestsScreen({ route }: ScreenProps<'JoinRequests'>) {
  const { groupId } = route.params;
  const requests = usePagedEndpoint(endpoints.listJoinRequests, { params: { id: groupId } });
  const items = useSteadyRows(requests.items);
  useMarkRead('join_requests', groupId);
  return (
    <Screen>
      <AppBar title="Join requests" />
      <PagedList
        list={{ ...requests, items }}
        renderItem={(request) => (
          <RequestRow key={request.requested_at} groupId={groupId} request={request} />
        )}
        empty={
          <EmptyState
            icon="check"
            title="Nobody is waiting"
            message="People who ask to join appear here for you to approve or deny."
          />
        }
      />
    </Screen>
  );
}

interface RequestRowProps {
  groupId: string;
  request: JoinRequest & { gone: boolean };
}

function RequestRow({ groupId, request }: RequestRowProps) {
  const styles = useStyles();
  const groupName = useGroupConversation(groupId)?.group?.name ?? '';
  const when = dayAndTime(request.requested_at, useNow());
  const [profileOpen, setProfileOpen] = useState(false);
  const { display_name: name } = request;
  const facts = `Asked to join ${isolate(groupName)} · ${when}`;
  return (
    <View role="article" style={styles.row}>
      <Touchable onPress={() => setProfileOpen(true)} style={styles.person}>
        <Avatar name={name} of={request} size="row" />
        <View style={styles.fill}>
          <Text variant="strong" align="left">
            {name}
          </Text>
          <Text variant="caption" color="muted" align="left">
            {facts}
          </Text>
        </View>
      </Touchable>
      <View style={styles.answer}>
        <Answer groupId={groupId} request={request} />
      </View>
      {profileOpen && (
        <Sheet title="Who is asking" onClose={() => setProfileOpen(false)}>
          <Portrait
            picture={<Avatar name={name} of={request} size="large" />}
            name={name}
            facts={facts}
            about={request.bio}
          />
        </Sheet>
      )}
    </View>
  );
}

function Answer({ groupId, request }: RequestRowProps) {
  const styles = useStyles();
  const { run, pending } = useEndpointMutation(endpoints.answerJoinRequest);
  const [given, setGiven] = useState<string>();
  if (given || (request.gone && !pending)) {
    return (
      <Text role="status" variant="strong" color="muted">
        {given ?? 'No longer waiting'}
      </Text>
    );
  }

  function answer(approve: boolean) {
    run({ params: { id: groupId, user_id: request.id }, body: { approve } }).then(
      () => setGiven(approve ? 'Approved' : 'Denied'),
      toastError,
    );
  }
  return ['Approve', 'Deny'].map((label) => (
    <Button
      key={label}
      label={label}
      spokenLabel={`${label} ${request.display_name}`}
      variant="outline"
      compact
      disabled={pending}
      style={styles.fill}
      onPress={() => answer(label === 'Approve')}
    />
  ));
}

const useStyles = makeStyles(({ colors, largeText, line, size, space, type }) => ({
  row: { paddingBottom: space.md, borderBottomWidth: line.hair, borderColor: colors.rule },
  person: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  fill: { flex: 1 },
  answer: {
    // As high as its buttons, so that no row moves when they give way to the answer.
    minHeight: Math.max(size.target, type.strong.lineHeight + 2 * (space.sm + line.hair)),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg + (largeText ? 0 : size.avatar.row + space.md),
    paddingRight: space.lg,
  },
}));
