import type { ServerFrame } from '@pgc/shared';
import type { Bus } from './bus';

export function announce(bus: Bus, userIds: readonly string[], frame: ServerFrame): void {
  if (userIds.length > 0)
    bus.publish({ kind: 'to-users', userIds, frames: [JSON.stringify(frame)] });
}
