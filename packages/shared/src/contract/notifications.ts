import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byId, id, instant, pageOf, pageQuery, requiredText } from './fields';
import { GroupLabel, Person } from './people';

/** What a tap on a notification or an Activity row opens. */
export const Target = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('message'),
    conversation_id: id,
    group_id: id.nullable(),
    seq: z.int(),
  }),
  z.object({ kind: z.enum(['post', 'plan', 'poll']), group_id: id, id }),
  z.object({ kind: z.enum(['join_requests', 'group']), group_id: id }),
]);
export type Target = z.infer<typeof Target>;

export const NotificationType = z.enum(['messages', 'mentions', 'moments', 'plans', 'polls']);
export type NotificationType = z.infer<typeof NotificationType>;

export const NotificationPayload = z.object({
  /** The same for a repeat of one notification. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  target: Target,
});
export type NotificationPayload = z.infer<typeof NotificationPayload>;

const switches = z.object({
  enabled: z.boolean(),
  messages: z.boolean(),
  mentions: z.boolean(),
  moments: z.boolean(),
  plans: z.boolean(),
  polls: z.boolean(),
});

export const NotificationPrefs = switches.extend({ muted_group_ids: z.array(id) });
export type NotificationPrefs = z.infer<typeof NotificationPrefs>;

export const ActivityKind = z.enum([
  'mention',
  'message_reply',
  'post_reply',
  'like',
  'plan',
  'plan_changed',
  'poll',
  'join_request',
  'request_approved',
  'request_denied',
]);
export type ActivityKind = z.infer<typeof ActivityKind>;

export const requestAnswers = {
  request_approved: 'Your request to join was approved',
  request_denied: 'Your request to join was declined',
};

export const Activity = z.object({
  id,
  kind: ActivityKind,
  /** In the answer to a request, the applicant. */
  actor: Person,
  group: GroupLabel.nullable(),
  excerpt: z.string(),
  target: Target,
  seen: z.boolean(),
  created_at: instant,
});
export type Activity = z.infer<typeof Activity>;

export const notificationEndpoints = {
  listActivity: {
    method: 'GET',
    path: '/activity',
    summary: 'Mentions, replies, likes, plans, polls and join requests, newest first',
    query: pageQuery,
    response: pageOf(Activity),
    topics: ['activity', 'blocks', 'people', 'conversations', 'posts', 'plans', 'polls', 'members'],
  },
  countUnseenActivity: {
    method: 'GET',
    path: '/activity/unseen',
    summary: 'How many Activity entries are new, up to 100',
    response: z.object({ count: z.int() }),
    topics: ['activity', 'blocks', 'posts', 'plans', 'polls', 'members'],
  },
  markActivitySeen: {
    method: 'PUT',
    path: '/activity/seen',
    summary: 'Mark the Activity entries made up to a time as seen',
    body: z.object({ through: instant }),
  },
  getNotificationPrefs: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'Notification preferences',
    response: NotificationPrefs,
    topics: ['me'],
  },
  updateNotificationPrefs: {
    method: 'PATCH',
    path: '/me/notifications',
    summary: 'Change notification preferences',
    body: switches.partial(),
    response: NotificationPrefs,
  },
  muteGroup: {
    method: 'PUT',
    path: '/groups/:id/mute',
    summary: 'Mute or unmute a group',
    params: byId,
    body: z.object({ muted: z.boolean() }),
    response: NotificationPrefs,
  },
  registerDevice: {
    method: 'PUT',
    path: '/me/device',
    summary: "Have this session's socket receive notifications",
    body: z.object({
      push_token: requiredText('The push token', 500),
      platform: requiredText('The platform', 40),
    }),
  },
} as const satisfies Endpoints;
