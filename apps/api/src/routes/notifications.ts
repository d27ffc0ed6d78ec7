import { endpoints } from '@pgc/shared';
import { countUnseenActivity, listActivity, markActivitySeen } from '../features/activity/list';
import {
  getPreferences,
  muteGroup,
  registerDevice,
  updatePreferences,
} from '../features/notifications/preferences';
import type { Routes } from '../http/router';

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
  router.serve(endpoints.getNotificationPrefs, ({ caller }) => getPreferences(ctx, caller.userId));
  router.serve(endpoints.updateNotificationPrefs, ({ caller, body }) =>
    updatePreferences(ctx, caller.userId, body),
  );
  router.serve(endpoints.muteGroup, ({ caller, params, body }) =>
    muteGroup(ctx, caller.userId, params.id, body.muted),
  );
  router.serve(endpoints.registerDevice, ({ caller, body }) => registerDevice(ctx, caller, body));
};
