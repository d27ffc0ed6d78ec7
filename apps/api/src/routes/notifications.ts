import { endpoints } from '@pgc/shared';
import { countUnseenActivity, listActivity, markActivitySeen } from '../features/activity/list';
import {
  getPreferences,
  muteGroup,
  registerDevice,
  unregisterDevice,
  updatePreferences,
} from '../features/notifications/preferences';
import { listNotifications } from '../features/notifications/receipts';
import { markEntriesRead } from '../features/notifications/unread-entries';
import type { Routes } from '../http/router';
import { unsubscribeRoutes } from './unsubscribe';

export const notificationRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.listActivity, ({ caller, query }) =>
    listActivity(ctx, caller.userId, query.cursor),
  );
  router.serve(endpoints.countUnseenActivity, ({ caller }) =>
    countUnseenActivity(ctx, caller.userId),
  );
  router.serve(endpoints.markActivitySeen, ({ caller, body }) =>
    markActivitySeen(ctx, caller.userId, body.through),
  );
  router.serve(endpoints.listNotifications, ({ caller }) => listNotifications(ctx, caller));
  router.serve(endpoints.markNotificationsRead, ({ caller, body }) =>
    markEntriesRead(ctx, caller.userId, body),
  );
  router.serve(endpoints.getNotificationPrefs, ({ caller }) => getPreferences(ctx, caller.userId));
  router.serve(endpoints.updateNotificationPrefs, ({ caller, body }) =>
    updatePreferences(ctx, caller.userId, body),
  );
  router.serve(endpoints.muteGroup, ({ caller, params, body }) =>
    muteGroup(ctx, caller.userId, params.id, body.muted),
  );
  router.serve(endpoints.registerDevice, ({ caller, body }) => registerDevice(ctx, caller, body));
  router.serve(endpoints.unregisterDevice, ({ caller }) => unregisterDevice(ctx, caller));
  return unsubscribeRoutes(router, ctx);
};
