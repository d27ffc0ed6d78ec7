import { endpoints, type Invite } from '@pgc/shared';
import { useState } from 'react';
import { View } from 'react-native';
import {
  AppBar,
  Button,
  confirmThen,
  EmptyState,
  GroupRow,
  isolate,
  OptionRow,
  PagedList,
  Screen,
  Segments,
} from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { useEndpointMutation, usePagedEndpoint } from '../../store';
import { makeStyles } from '../../theme';
import { inviteTerms, readableCode } from '../group/invite-wording';
import { InviteSheet } from '../group/InviteSheet';

const sections = [
  { value: 'requests', label: 'Your requests' },
  { value: 'codes', label: 'Your codes' },
];

export function InvitationsScreen() {
  const styles = useStyles();
  const [section, setSection] = useState('requests');
  return (
    <Screen>
      <AppBar title="Invitations" />
      <View style={styles.switcher}>
        <Segments label="Show" options={sections} value={section} onChange={setSection} />
      </View>
      {section === 'requests' ? <MyRequests /> : <MyCodes />}
    </Screen>
  );
}

function MyRequests() {
  const navigation = useAppNavigation();
  const requests = usePagedEndpoint(endpoints.listMyRequests);
  const withdrawRequest = useEndpointMutation(endpoints.withdrawRequest);
  const withdraw = (id: string, name: string) =>
    confirmThen(
      {
        title: 'Withdraw your request?',
        message: `You'll need a working code to ask ${isolate(name)} again.`,
        action: 'Withdraw',
      },
      () => withdrawRequest.run({ params: { id } }),
    );

  return (
    <PagedList
      list={requests}
      renderItem={({ id, name }) => (
        <GroupRow
          group={{ id, name, photo_url: null }}
          subtitle="Waiting for an admin"
          actions={
            <Button
              label="Withdraw"
              spokenLabel={`Withdraw from ${name}`}
              variant="bare"
              compact
              onPress={() => withdraw(id, name)}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon="clock"
          title="No waiting requests"
          message="When you ask to join a group, it waits here until an admin answers."
        >
          <OptionRow
            icon="key"
            title="Join with code"
            onPress={() => navigation.navigate('JoinGroup')}
          />
        </EmptyState>
      }
    />
  );
}

function MyCodes() {
  const invites = usePagedEndpoint(endpoints.listMyInvites);
  const [shown, setShown] = useState<Invite>();
  return (
    <>
      <PagedList
        list={invites}
        renderItem={(invite) => (
          <GroupRow
            group={invite.group}
            subtitle={`${readableCode(invite)}\n${inviteTerms(invite)}`}
            chevron
            onPress={() => setShown(invite)}
          />
        )}
        empty={
          <EmptyState
            icon="key"
            title="No codes in use"
            message="Owners and admins generate codes in a group's settings."
          />
        }
      />
      {shown && <InviteSheet invite={shown} onClose={() => setShown(undefined)} />}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ switcher: { padding: space.lg } }));
