import { endpoints, type Conversation, type Me, type Message, type ServerFrame } from '@pgc/shared';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { noAnswerError, toRequestError, type RequestError } from '../api/request-error';
import { changeOf, type Change } from './changes';
import { createChat, type Chat, type StoredChat } from './chat';
import type { SyncContext } from './context';
import { createEmitter } from './emitter';
import type { ChangeListener, StoredHistory } from './history';
import { latestFirst } from './summary';
import { createSyncTask } from './sync-task';

/** So many of the most recent chats are fetched unopened, to be readable offline. */
const PREFETCHED_CHATS = 30;

interface ChatList {
  byId: Record<string, Conversation>;
  /** Whether the list is known, from the server or the cache. */
  loaded: boolean;
  error: RequestError | null;
}

export type Chats = ReturnType<typeof createChats>;

export function createChats(context: SyncContext, me: () => Me) {
  const { api, cache, socket } = context;
  const events = {
    /** Each change at least once, also to a message that the device does not hold. */
    messageChanged: createEmitter<Change & { previous?: Change }>(),
    /** The chat stays cached until every listener has finished. */
    conversationLost: createEmitter<Conversation>(),
    /** The server was put back in time, so anything cached may never have happened. */
    serverRewound: createEmitter(),
  };
  const onChange: ChangeListener = (change, previous) =>
    void events.messageChanged.emit({ ...change, previous });
  const chats = new Map<string, Chat>();
  const comparison = createSyncTask(context, compareWithServer);
  const list = createStore<ChatList>(restore);

  function restore(): ChatList {
    const histories = cache.restore<StoredHistory>('history');
    const byId: ChatList['byId'] = {};
    for (const [id, stored] of cache.restore<StoredChat>('chat')) {
      byId[id] = add(id, stored, histories.get(id)).shownSummary() ?? stored.summary;
    }
    for (const id of histories.keys()) if (!byId[id]) cache.save('history', id, () => undefined);
    return { byId, loaded: cache.restore('chat-list').has('loaded'), error: null };
  }

  function add(id: string, stored?: StoredChat, storedHistory?: StoredHistory): Chat {
    const onNotFound = comparison.runSoon;
    const added = createChat(context, {
      id,
      stored,
      storedHistory,
      me,
      onChange,
      onSummary,
      onNotFound,
    });
    chats.set(id, added);
    return added;
  }

  const chat = (id: string) => chats.get(id) ?? add(id);

  function onSummary(fresh: Conversation) {
    const { byId } = list.getState();
    const summary = replaceEqualDeep(byId[fresh.id], fresh);
    if (summary === byId[fresh.id]) return;
    chat(fresh.id).save();
    list.setState({ byId: { ...byId, [fresh.id]: summary } });
  }

  async function lose(conversation: Conversation) {
    // The chat goes last: while it is cached, an interrupted purge is taken up again.
    await events.conversationLost.emit(conversation);
    chat(conversation.id).forget();
    const { [conversation.id]: lost, ...byId } = list.getState().byId;
    list.setState({ byId });
  }

  async function fetchAll(): Promise<Conversation[]> {
    const conversations: Conversation[] = [];
    let cursor: string | undefined;
    do {
      const page = await api.call(endpoints.listConversations, { query: { cursor } });
      conversations.push(...page.items);
      cursor = page.next_cursor ?? undefined;
    } while (cursor);
    return conversations;
  }

  async function compareWithServer() {
    const stampsBefore = new Map([...chats].map(([id, one]) => [id, one.newestStamp()]));
    const conversations = await fetchAll().catch((error: unknown) => {
      list.setState({ error: toRequestError(error) });
      throw error;
    });
    conversations.sort(latestFirst).forEach((summary, rank) => {
      // A counter only goes back when the server was restored from a backup.
      if (summary.stamp < (stampsBefore.get(summary.id) ?? 0)) chat(summary.id).startOver();
      chat(summary.id).receiveSummary(summary, rank < PREFETCHED_CHATS);
    });
    if (!list.getState().loaded) cache.save('chat-list', 'loaded', () => true);
    list.setState({ loaded: true, error: null });

    const kept = new Set(conversations.map(({ id }) => id));
    await Promise.all(
      Object.values(list.getState().byId)
        .filter(({ id }) => !kept.has(id))
        .map(lose),
    );
  }

  function requireConnection() {
    if (socket.isOffline()) throw noAnswerError();
  }

  return {
    list,
    chat,
    events,
    /** Whether the cache has what the server stored at `seq`. If not, it is fetched. */
    ensureCached(conversationId: string, seq: number): boolean {
      const { byId, loaded } = list.getState();
      if (!byId[conversationId]) return loaded;
      if ((chat(conversationId).history.getState().latest?.stamp ?? 0) >= seq) return true;
      chat(conversationId).receive(seq);
      return false;
    },
    /** Takes a message that the server answered a request with. */
    receiveMessage: (message: Message) =>
      chat(message.conversation_id).receive(message.stamp, message),
    refresh: comparison.run,
    receive(frame: ServerFrame) {
      if ('stamp' in frame) {
        const change = changeOf(frame);
        chat(change.conversation_id).receive(frame.stamp, change);
        if (!list.getState().byId[change.conversation_id]) comparison.runSoon();
      } else if (frame.type === 'read.changed') {
        chat(frame.conversation_id).serverReadTo(frame.read_seq);
      }
    },
    markRead: (conversationId: string, seq: number) => chat(conversationId).markRead(seq),
    toggleReaction: async (message: Message, emoji: string) => {
      requireConnection();
      const isMine = message.reactions.some(
        (reaction) => reaction.emoji === emoji && reaction.user_ids.includes(me().id),
      );
      const endpoint = isMine ? endpoints.removeReaction : endpoints.addReaction;
      const updated = await api.call(endpoint, { params: { id: message.id, emoji } });
      chat(updated.conversation_id).receive(updated.stamp, updated);
    },
    deleteMessage: async ({ id }: Message) => {
      requireConnection();
      await api.call(endpoints.deleteMessage, { params: { id } });
    },
  };
}
