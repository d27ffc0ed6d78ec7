import type { OutboxContext } from './context';
import { localFilesOf, type OutboxEntry } from './entry';
import { releaseFiles } from './kept-files';

/** Removes each sent entry, and its files, once the stored cache can show the message instead. */
export function startHandover(context: OutboxContext) {
  const { work, chats, cache, timings } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  const sentEntries = () => work.queue.getState().entries.filter(({ state }) => state === 'sent');

  function isCached({ conversation_id: id, seq }: OutboxEntry): boolean {
    const { byId, loaded } = chats.list.getState();
    if (!byId[id]) return loaded;
    return (chats.chat(id).history.getState().latest?.stamp ?? 0) >= (seq ?? 0);
  }

  async function handOver() {
    const cached: OutboxEntry[] = [];
    for (const entry of sentEntries()) {
      if (isCached(entry)) cached.push(entry);
      // The ack came and the event did not, which is a gap like any other.
      else chats.chat(entry.conversation_id).receive(entry.seq ?? 0);
    }
    if (cached.length === 0 || !(await cache.flush())) return;
    const ids = cached.map((entry) => entry.client_id);
    let remove: OutboxEntry[] = [];
    await work.commit(ids, (entries) => {
      remove = entries.filter(({ state }) => state === 'sent');
      return { remove };
    });
    await releaseFiles(context, remove.flatMap(localFilesOf));
  }

  function schedule() {
    if (stopped || timer !== undefined || sentEntries().length === 0) return;
    const again = () => {
      timer = undefined;
      schedule();
    };
    timer = setTimeout(() => void handOver().then(again, again), timings.cacheSaveMs);
  }

  const unsubscribe = work.queue.subscribe(schedule);
  schedule();

  return function stop() {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
