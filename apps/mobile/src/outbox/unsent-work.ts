import { createStore } from 'zustand/vanilla';
import type { LocalFile } from '../attachments/local-file';
import type { Device } from '../native/ports';
import { parseJson } from '../storage/json';
import { keysUnder, readKeys, removeKeys } from '../storage/keys';
import { tabChannel } from '../storage/tab-channel';
import { Draft, EMPTY_DRAFT } from './draft';
import { inSendingOrder, localFilesOf } from './job';
import { isUnsent, Job } from './jobs';
import { finishWrites, type UnfinishedWrite } from './unfinished-writes';

export type JobRef = Pick<Job, 'kind' | 'client_id'>;
export type DraftEdit = (draft: Draft) => Draft;

export interface Commit {
  save?: Job[];
  remove?: Job[];
  draft?: { id: string; edit?: DraftEdit };
}

type Plan = () => Commit | undefined;

export type UnsentWork = Awaited<ReturnType<typeof openUnsentWork>>;

/**
 * The Outbox and the drafts, in storage and in memory. Storage is the truth, because a browser's
 * tabs share it: a job is changed under a lock, from its stored value, and shown once written.
 */
export async function openUnsentWork(device: Device, prefix: string) {
  const { storage, tabs, tabStorage } = device;
  const root = `${prefix}unsent/`;
  const jobKey = ({ kind, client_id }: JobRef) => `${root}${kind}/${client_id}`;
  const draftKey = (id: string) => `${root}draft/${id}`;
  const otherTabs = tabChannel<string[]>(tabs, root);
  /** `staged` jobs are on screen while their first write is under way. */
  const queue = createStore(() => ({ jobs: [] as Job[], staged: [] as Job[] }));
  const drafts = createStore<Record<string, Draft>>(() => ({}));
  const lastSeen = new Map<string, string>();
  /** Shown but not yet written. They are replayed on whatever another tab writes meanwhile. */
  const unsavedEdits = new Map<string, DraftEdit[]>();
  const waitingPlans = new Set<Plan>();
  let underWay: ReturnType<typeof writeOf> | undefined;
  let holdsUnreadable = false;
  let closed = false;

  const locked = <Result>(work: () => Promise<Result>) => tabs.exclusively(root, work);
  const jobs = () => queue.getState().jobs;
  const draftOf = (id: string) => drafts.getState()[id] ?? EMPTY_DRAFT;
  const editsOf = (id: string) => unsavedEdits.get(id) ?? [];
  const savingEdits = (id: string) => () =>
    editsOf(id).length > 0 ? { draft: { id } } : undefined;

  function show(saved: Job[], removedIds: string[]) {
    const replaced = new Set([...saved.map((job) => job.client_id), ...removedIds]);
    if (replaced.size === 0) return;
    const others = (list: Job[]) => list.filter((job) => !replaced.has(job.client_id));
    queue.setState((now) => ({
      jobs: [...others(now.jobs), ...saved].sort(inSendingOrder),
      staged: others(now.staged),
    }));
  }

  async function read(keys: string[]) {
    const texts = await readKeys(storage, keys);
    const saved: Job[] = [];
    const removedIds: string[] = [];
    const changedDrafts: Record<string, Draft> = {};
    for (const key of keys) {
      const text = texts.get(key) ?? undefined;
      if (text === lastSeen.get(key)) continue;
      if (text) lastSeen.set(key, text);
      else lastSeen.delete(key);

      const id = key.slice(key.lastIndexOf('/') + 1);
      const isDraft = key === draftKey(id);
      const value = (isDraft ? Draft : Job).safeParse(parseJson(text)).data;
      // What a newer release wrote is left alone, for that release to send.
      if (text && !value) holdsUnreadable = true;
      if (value && 'client_id' in value) saved.push(value);
      else if (!isDraft) removedIds.push(id);
      else changedDrafts[id] = editsOf(id).reduce((now, edit) => edit(now), value ?? EMPTY_DRAFT);
    }
    show(saved, removedIds);
    if (Object.keys(changedDrafts).length > 0) drafts.setState(changedDrafts);
  }

  /** The text to write for a draft, and what to do once it is written. */
  function draftWrite({ id, edit }: NonNullable<Commit['draft']>) {
    const savedEdits = editsOf(id).length;
    return {
      key: draftKey(id),
      text: JSON.stringify(edit ? edit(draftOf(id)) : draftOf(id)),
      done() {
        const later = editsOf(id).slice(savedEdits);
        unsavedEdits.set(id, later);
        if (!edit) return;
        // Those later edits were made to the draft as it was, so they cannot be replayed on this.
        const shown = edit(draftOf(id));
        if (later.length > 0) unsavedEdits.set(id, [() => shown]);
        drafts.setState({ [id]: shown });
      },
    };
  }

  /** The same for a whole commit. */
  function writeOf({ save = [], remove = [], draft }: Commit) {
    const texts = new Map(save.map((job) => [jobKey(job), JSON.stringify(job)]));
    const ofDraft = draft && draftWrite(draft);
    if (ofDraft) texts.set(ofDraft.key, ofDraft.text);
    const removedKeys = remove.map(jobKey);
    function done() {
      for (const [key, text] of texts) lastSeen.set(key, text);
      for (const key of removedKeys) lastSeen.delete(key);
      ofDraft?.done();
      show(
        save,
        remove.map((job) => job.client_id),
      );
    }
    return { texts, removedKeys, done };
  }

  async function write(planned: Commit) {
    const { texts, removedKeys, done } = (underWay = writeOf(planned));
    try {
      // One transaction, so that a crash finds a message in the draft or the Outbox, never both.
      if (texts.size > 0) await storage.setMany(Object.fromEntries(texts));
      await removeKeys(storage, removedKeys);
    } finally {
      underWay = undefined;
    }
    done();
    otherTabs.tell([...texts.keys(), ...removedKeys]);
  }

  /** Reads `keys` afresh, and writes what `plan` makes of them, with no other write between. */
  function transact(keys: () => string[], plan: Plan) {
    waitingPlans.add(plan);
    return locked(async () => {
      if (closed) throw new Error('You were signed out');
      try {
        await read(keys()).finally(() => waitingPlans.delete(plan));
        const planned = plan();
        if (planned) await write(planned);
      } catch (cause) {
        throw new Error("This device couldn't save that. Free some space and try again", { cause });
      }
    });
  }

  /** Carries out in memory all that storage has not taken yet, for a page that has no time left. */
  function serialiseUnwritten(): string | null {
    const writes = new Map<string, UnfinishedWrite>();
    function note({ texts, removedKeys, done }: ReturnType<typeof writeOf>) {
      for (const key of [...texts.keys(), ...removedKeys]) {
        const replaces = [...(writes.get(key)?.replaces ?? []), lastSeen.get(key) ?? null];
        writes.set(key, { key, text: texts.get(key) ?? null, replaces });
      }
      done();
    }
    if (underWay) note(underWay);
    for (const plan of [...waitingPlans, ...[...unsavedEdits.keys()].map(savingEdits)]) {
      const planned = plan();
      if (planned) note(writeOf(planned));
    }
    return writes.size > 0 ? JSON.stringify([...writes.values()]) : null;
  }

  /** `plan` gets the stored values of those jobs that still exist. */
  function commit(refs: JobRef[], plan: (stored: Job[]) => Commit | undefined, draftId?: string) {
    const wanted = new Set(refs.map((ref) => ref.client_id));
    return transact(
      () => [...refs.map(jobKey), ...(draftId ? [draftKey(draftId)] : [])],
      () => plan(jobs().filter((job) => wanted.has(job.client_id))),
    );
  }

  function holderOf(fileId: string): { job?: Job; draftId?: string } {
    const holdsIt = (files: LocalFile[]) => files.some(({ id }) => id === fileId);
    return {
      job: jobs().find((job) => isUnsent(job) && holdsIt(localFilesOf(job))),
      draftId: Object.keys(drafts.getState()).find((id) => holdsIt(draftOf(id).files)),
    };
  }

  /** Takes the lock only for what has changed, so that it holds up no write. */
  async function readAll() {
    const keys = [...new Set([...(await keysUnder(storage, root)), ...lastSeen.keys()])];
    const texts = await readKeys(storage, keys);
    const changed = keys.filter((key) => (texts.get(key) ?? undefined) !== lastSeen.get(key));
    if (changed.length > 0) await locked(() => read(changed));
  }

  // If storage is full, the account still opens and these wait for the next start.
  if (tabStorage?.read(root))
    await locked(() => finishWrites(device, root)).then(otherTabs.tell, () => undefined);
  await readAll();
  const stopSavingOnLeave = tabStorage?.onLeaving(root, serialiseUnwritten);
  const stopListening = otherTabs.listen((keys) => {
    locked(() => read(keys)).catch(() => undefined);
  });

  return {
    queue,
    jobs,
    drafts,
    draftOf,
    commit,
    readAll,
    holdsUnreadable: () => holdsUnreadable,
    /** The files that are still to be sent, the most urgent first. */
    wantedFiles: (): LocalFile[] => [
      ...[...jobs(), ...queue.getState().staged].filter(isUnsent).flatMap(localFilesOf),
      ...Object.values(drafts.getState()).flatMap((draft) => draft.files),
    ],
    /** Changes one job, unless it is gone or `change` returns false. */
    update: (ref: JobRef, change: (job: Job) => Job | false) =>
      commit([ref], ([job]) => {
        const next = job && change(job);
        return next ? { save: [next] } : undefined;
      }),
    /** For news of a file, which Send may have moved from its draft to a job in the meantime. */
    commitToHolder: (
      fileId: string,
      plan: (holder: ReturnType<typeof holderOf>) => Commit | undefined,
    ) =>
      transact(
        () => {
          const { job, draftId } = holderOf(fileId);
          return [job && jobKey(job), draftId && draftKey(draftId)].flatMap((key) => key ?? []);
        },
        () => plan(holderOf(fileId)),
      ),
    /** Shows the edit at once. One that storage refuses is tried again with the next. */
    async editDraft(id: string, change: DraftEdit): Promise<void> {
      const revision = device.newId();
      const edit: DraftEdit = (draft) => ({ ...change(draft), revision });
      unsavedEdits.set(id, [...editsOf(id), edit]);
      drafts.setState({ [id]: edit(draftOf(id)) });
      await commit([], savingEdits(id), id).catch(() => undefined);
    },
    /** Lets the writes that were asked for finish, and refuses later ones. */
    async close() {
      stopListening();
      await locked(() => Promise.resolve((closed = true)));
      stopSavingOnLeave?.();
    },
    erase() {
      tabStorage?.clear(root);
      return locked(async () => removeKeys(storage, await keysUnder(storage, root)));
    },
  };
}
