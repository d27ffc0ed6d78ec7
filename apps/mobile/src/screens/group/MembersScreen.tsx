import { endpoints, type Member, type Role } from '@pgc/shared';
import { useState } from 'react';
import {
  AppBar,
  EmptyState,
  IconButton,
  PagedList,
  PersonRow,
  Screen,
  useSearch,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useAccount, usePagedEndpoint } from '../../store';
import { roleNames } from './group-wording';
import { MemberSheet } from './MemberSheet';
import { useGroup } from './use-group';

const rank: Record<Role, number> = { member: 0, admin: 1, owner: 2 };

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>) {
  const { groupId } = route.params;
  const { userId } = useAccount();
  const myRole = useGroup(groupId).data?.role ?? 'member';
  const { field, q } = useSearch('Search by name');
  const [managed, setManaged] = useState<Member>();
  const members = usePagedEndpoint(endpoints.listMembers, {
    params: { id: groupId },
    query: { q },
  });

  return (
    <Screen>
      <AppBar title="Members" />
      {field}
      <PagedList
        list={members}
        renderItem={(member) => (
          <PersonRow
            person={member}
            subtitle={roleNames[member.role] + (member.id === userId ? ' · You' : '')}
            onPress={() => navigation.navigate('Person', { userId: member.id })}
            actions={
              rank[myRole] > rank[member.role] && (
                <IconButton
                  icon="more"
                  label={`Manage ${member.display_name}`}
                  onPress={() => setManaged(member)}
                />
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon="search"
            title="Nobody by that name"
            message="Try a shorter part of it."
          />
        }
      />
      {managed && (
        <MemberSheet
          groupId={groupId}
          member={managed}
          appoints={myRole === 'owner'}
          onClose={() => setManaged(undefined)}
        />
      )}
    </Screen>
  );
}
