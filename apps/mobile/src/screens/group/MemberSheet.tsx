import { endpoints, type Member } from '@pgc/shared';
import { confirmThen, isolate, OptionRow, Sheet, toastError } from '../../components';
import { useEndpointMutation } from '../../store';

interface MemberSheetProps {
  groupId: string;
  member: Member;
  /** The reader may appoint and demote admins. */
  appoints: boolean;
  onClose: () => void;
}

export function MemberSheet({ groupId, member, appoints, onClose }: MemberSheetProps) {
  const setRole = useEndpointMutation(endpoints.setMemberRole);
  const removeMember = useEndpointMutation(endpoints.removeMember);
  const params = { id: groupId, user_id: member.id };
  const isAdmin = member.role === 'admin';

  function changeRole() {
    onClose();
    setRole.run({ params, body: { role: isAdmin ? 'member' : 'admin' } }).catch(toastError);
  }

  function remove() {
    onClose();
    confirmThen(
      {
        title: `Remove ${isolate(member.display_name)}?`,
        message:
          "They lose access at once and need an admin's approval to return. Their messages stay.",
        action: 'Remove',
      },
      () => removeMember.run({ params }),
    );
  }

  return (
    <Sheet title={member.display_name} onClose={onClose}>
      {appoints && (
        <OptionRow
          icon="shield"
          title={isAdmin ? 'Make member' : 'Make admin'}
          subtitle="Admins invite, approve and remove people"
          onPress={changeRole}
        />
      )}
      <OptionRow icon="leave" title="Remove from group" destructive onPress={remove} />
    </Sheet>
  );
}
