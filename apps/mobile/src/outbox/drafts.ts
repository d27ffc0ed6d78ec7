import { createStore } from 'zustand/vanilla';
import type { PickedFile } from '../native/ports';
import type { OutboxContext } from './context';
import { EMPTY_DRAFT, entriesOf, withoutSent, type Draft } from './draft';
import { releaseFiles } from './kept-files';

interface Preparation {
  done: number;
  total: number;
  controller: AbortController;
  /** The end of the latest selection. The next one waits for it, to keep the order. */
  finished: Promise<unknown>;
}

export type DraftChanges = Partial<Omit<Draft, 'version' | 'files'>>;
export type Drafts = ReturnType<typeof createDrafts>;

export function createDrafts(context: OutboxContext, wantsLinkPreviews: () => boolean) {
  const { device, work, chats, localFiles } = context;
  const preparations = createStore<Record<string, Preparation | undefined>>(() => ({}));
  const sending = new Map<string, Promise<void>>();

  async function addFiles(conversationId: string, picked: PickedFile[]) {
    const current = () => preparations.getState()[conversationId];
    const earlier = current();
    const controller = earlier?.controller ?? new AbortController();
    const ahead = earlier?.total ?? 0;
    let saved = Promise.resolve();

    const finished = Promise.resolve(earlier?.finished).then(() =>
      localFiles.prepareFiles(picked, {
        signal: controller.signal,
        onFile(file) {
          saved = work.editDraft(conversationId, (draft) => ({
            ...draft,
            files: [...draft.files, file],
          }));
        },
        onProgress(done) {
          const preparation = current();
          if (preparation?.controller !== controller) return;
          preparations.setState({ [conversationId]: { ...preparation, done: ahead + done } });
        },
      }),
    );
    preparations.setState({
      [conversationId]: {
        done: earlier?.done ?? 0,
        total: ahead + picked.length,
        controller,
        finished,
      },
    });
    const { refusals } = await finished;
    await saved;
    if (current()?.finished === finished) preparations.setState({ [conversationId]: undefined });
    return refusals;
  }

  function cancelPreparing(conversationId: string) {
    preparations.getState()[conversationId]?.controller.abort();
    preparations.setState({ [conversationId]: undefined });
  }

  async function enqueue(conversationId: string) {
    const draft = work.draftOf(conversationId);
    const { entries, staged } = work.queue.getState();
    const chat = chats.list.getState().byId[conversationId];
    const lastPosition = Math.max(entries.at(-1)?.position ?? 0, staged.at(-1)?.position ?? 0);
    const save = entriesOf(draft, {
      conversationId,
      chatName: chat?.group?.name ?? chat?.peer?.display_name ?? '',
      position: Math.max(Date.now(), lastPosition + 1),
      linkPreviews: wantsLinkPreviews(),
      newId: () => device.newId(),
    });
    if (save.length === 0 || entries.some(({ client_id }) => client_id === draft.revision)) return;

    work.queue.setState({ staged: [...staged, ...save] });
    try {
      const edit = (current: Draft) => withoutSent(current, draft);
      await work.commit(
        save.map((entry) => entry.client_id),
        (fromAnotherTab) => ({
          save: fromAnotherTab.length > 0 ? [] : save,
          draft: { conversationId, edit },
        }),
      );
    } finally {
      work.queue.setState((now) => ({ staged: now.staged.filter((one) => !save.includes(one)) }));
    }
  }

  /** A second press waits for the first, and then finds the draft empty. */
  function send(conversationId: string): Promise<void> {
    const underWay = sending.get(conversationId);
    if (underWay) return underWay.then(() => send(conversationId));
    const started = enqueue(conversationId).finally(() => sending.delete(conversationId));
    sending.set(conversationId, started);
    return started;
  }

  async function editAndRelease(conversationId: string, edit: (draft: Draft) => Draft) {
    const { files } = work.draftOf(conversationId);
    await work.editDraft(conversationId, edit);
    await releaseFiles(context, files);
  }

  return {
    state: work.drafts,
    preparations,
    get: work.draftOf,
    addFiles,
    cancelPreparing,
    send,
    /** Hears of each press of Send in this tab, before the message is stored. */
    onSend: (conversationId: string, listener: () => void) =>
      work.queue.subscribe(({ staged }, before) => {
        const isNew = staged.length > before.staged.length;
        if (isNew && staged.at(-1)?.conversation_id === conversationId) listener();
      }),
    update: (conversationId: string, changes: DraftChanges) =>
      work.editDraft(conversationId, (draft) => ({ ...draft, ...changes })),
    removeFile: (conversationId: string, fileId: string) =>
      editAndRelease(conversationId, (draft) => ({
        ...draft,
        files: draft.files.filter((file) => file.id !== fileId),
      })),
    async discard(conversationId: string) {
      cancelPreparing(conversationId);
      if (work.draftOf(conversationId) === EMPTY_DRAFT) return;
      await editAndRelease(conversationId, () => EMPTY_DRAFT);
    },
    stop: () => Object.keys(preparations.getState()).forEach(cancelPreparing),
  };
}
