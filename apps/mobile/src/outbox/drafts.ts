import { noAnswerError } from '../api/request-error';
import type { LocalFile } from '../attachments/local-file';
import type { PickedFile } from '../native/ports';
import type { SharedContent } from '../native/shared-content';
import type { OutboxContext } from './context';
import { EMPTY_DRAFT, parseDraftId, withoutSent, type Draft } from './draft';
import { erasureOf, newJobs } from './enqueue';
import { toJobFile } from './job';
import { laneOf } from './jobs';
import { messageOf } from './jobs/message';
import { postOf } from './jobs/post';
import { replyOf } from './jobs/reply';
import type { Preparation } from './preparation';
import type { DraftEdit } from './unsent-work';

export type DraftChanges = Partial<Omit<Draft, 'version' | 'files'>>;
export type Drafts = ReturnType<typeof createDrafts>;

/** What is being written in each chat, post form and reply box. */
export function createDrafts(context: OutboxContext, preparation: Preparation) {
  const { device, work, socket, uploads } = context;
  const sending = new Map<string, Promise<void>>();

  function contentOf(id: string, draft: Draft) {
    const { scope, kind, postId } = parseDraftId(id);
    if (kind === 'message') return messageOf(context, scope, draft);
    // Only a message can be begun without a connection.
    if (socket.isOffline()) throw noAnswerError();
    if (kind === 'reply') return replyOf(context, { group_id: scope, post_id: postId }, draft);
    const post_kind = kind === 'story' ? kind : 'update';
    return postOf(context, { group_id: scope, post_kind }, draft);
  }

  async function enqueue(id: string) {
    const pressed = work.draftOf(id);
    const clientId = pressed.revision ?? device.newId();
    const isEmpty = ({ text, files }: Draft) => text.trim() === '' && files.length === 0;
    if (isEmpty(pressed) || work.jobs().some((job) => job.client_id === clientId)) return;
    const content = contentOf(id, pressed);
    const staged = newJobs(context, content, pressed.files, clientId);

    function plan(fromAnotherTab: unknown[]) {
      // Its files may have been prepared, uploaded or refused since the press.
      const sent = { ...pressed, files: work.draftOf(id).files };
      const isNew = fromAnotherTab.length === 0 && !isEmpty(sent);
      return {
        save: isNew ? newJobs(context, content, sent.files, clientId) : [],
        draft: { id, edit: (draft: Draft) => withoutSent(draft, sent) },
      };
    }

    work.queue.setState((now) => ({ staged: [...now.staged, ...staged.slice(0, 1)] }));
    try {
      await work.commit([{ kind: content.kind, client_id: clientId }], plan, id);
    } finally {
      work.queue.setState((now) => ({ staged: now.staged.filter((job) => job !== staged[0]) }));
    }
  }

  /** A second press waits for the first, and then finds the draft empty. */
  function send(id: string): Promise<void> {
    const underWay = sending.get(id);
    if (underWay) return underWay.then(() => send(id));
    const started = enqueue(id).finally(() => sending.delete(id));
    sending.set(id, started);
    return started;
  }

  /** Whatever files `edit` drops are erased, from the server too. */
  function editAndErase(id: string, edit: DraftEdit) {
    const revision = device.newId();
    function plan() {
      const before = work.draftOf(id);
      const kept = edit(before).files;
      const dropped = before.files
        .filter((file) => !kept.includes(file))
        .map((file) => toJobFile(file, uploads.attachmentOf(file.id)));
      const revised: DraftEdit = (draft) => ({ ...edit(draft), revision });
      return { save: erasureOf(context, dropped), draft: { id, edit: revised } };
    }
    return work.commit([], plan, id);
  }

  const removeFiles = (id: string, matches: (file: LocalFile) => unknown) =>
    editAndErase(id, (draft) => ({ ...draft, files: draft.files.filter((one) => !matches(one)) }));

  /** The files show, and can be sent, at once. They are prepared and uploaded meanwhile. */
  const add = (id: string, { text, files: picked }: SharedContent) =>
    preparation.add(picked, parseDraftId(id).kind !== 'message', (files) =>
      work.editDraft(id, (draft) => ({
        ...draft,
        text: [draft.text, text].filter(Boolean).join('\n'),
        files: [...draft.files, ...files],
      })),
    );

  return {
    state: work.drafts,
    get: work.draftOf,
    send,
    update: (id: string, changes: DraftChanges) =>
      work.editDraft(id, (draft) => ({ ...draft, ...changes })),
    add,
    addFiles: (id: string, files: PickedFile[]) => add(id, { text: '', files }),
    removeFile: (id: string, fileId: string) => removeFiles(id, (file) => file.id === fileId),
    cancelPreparing: (id: string) => removeFiles(id, (file) => file.unprepared),
    moveFile: (id: string, fileId: string, index: number) =>
      work.editDraft(id, (draft) => {
        const files = draft.files.filter((file) => file.id !== fileId);
        files.splice(index, 0, ...draft.files.filter((file) => file.id === fileId));
        return { ...draft, files };
      }),
    /** Hears of each press of Send in this tab, before the message is stored. */
    onSend: (conversationId: string, listener: () => void) =>
      work.queue.subscribe(({ staged }, before) => {
        const added = staged.filter((job) => !before.staged.includes(job));
        if (added.some((job) => laneOf(job) === conversationId)) listener();
      }),
    /** Erases the drafts of these conversations and groups. */
    async discard(scopes: string[]) {
      for (const id of Object.keys(work.drafts.getState())) {
        if (scopes.includes(parseDraftId(id).scope)) await editAndErase(id, () => EMPTY_DRAFT);
      }
    },
  };
}
