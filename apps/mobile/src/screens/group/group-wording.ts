import type { JoinMode, Role } from '@pgc/shared';

export const roleNames: Record<Role, string> = { owner: 'Owner', admin: 'Admin', member: 'Member' };

export const joinModes: Record<JoinMode, { title: string; subtitle: string }> = {
  invite: { title: 'Invite only', subtitle: 'Anyone with a code joins at once.' },
  request: { title: 'Request to join', subtitle: 'An admin approves each person with a code.' },
};
