import { endpoints, type ChangeEvent, type ItemChange, type Topic } from '@pgc/shared';
import type { SyncContext } from './context';
import type { LogPosition } from './query-persistence';
import { createSyncTask } from './sync-task';

interface FeedParts {
  position: () => LogPosition | undefined;
  savePosition: (position: LogPosition) => void;
  /** Whether the device holds anything that these items belong in. */
  holds: (items: NonNullable<ChangeEvent['items']>) => boolean;
  applyItems: (changes: ItemChange[]) => Promise<void>;
  invalidate: (topics: readonly Topic[], groupId?: string) => void;
  checkEverything: () => Promise<void>;
}

/** Asking now and then finds an event that was lost, and keeps the next catch-up short. */
const COMPARISONS_PER_CATCH_UP = 10;

type Stamped = ChangeEvent & { stamp: number };

/** Follows the server's change log: by its events while connected, and by asking after a gap. */
export function createChangeFeed(context: SyncContext, parts: FeedParts) {
  const { position, savePosition, applyItems, invalidate } = parts;
  /** Events beyond the position. Stamps skip values, so only asking can move the position on. */
  let ahead: Stamped[] = [];
  let fullChecksAsked = 0;
  let fullChecksDone = 0;

  const updatesAhead = () =>
    [...ahead].sort((a, b) => a.stamp - b.stamp).flatMap(({ update }) => update ?? []);

  const task = createSyncTask(context, async () => {
    const asked = fullChecksAsked;
    const from = asked > fullChecksDone ? undefined : position();
    const heardBefore = ahead.length;
    const query = { after: from?.stamp, seen: from?.seen };
    const answer = await context.api.call(endpoints.catchUp, { query });
    if (!answer.complete) await parts.checkEverything();
    else if (answer.newest_activity_id !== from?.activityId) invalidate(['activity']);

    for (const { topic, group_id, stamp } of answer.topics) {
      const wasHeard = ahead.some(
        (event) => event.stamp === stamp && !event.items && event.topics.includes(topic),
      );
      if (!wasHeard) invalidate([topic], group_id ?? undefined);
    }
    // What was heard before asking is in the answer, unless the server has lost it.
    ahead = ahead.slice(heardBefore).filter(({ stamp }) => stamp > answer.stamp);
    await applyItems([...answer.items, ...updatesAhead()]);

    const seen = Math.max(answer.stamp, ...ahead.map(({ stamp }) => stamp));
    savePosition({ stamp: answer.stamp, seen, activityId: answer.newest_activity_id });
    fullChecksDone = asked;
  });

  /** Resolves when the cache shows the event. */
  async function receive(event: ChangeEvent): Promise<void> {
    const { change_stamp: stamp, items, update } = event;
    const reached = position();
    if (stamp === undefined) return invalidate(event.topics, event.group_id);
    if (!reached) return task.run();
    if (stamp <= reached.stamp) return;

    ahead.push({ ...event, stamp });
    if (stamp > reached.seen) savePosition({ ...reached, seen: stamp });
    if (update) await applyItems(updatesAhead().filter(({ id }) => id === update.id));
    else if (!items) invalidate(event.topics, event.group_id);
    // A deleted item can have left a file or a notification behind.
    else if (items.deleted || parts.holds(items)) await task.run();
  }

  const timer = setInterval(task.runSoon, COMPARISONS_PER_CATCH_UP * context.timings.compareMs);

  return {
    receive,
    stop: () => clearInterval(timer),
    catchUp: task.run,
    /** For when the position cannot be trusted. */
    startOver() {
      fullChecksAsked++;
      return task.run();
    },
  };
}
