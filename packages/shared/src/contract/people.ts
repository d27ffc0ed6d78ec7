import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import { byId, distinctIds, id, pageOf, pageQuery } from './fields';

export const DELETED_USER_NAME = 'Deleted user';

export const Person = z.object({
  id,
  display_name: z.string(),
  avatar_url: z.string().nullable(),
});
export type Person = z.infer<typeof Person>;

export const GroupLabel = z.object({ id, name: z.string(), photo_url: z.string().nullable() });
export type GroupLabel = z.infer<typeof GroupLabel>;

export const Profile = Person.extend({
  bio: z.string(),
  shared_groups: z.array(GroupLabel),
  /** The caller has blocked this person. */
  blocked: z.boolean(),
});
export type Profile = z.infer<typeof Profile>;

export const peopleEndpoints = {
  getProfile: {
    method: 'GET',
    path: '/users/:id',
    summary: 'The profile of someone who shares a group or a direct thread',
    params: byId,
    response: Profile,
    topics: ['people', 'blocks', 'members', 'group'],
  },
  lookUpPeople: {
    method: 'POST',
    path: '/users/lookup',
    rate: 'read',
    summary: "Names of present and past members of the caller's chats; other ids are left out",
    body: z.object({ ids: distinctIds('people', limits.peopleLookup) }),
    response: z.object({ people: z.array(Person) }),
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'People the caller has blocked',
    query: pageQuery,
    response: pageOf(Person),
    topics: ['blocks', 'people'],
  },
  block: { method: 'PUT', path: '/blocks/:id', summary: 'Block someone', params: byId },
  unblock: { method: 'DELETE', path: '/blocks/:id', summary: 'Unblock someone', params: byId },
} as const satisfies Endpoints;
