import { DAY, endpoints, limits, type Invite } from '@pgc/shared';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import {
  AppBar,
  Button,
  countOf,
  Labelled,
  ListRow,
  PagedList,
  Screen,
  SectionLabel,
  Segments,
  toastError,
} from '../../components';
import { newId } from '../../native/new-id';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation, usePagedEndpoint } from '../../store';
import { makeStyles } from '../../theme';
import { InviteSheet } from './InviteSheet';
import { inviteTerms, readableCode } from './invite-wording';

const lifetimes = [1, limits.inviteDefaultDays, 30].map((value) => ({
  value,
  label: countOf(value, 'day'),
}));
const allowances = [1, 10, limits.inviteDefaultUses].map((value) => ({
  value,
  label: countOf(value, 'person', 'people'),
}));

export function GroupInvitesScreen({ route }: ScreenProps<'GroupInvites'>) {
  const { groupId } = route.params;
  const invites = usePagedEndpoint(endpoints.listGroupInvites, { params: { id: groupId } });
  const [shown, setShown] = useState<Invite>();
  return (
    <Screen>
      <AppBar title="Invite people" />
      <PagedList
        list={invites}
        header={
          <>
            <NewInvite groupId={groupId} />
            {invites.items.length > 0 && <SectionLabel>Codes that still work</SectionLabel>}
          </>
        }
        renderItem={(invite) => (
          <ListRow
            icon="key"
            title={readableCode(invite)}
            subtitle={inviteTerms(invite)}
            chevron
            onPress={() => setShown(invite)}
          />
        )}
        empty={null}
      />
      {shown && <InviteSheet invite={shown} onClose={() => setShown(undefined)} />}
    </Screen>
  );
}

function NewInvite({ groupId }: { groupId: string }) {
  const styles = useStyles();
  const { run, pending } = useEndpointMutation(endpoints.createInvite);
  const [days, setDays] = useState<number>(limits.inviteDefaultDays);
  const [uses, setUses] = useState<number>(limits.inviteDefaultUses);
  // The same terms keep their id until its code has been shown and closed.
  const clientIds = useRef<Record<string, string>>({});
  const [created, setCreated] = useState<Invite>();

  function generate() {
    const body = {
      client_id: (clientIds.current[`${days} ${uses}`] ??= newId()),
      max_uses: uses,
      expires_at: new Date(Date.now() + days * DAY).toISOString(),
    };
    run({ params: { id: groupId }, body }).then(setCreated, toastError);
  }

  function close() {
    clientIds.current = {};
    setCreated(undefined);
  }

  return (
    <View style={styles.form}>
      <Labelled label="Works for">
        <Segments label="Works for" options={lifetimes} value={days} onChange={setDays} />
      </Labelled>
      <Labelled label="Lets in up to">
        <Segments label="Lets in up to" options={allowances} value={uses} onChange={setUses} />
      </Labelled>
      <Button label="Generate code" busy={pending} onPress={generate} />
      {created && <InviteSheet invite={created} onClose={close} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  form: { gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.xxl },
}));
