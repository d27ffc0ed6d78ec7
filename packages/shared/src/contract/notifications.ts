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
    /** In a notification, whether the message mentions its reader. */
    mention: z.boolean().optional(),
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
  created_at: instant,
  /** In `GET /notifications`, how many messages wait in this one's chat, up to 100. */
  count: z.int().optional(),
});
export type NotificationPayload = z.infer<typeof NotificationPayload>;

/** Nothing older is notified. */
export const NOTIFICATION_DAYS = 30;

const switches = z.object({
  enabled: z.boolean(),
  messages: z.boolean(),
  mentions: z.boolean(),
  moments: z.boolean(),
  plans: z.boolean(),
  polls: z.boolean(),
  unread_mail: z.boolean(),
});

export const NotificationPrefs = switches.extend({
  muted_group_ids: z.array(id),
  /** False when the host has set no SMTP server, or has turned unread mail off. */
  unread_mail_offered: z.boolean(),
});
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
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'What the caller should be told of and has not read, newest first',
    deferrable: true,
    response: z.object({
      items: z.array(NotificationPayload),
      /** How many messages and other things the items stand for. */
      count: z.int(),
    }),
  },
  markNotificationsRead: {
    method: 'PUT',
    path: '/notifications/read',
    summary: "Mark as read the notifications about an item, or about a group's items of one kind",
    body: z.object({ kind: z.enum(['post', 'plan', 'poll', 'join_requests', 'group']), id }),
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
      /** The device reports each notification itself, so the socket's own pong does not count. */
      sends_receipts: z.boolean().optional(),
    }),
  },
  unregisterDevice: {
    method: 'DELETE',
    path: '/me/device',
    summary: "Stop notifications on this session's socket",
  },
} as const satisfies Endpoints;
