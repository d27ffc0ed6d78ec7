import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import {
  byId,
  clientId,
  id,
  instant,
  pageOf,
  pageQuery,
  requiredLine,
  searchQuery,
  trimmedText,
} from './fields';
import { GroupLabel, Person } from './people';

export const JoinMode = z.enum(['invite', 'request'], 'The join mode is "invite" or "request"');
export type JoinMode = z.infer<typeof JoinMode>;

export const Role = z.enum(['owner', 'admin', 'member']);
export type Role = z.infer<typeof Role>;

const JoinState = z.enum(['active', 'requested']);

/** Where someone stands with a group. Null for an outsider who has no request on record. */
export const Standing = z.enum([...JoinState.options, 'denied']).nullable();
export type Standing = z.infer<typeof Standing>;

export const JoinRequest = Person.extend({ bio: z.string(), requested_at: instant });
export type JoinRequest = z.infer<typeof JoinRequest>;

export const Group = GroupLabel.extend({
  conversation_id: id,
  description: z.string(),
  join_mode: JoinMode,
  owner_id: id,
  /** The caller's role. */
  role: Role,
  member_count: z.int(),
  /** Waiting join requests; 0 unless the caller may answer them. */
  request_count: z.int(),
  created_at: instant,
});
export type Group = z.infer<typeof Group>;

export const Member = Person.extend({ role: Role, joined_at: instant });
export type Member = z.infer<typeof Member>;

export const Invite = z.object({
  id,
  group: GroupLabel,
  code: z.string(),
  link: z.string(),
  expires_at: instant,
  max_uses: z.int(),
  uses: z.int(),
});
export type Invite = z.infer<typeof Invite>;

export const inviteCode = z
  .string('Enter the invite code')
  .max(100, `An invite code has ${limits.inviteCode} letters and digits`)
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
      .toUpperCase(),
  )
  .regex(
    new RegExp(`^[A-Z0-9]{${limits.inviteCode}}$`),
    `An invite code has ${limits.inviteCode} letters and digits`,
  );

const groupFields = z.object({
  name: requiredLine('The group name', limits.groupName),
  description: trimmedText('The description', limits.groupDescription).optional(),
  join_mode: JoinMode,
  photo_id: id.nullable().optional(),
});
const byMember = byId.extend({ user_id: id });
const usesMessage = `A code allows 1 to ${limits.inviteMaxUses.toLocaleString('en')} uses`;

export const groupEndpoints = {
  createGroup: {
    method: 'POST',
    path: '/groups',
    summary: 'Create a group',
    body: groupFields.extend({ client_id: clientId }),
    response: Group,
  },
  listGroups: {
    method: 'GET',
    path: '/groups',
    summary: "The caller's groups",
    query: pageQuery,
    response: pageOf(Group),
    topics: ['conversations', 'group', 'members'],
  },
  getGroup: {
    method: 'GET',
    path: '/groups/:id',
    summary: 'One group',
    params: byId,
    response: Group,
    topics: ['group', 'members'],
  },
  updateGroup: {
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Edit a group (admins)',
    params: byId,
    body: groupFields.partial(),
    response: Group,
  },
  deleteGroup: {
    method: 'POST',
    path: '/groups/:id/delete',
    summary: 'Delete a group, confirmed by its name (owner)',
    params: byId,
    body: groupFields.pick({ name: true }),
  },
  leaveGroup: { method: 'POST', path: '/groups/:id/leave', summary: 'Leave a group', params: byId },
  transferGroup: {
    method: 'POST',
    path: '/groups/:id/transfer',
    summary: 'Hand the group to a member (owner)',
    params: byId,
    body: z.object({ user_id: id }),
  },
  listMembers: {
    method: 'GET',
    path: '/groups/:id/members',
    summary: 'Active members, optionally by part of a name',
    params: byId,
    query: searchQuery,
    response: pageOf(Member),
    topics: ['members', 'people'],
  },
  setMemberRole: {
    method: 'PATCH',
    path: '/groups/:id/members/:user_id',
    summary: 'Appoint or demote an admin (owner)',
    params: byMember,
    body: z.object({ role: Role.exclude(['owner']) }),
  },
  removeMember: {
    method: 'DELETE',
    path: '/groups/:id/members/:user_id',
    summary: 'Remove a member (admins)',
    params: byMember,
  },
  createInvite: {
    method: 'POST',
    path: '/groups/:id/invites',
    summary: 'Issue an invite code (admins)',
    params: byId,
    body: z.object({
      max_uses: z
        .int(usesMessage)
        .min(1, usesMessage)
        .max(limits.inviteMaxUses, usesMessage)
        .optional(),
      expires_at: instant.optional(),
      client_id: clientId,
    }),
    response: Invite,
  },
  listGroupInvites: {
    method: 'GET',
    path: '/groups/:id/invites',
    summary: "A group's usable codes (admins)",
    params: byId,
    query: pageQuery,
    response: pageOf(Invite),
    topics: ['invitations'],
  },
  listMyInvites: {
    method: 'GET',
    path: '/me/invites',
    summary: 'Usable codes that the caller issued',
    query: pageQuery,
    response: pageOf(Invite),
    topics: ['invitations', 'conversations'],
  },
  revokeInvite: {
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke a code (admins)',
    params: byId,
  },
  inspectInvite: {
    method: 'POST',
    path: '/invites/inspect',
    summary: 'The name of the group that a working code leads to',
    public: true,
    rate: 'invite_code',
    body: z.object({ code: inviteCode }),
    response: z.object({ group_name: z.string() }),
  },
  previewInvite: {
    method: 'POST',
    path: '/groups/preview',
    summary: 'The group that a code leads to',
    rate: 'invite_code',
    body: z.object({ code: inviteCode }),
    response: z.object({
      group_id: id,
      name: z.string(),
      /** A small `data:` URL, because someone outside the group may not fetch its files. */
      photo_data_url: z.string().nullable(),
      member_count: z.int(),
      needs_approval: z.boolean(),
      state: Standing,
    }),
  },
  joinGroup: {
    method: 'POST',
    path: '/groups/join',
    summary: 'Join, or ask to join, with a code',
    rate: 'invite_code',
    body: z.object({ code: inviteCode }),
    response: z.object({ group_id: id, state: JoinState }),
  },
  listJoinRequests: {
    method: 'GET',
    path: '/groups/:id/requests',
    summary: 'People waiting for approval (admins)',
    params: byId,
    query: pageQuery,
    response: pageOf(JoinRequest),
    topics: ['members'],
  },
  answerJoinRequest: {
    method: 'POST',
    path: '/groups/:id/requests/:user_id',
    summary: 'Approve or deny a request (admins)',
    params: byMember,
    body: z.object({ approve: z.boolean() }),
  },
  listMyRequests: {
    method: 'GET',
    path: '/me/requests',
    summary: 'Groups that the caller is waiting to join',
    query: pageQuery,
    response: pageOf(z.object({ id, name: z.string(), requested_at: instant })),
    topics: ['invitations', 'conversations'],
  },
  getStanding: {
    method: 'GET',
    path: '/me/requests/:id',
    summary: "What became of the caller's request to join a group",
    params: byId,
    response: z.object({ state: Standing }),
    topics: ['invitations'],
  },
  withdrawRequest: {
    method: 'DELETE',
    path: '/me/requests/:id',
    summary: 'Withdraw the request to join a group',
    params: byId,
  },
} as const satisfies Endpoints;
