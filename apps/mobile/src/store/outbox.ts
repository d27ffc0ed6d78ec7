import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PickedFile } from '../native/ports';
import { EMPTY_DRAFT } from '../outbox/draft';
import type { DraftChanges } from '../outbox/drafts';
import { isUnsent, type OutboxEntry } from '../outbox/entry';
import { canSendNow, overallProgress } from '../outbox/queue';
import { useAccount } from './providers';

/** A conversation's entries in every state, those still being stored included. */
export function useEntries(conversationId: string): OutboxEntry[] {
  return useStore(
    useAccount().outbox.state,
    useShallow(({ entries, staged }) =>
      [...entries, ...staged].filter((one) => one.conversation_id === conversationId),
    ),
  );
}

/** Stored messages that are pending or have failed, in sending order. */
export function useOutbox(conversationId?: string): OutboxEntry[] {
  const isWanted = (entry: OutboxEntry) =>
    isUnsent(entry) && (!conversationId || entry.conversation_id === conversationId);
  return useStore(
    useAccount().outbox.state,
    useShallow(({ entries }) => entries.filter(isWanted)),
  );
}

export function useUploadProgress(fileId: string): number | null {
  return useStore(useAccount().outbox.progress, (progress) => progress[fileId] ?? null);
}

export function useOverallProgress(conversationId: string) {
  return useStore(
    useAccount().outbox.state,
    useShallow(({ entries }) => overallProgress(entries, conversationId)),
  );
}

export function useCanSendNow(entry: OutboxEntry): boolean {
  const { outbox, socket } = useAccount();
  const online = useStore(socket.state, ({ status }) => status === 'online');
  return useStore(outbox.state, ({ entries }) => online && canSendNow(entries, entry));
}

export function useDraft(id: string) {
  const { drafts } = useAccount();
  const draft = useStore(drafts.state, (all) => all[id] ?? EMPTY_DRAFT);
  const preparing: { done: number; total: number } | null = useStore(
    drafts.preparations,
    (all) => all[id] ?? null,
  );
  const actions = useMemo(
    () => ({
      update: (changes: DraftChanges) => void drafts.update(id, changes),
      addFiles: (picked: PickedFile[]) => drafts.addFiles(id, picked),
      cancelPreparing: () => drafts.cancelPreparing(id),
      removeFile: (fileId: string) => void drafts.removeFile(id, fileId),
      send: () => drafts.send(id),
    }),
    [drafts, id],
  );
  return { ...draft, ...actions, preparing };
}
