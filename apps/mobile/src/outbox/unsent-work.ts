import { createStore } from 'zustand/vanilla';
import type { Device } from '../native/ports';
import { parseJson } from '../storage/json';
import { keysUnder, readKeys, removeKeys } from '../storage/keys';
import { tabChannel } from '../storage/tab-channel';
import { Draft, EMPTY_DRAFT } from './draft';
import { inSendingOrder, OutboxEntry } from './entry';

interface Commit {
  save?: OutboxEntry[];
  remove?: OutboxEntry[];
  draft?: { conversationId: string; edit: (draft: Draft) => Draft };
}

/** A draft that has changed must never keep the revision of what it was. */
function revised(draft: Draft, edit: (draft: Draft) => Draft, revision?: string): Draft {
  const edited = edit(draft);
  return edited === draft ? draft : { ...edited, revision };
}

export type UnsentWork = Awaited<ReturnType<typeof openUnsentWork>>;

/**
 * The Outbox and the drafts, in storage and in memory. Storage is the truth, because a browser's
 * tabs share it: an entry is changed under a lock, from its stored value, and shown once written.
 */
export async function openUnsentWork(device: Device, prefix: string) {
  const { storage, tabs } = device;
  const root = `${prefix}unsent/`;
  const entryKey = (clientId: string) => `${root}message/${clientId}`;
  const draftKey = (conversationId: string) => `${root}draft/${conversationId}`;
  const otherTabs = tabChannel<string[]>(tabs, root);
  /** `staged` entries are on screen while their first write is under way. */
  const queue = createStore(() => ({ entries: [] as OutboxEntry[], staged: [] as OutboxEntry[] }));
  const drafts = createStore<Record<string, Draft>>(() => ({}));
  const lastSeen = new Map<string, string>();
  const unsavedDrafts = new Set<string>();
  let holdsUnreadable = false;
  let closed = false;

  const locked = <Result>(work: () => Promise<Result>) => tabs.exclusively(root, work);
  const draftOf = (conversationId: string) => drafts.getState()[conversationId] ?? EMPTY_DRAFT;

  function show(saved: OutboxEntry[], removedIds: string[]) {
    const replaced = new Set([...saved.map((entry) => entry.client_id), ...removedIds]);
    if (replaced.size === 0) return;
    const others = (list: OutboxEntry[]) => list.filter((entry) => !replaced.has(entry.client_id));
    queue.setState(({ entries, staged }) => ({
      entries: [...others(entries), ...saved].sort(inSendingOrder),
      staged: others(staged),
    }));
  }

  async function read(keys: string[]) {
    const texts = await readKeys(storage, keys);
    const saved: OutboxEntry[] = [];
    const removedIds: string[] = [];
    for (const key of keys) {
      const text = texts.get(key) ?? undefined;
      if (text === lastSeen.get(key)) continue;
      if (text) lastSeen.set(key, text);
      else lastSeen.delete(key);

      const id = key.slice(key.lastIndexOf('/') + 1);
      const value = (key === draftKey(id) ? Draft : OutboxEntry).safeParse(parseJson(text)).data;
      // What a newer release wrote is left alone, for that release to send.
      if (text && !value) holdsUnreadable = true;
      if (value && 'client_id' in value) saved.push(value);
      else if (key === entryKey(id)) removedIds.push(id);
      else if (!unsavedDrafts.has(id)) drafts.setState({ [id]: value ?? EMPTY_DRAFT });
    }
    show(saved, removedIds);
  }

  async function write({ save = [], remove = [], draft }: Commit) {
    const texts = new Map(save.map((entry) => [entryKey(entry.client_id), JSON.stringify(entry)]));
    const draftBefore = draft && draftOf(draft.conversationId);
    if (draftBefore)
      texts.set(draftKey(draft.conversationId), JSON.stringify(revised(draftBefore, draft.edit)));
    const removedIds = remove.map((entry) => entry.client_id);
    const removedKeys = removedIds.map(entryKey);

    // One transaction, so that a crash finds a message in the draft or the Outbox, never both.
    if (texts.size > 0) await storage.setMany(Object.fromEntries(texts));
    await removeKeys(storage, removedKeys);
    for (const [key, text] of texts) lastSeen.set(key, text);
    for (const key of removedKeys) lastSeen.delete(key);

    if (draft) {
      const draftNow = draftOf(draft.conversationId);
      if (draftNow === draftBefore) unsavedDrafts.delete(draft.conversationId);
      drafts.setState({ [draft.conversationId]: revised(draftNow, draft.edit) });
    }
    show(save, removedIds);
    otherTabs.tell([...texts.keys(), ...removedKeys]);
  }

  /** `plan` gets the stored values of those entries that still exist. */
  function commit(clientIds: string[], plan: (entries: OutboxEntry[]) => Commit | undefined) {
    return locked(async () => {
      if (closed) throw new Error('You were signed out');
      try {
        await read(clientIds.map(entryKey));
        const wanted = new Set(clientIds);
        const planned = plan(queue.getState().entries.filter((one) => wanted.has(one.client_id)));
        if (planned) await write(planned);
      } catch (cause) {
        throw new Error("This device couldn't save that. Free some space and try again", { cause });
      }
    });
  }

  /** A draft that storage refuses stays in memory, and is tried again at the next keystroke. */
  async function saveDraft(conversationId: string) {
    const draft = { conversationId, edit: (same: Draft) => same };
    const plan = () => (unsavedDrafts.has(conversationId) ? { draft } : undefined);
    await commit([], plan).catch(() => undefined);
  }

  const readAll = () =>
    locked(async () =>
      read([...new Set([...(await keysUnder(storage, root)), ...lastSeen.keys()])]),
    );

  await readAll();
  const stopListening = otherTabs.listen((keys) => {
    locked(() => read(keys)).catch(() => undefined);
  });

  return {
    queue,
    drafts,
    draftOf,
    commit,
    readAll,
    holdsUnreadable: () => holdsUnreadable,
    /** Changes one entry, unless it is gone or `change` returns false. */
    update: (clientId: string, change: (entry: OutboxEntry) => OutboxEntry | false) =>
      commit([clientId], ([entry]) => {
        const next = entry && change(entry);
        return next ? { save: [next] } : undefined;
      }),
    /** Shows the edit at once, and resolves when it has been written. */
    editDraft(conversationId: string, edit: (draft: Draft) => Draft): Promise<void> {
      unsavedDrafts.add(conversationId);
      drafts.setState({ [conversationId]: revised(draftOf(conversationId), edit, device.newId()) });
      return saveDraft(conversationId);
    },
    /** Lets the writes that were asked for finish, and refuses later ones. */
    async close() {
      stopListening();
      await locked(() => Promise.resolve((closed = true)));
    },
    erase: () => locked(async () => removeKeys(storage, await keysUnder(storage, root))),
  };
}
