import type { Message, Quote } from '@pgc/shared';
import { urlsOf } from '../attachments/file-cache';
import type { LocalFile } from '../attachments/local-file';
import { erasedQuote } from '../sync/changes';
import type { OutboxContext } from './context';
import { startCourier } from './courier';
import { withCaptionOf, type Draft } from './draft';
import { cancelled, isUnsent, isUploaded, localFilesOf, retried, type OutboxEntry } from './entry';
import { startHandover } from './handover';
import { releaseFiles, sweepFiles } from './kept-files';
import { canSendNow } from './queue';
import { markSent } from './send-step';
import { createUploadProgress } from './upload-progress';

export type Outbox = ReturnType<typeof createOutbox>;

export function createOutbox(context: OutboxContext) {
  const { device, work } = context;
  const progress = createUploadProgress(context);
  const stops = [startCourier(context, progress), startHandover(context), progress.stop];
  void sweepFiles(context);

  const entries = () => work.queue.getState().entries;
  const find = (clientId: string) => entries().find((entry) => entry.client_id === clientId);

  async function updateAll(change: (entry: OutboxEntry) => OutboxEntry | false) {
    const changesTo = (list: OutboxEntry[]) => list.flatMap((entry) => change(entry) || []);
    const ids = changesTo(entries()).map((entry) => entry.client_id);
    if (ids.length > 0) await work.commit(ids, (stored) => ({ save: changesTo(stored) }));
  }

  /** The files get new upload ids, because the server erases those of a withdrawn message. */
  function backToDraft(entry: OutboxEntry, files: LocalFile[], withCaption: boolean) {
    const renewed = files.map((file) => ({ ...file, id: device.newId() }));
    const edit = (draft: Draft) => ({
      ...(withCaption ? withCaptionOf(draft, entry) : draft),
      files: [...renewed, ...draft.files],
    });
    return { conversationId: entry.conversation_id, edit };
  }

  /** Its uploads were copied to the cache, for a message that will now never show them. */
  function withdrawn(entry: OutboxEntry): OutboxEntry {
    const uploaded = entry.files.flatMap(({ attachment }) => attachment ?? []);
    context.fileCache.forget(urlsOf(uploaded)).catch(() => undefined);
    return cancelled(entry);
  }

  const cancellation = (entry: OutboxEntry) => ({
    save: [withdrawn(entry)],
    draft: backToDraft(entry, localFilesOf(entry), true),
  });

  const retriedIfFailed = (entry: OutboxEntry) => entry.state === 'failed' && retried(entry);

  return {
    state: work.queue,
    progress: progress.state,
    retry: (clientId: string) => work.update(clientId, retriedIfFailed),
    retryAll: () => updateAll(retriedIfFailed),
    sendNow: (clientId: string) =>
      work.update(
        clientId,
        (entry) => canSendNow(entries(), entry) && { ...entry, skips_queue: true },
      ),
    cancel: (clientId: string) =>
      work.commit([clientId], ([entry]) => entry && cancellation(entry)),
    cancelFile: (clientId: string, fileId: string) =>
      work.commit([clientId], ([entry]) => {
        const file = entry?.files.find(({ local }) => local.id === fileId);
        if (!entry || !file) return undefined;
        // With every file uploaded the message may be stored already, and can only go as a whole.
        if (entry.files.length === 1 || isUploaded(entry)) return cancellation(entry);
        const files = entry.files.filter((other) => other !== file);
        return {
          save: [retried({ ...entry, files })],
          draft: backToDraft(entry, [file.local], false),
        };
      }),
    discard: async (clientId: string) => {
      let files: LocalFile[] = [];
      await work.update(clientId, (entry) => {
        files = localFilesOf(entry);
        return withdrawn(entry);
      });
      await releaseFiles(context, files);
    },
    /** Seeing one's own message is as good as its ack, which may have been lost. */
    async confirm(message: Message) {
      const entry = find(message.client_id);
      if (entry && isUnsent(entry)) await markSent(context, entry.client_id, message.seq);
    },
    /** Erases the quotes of one message, or of a whole conversation, in entries and the draft. */
    async eraseQuotes(conversationId: string, messageId?: string) {
      const matches = (quote: Quote | null): quote is Quote =>
        quote !== null && !quote.deleted && quote.id === (messageId ?? quote.id);
      const { reply } = work.draftOf(conversationId);
      if (matches(reply)) {
        await work.editDraft(conversationId, (draft) => ({ ...draft, reply: erasedQuote(reply) }));
      }
      await updateAll(
        (entry) =>
          entry.conversation_id === conversationId &&
          matches(entry.quote) && { ...entry, quote: erasedQuote(entry.quote) },
      );
    },
    stop() {
      for (const stop of stops) stop();
    },
  };
}
