import { endpoints, requestAnswers, type EndpointResponse, type Standing } from '@pgc/shared';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { describeError } from '../../api/request-error';
import {
  ActionScreen,
  Avatar,
  Button,
  countOf,
  EmptyState,
  isolate,
  Notice,
  Portrait,
  toast,
} from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { waitingInvite } from '../../navigation/waiting-invite';
import { useAccount, useEndpoint, useEndpointMutation } from '../../store';
import { makeStyles } from '../../theme';
import { OpenInApp } from '../auth/OpenInApp';

export type FoundInvite = EndpointResponse<typeof endpoints.previewInvite> & { code: string };

const TITLE = 'Join a group';

function offerOf({ needs_approval: needsApproval, state: before }: FoundInvite, state: Standing) {
  if (state === 'active')
    return {
      action: 'Open group',
      about: before === 'active' ? "You're already a member." : "You're in.",
    };
  if (state === 'denied')
    return { action: 'Ask again', about: `${requestAnswers.request_denied}.` };
  if (needsApproval) return { action: 'Ask to join', about: 'An admin has to approve you first.' };
  return { action: 'Join group', about: 'Its members will see your name, picture and bio.' };
}

export function InvitePreview({ invite, fromLink }: { invite: FoundInvite; fromLink: boolean }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { serverUrl } = useAccount();
  const joinGroup = useEndpointMutation(endpoints.joinGroup);
  const [problem, setProblem] = useState<string>();
  const [mustWait, setMustWait] = useState(invite.needs_approval);
  const { name, code, group_id: groupId, photo_data_url: photo } = invite;
  const { state } = useEndpoint(endpoints.getStanding, { params: { id: groupId } }).data ?? invite;
  const offer = offerOf(invite, state);

  async function join() {
    setProblem(undefined);
    const joined = state === 'active' ? null : await joinGroup.run({ body: { code } });
    await waitingInvite.forget(serverUrl);
    if (joined?.state === 'requested') return setMustWait(true);
    if (joined) toast('Joined');
    const group = { name: 'Group', params: { groupId, screen: 'Chat' } } as const;
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, group] });
  }

  if (state === 'requested' && mustWait) {
    return (
      <ActionScreen
        title={TITLE}
        actions={<Button label="Done" onPress={() => navigation.popToTop()} />}
      >
        <EmptyState
          icon="clock"
          title="Request sent"
          message={`You'll find ${isolate(name)} under Groups once an admin approves.`}
        />
      </ActionScreen>
    );
  }
  return (
    <ActionScreen
      title={TITLE}
      actions={
        <>
          {problem && <Notice tone="error">{problem}</Notice>}
          <Button
            label={offer.action}
            busy={joinGroup.pending}
            onPress={() => void join().catch((error) => setProblem(describeError(error)))}
          />
          {fromLink && <OpenInApp kind="join" secret={code} />}
        </>
      }
    >
      <View style={styles.centre}>
        <Portrait
          picture={
            photo ? (
              <Image aria-hidden source={{ uri: photo }} style={styles.photo} />
            ) : (
              <Avatar name={name} of={null} size="large" />
            )
          }
          name={name}
          facts={countOf(invite.member_count, 'member')}
          about={offer.about}
        />
      </View>
    </ActionScreen>
  );
}

const useStyles = makeStyles(({ size }) => ({
  centre: { flexGrow: 1, justifyContent: 'center' },
  photo: { width: size.avatar.large, height: size.avatar.large },
}));
