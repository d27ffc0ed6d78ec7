import {
  chatListChecksum,
  conversationChecksum,
  endpoints,
  type Conversation,
  type Me,
  type Message,
  type ServerFrame,
} from '@pgc/shared';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { noAnswerError, toRequestError, type RequestError } from '../api/request-error';
import { changeOf, type Change } from './changes';
import { createChat, type Chat, type ChatOwner, type StoredChat } from './chat';
import type { SyncContext } from './context';
import { createEmitter } from './emitter';
import { createSyncTask } from './sync-task';

/** So many of the most recent chats are fetched unopened, to be readable offline. */
const PREFETCHED_CHATS = 30;
/** Chats that are not open catch up a few at a time, and leave the link to the one that is. */
const BACKGROUND_CATCH_UPS = 3;

interface ChatList {
  byId: Record<string, Conversation>;
  /** Whether the list is known, from the server or the cache. */
  loaded: boolean;
  error: RequestError | null;
}

/** What held when the list was last compared with the server's. */
interface LastSync {
  epoch: string;
}

const lastActivity = (chat: Conversation) =>
  Date.parse(chat.last_message?.created_at ?? chat.created_at);

export const latestFirst = (a: Conversation, b: Conversation) => lastActivity(b) - lastActivity(a);

export type Chats = ReturnType<typeof createChats>;

/** The device's copy of every conversation of the account. */
export function createChats(context: SyncContext, me: () => Me) {
  const { api, cache, socket } = context;
  const events = {
    /** Each edit and deletion at least once, also of a message that the device does not hold. */
    messageChanged: createEmitter<Change>(),
    /** The chat stays cached until every listener has finished. */
    conversationLost: createEmitter<Conversation>(),
    /** The server has lost part of this conversation, and the device's copy has been dropped. */
    conversationReset: createEmitter<Conversation>(),
    /** The server was put back in time, so anything cached may never have happened. */
    serverRewound: createEmitter(),
  };
  const sync = createSyncTask(context, () =>
    syncWithServer().catch((error: unknown) => {
      list.setState({ error: toRequestError(error) });
      throw error;
    }),
  );
  const owner: ChatOwner = {
    me,
    show,
    epoch: () => lastSync?.epoch ?? null,
    publish: (change) => void events.messageChanged.emit(change),
    syncSoon: sync.runSoon,
  };
  const chats = new Map<string, Chat>();
  let lastSync = cache.restore<LastSync>('chat-list').get('last-sync');
  let waiting: Chat[] = [];
  let isResuming = false;

  const list = createStore<ChatList>(() => {
    const byId: ChatList['byId'] = {};
    for (const [id, stored] of cache.restore<StoredChat>('chat')) {
      byId[id] = add(id, stored).shownSummary() ?? stored.summary;
    }
    return { byId, loaded: lastSync !== undefined, error: null };
  });

  function add(id: string, stored?: StoredChat): Chat {
    const added = createChat(context, owner, id, stored);
    chats.set(id, added);
    return added;
  }

  const chat = (id: string) => chats.get(id) ?? add(id);
  const listed = () => Object.values(list.getState().byId);
  const expectedSummaries = () => listed().flatMap(({ id }) => chat(id).expectedSummary() ?? []);

  function show(fresh: Conversation) {
    const { byId } = list.getState();
    const summary = replaceEqualDeep(byId[fresh.id], fresh);
    if (summary !== byId[fresh.id]) list.setState({ byId: { ...byId, [fresh.id]: summary } });
  }

  async function lose(conversation: Conversation) {
    // The chat goes last: while it is cached, an interrupted purge is taken up again.
    await events.conversationLost.emit(conversation);
    chat(conversation.id).forget();
    const { [conversation.id]: lost, ...byId } = list.getState().byId;
    list.setState({ byId });
  }

  async function syncWithServer() {
    const offered = expectedSummaries();
    const takers = new Map(listed().map(({ id }) => [id, chat(id).expectSummary()]));
    const progressAtRequest = new Map(listed().map(({ id }) => [id, chat(id).progress()]));
    const answer = await api.call(endpoints.syncConversations, {
      body: { epoch: owner.epoch(), checksums: offered.map(conversationChecksum) },
    });

    const diverged: Conversation[] = [];
    for (const { conversation, intact_stamp } of answer.changed) {
      const { id, stamp } = conversation;
      const progress = progressAtRequest.get(id) ?? 0;
      if (progress <= intact_stamp) continue;
      if (progress > stamp || (await chat(id).hasDiverged(conversation, intact_stamp))) {
        diverged.push(conversation);
      }
    }

    // With no wait in between, so that the epoch is stored in one batch with what it vouches for.
    for (const { id } of diverged) chat(id).reset();
    lastSync = { epoch: answer.epoch };
    cache.save('chat-list', 'last-sync', () => lastSync);
    const changed = answer.changed.map(({ conversation }) => conversation);
    for (const fresh of changed) (takers.get(fresh.id) ?? chat(fresh.id).expectSummary())(fresh);
    list.setState({ loaded: true, error: null });

    for (const conversation of diverged) void events.conversationReset.emit(conversation);
    if (answer.rewound || diverged.length > 0) void events.serverRewound.emit();
    // A reset also drops the events that came after the answer.
    if (diverged.length > 0) sync.runSoon();

    const unmatched = new Set(answer.unmatched);
    const unchanged = offered.filter((summary) => !unmatched.has(conversationChecksum(summary)));
    const kept = new Set([...unchanged, ...changed].map(({ id }) => id));
    const lost = listed().filter(({ id }) => !kept.has(id));
    await Promise.all(lost.map(lose));
    catchUpAll();
  }

  function catchUpAll() {
    const all = listed()
      .sort(latestFirst)
      .map(({ id }) => chat(id));
    for (const recent of all.slice(0, PREFETCHED_CHATS)) recent.keepHistory();
    for (const open of all.filter((one) => one.isOpen())) void open.retry();

    const queue = (waiting = all.filter((one) => !one.isOpen() && one.isBehind()));
    async function work() {
      while (queue === waiting && queue.length > 0 && !socket.isOffline()) {
        await queue.shift()?.catchUp();
      }
    }
    for (let worker = 0; worker < BACKGROUND_CATCH_UPS; worker++) void work();
  }

  function requireConnection() {
    if (socket.isOffline()) throw noAnswerError();
  }

  return {
    list,
    chat,
    events,
    /** One request, which brings only the conversations that differ. */
    refresh: sync.run,
    /** Fetches a group's chat, or the direct thread with a person, and nothing else. */
    async refreshOne(subject: { group_id: string } | { user_id: string }) {
      const found = listed().find(({ group, peer }) =>
        'group_id' in subject ? group?.id === subject.group_id : peer?.id === subject.user_id,
      );
      if (found) await chat(found.id).refetch();
      else if ('group_id' in subject) await sync.run();
    },
    /** Call it when `me` has blocked other people, since the device counts new messages by that. */
    recount() {
      for (const { id } of listed()) chat(id).invalidate();
      sync.runSoon();
    },
    connected() {
      isResuming = false;
      return sync.run();
    },
    /**
     * Finds out, in a few bytes, whether an event was lost. After a resume, the events that come
     * before the answer had queued up while the app was frozen, so nobody watched them arrive.
     */
    check(afterResume: boolean) {
      isResuming ||= afterResume;
      socket.send({ type: 'checksum.get' });
    },
    receive(frame: ServerFrame) {
      if ('stamp' in frame) {
        const change = changeOf(frame);
        chat(change.conversation_id).receive(frame.stamp, change, isResuming);
        if (!list.getState().byId[change.conversation_id]) sync.runSoon();
      } else if (frame.type === 'read.changed') {
        chat(frame.conversation_id).serverReadTo(frame.read_seq);
      } else if (frame.type === 'checksum') {
        isResuming = false;
        if (frame.checksum !== chatListChecksum(owner.epoch(), expectedSummaries())) sync.runSoon();
      }
    },
    /** Takes a message that the server answered a request with. */
    receiveMessage: (message: Message) =>
      chat(message.conversation_id).receive(message.stamp, message),
    /** Looks in the cache for a message that was acknowledged at `seq`, and fetches it if need be. */
    async ensureCached(conversationId: string, seq: number, clientId: string) {
      const { byId, loaded } = list.getState();
      if (!byId[conversationId]) return loaded ? 'done' : 'awaited';
      if (chat(conversationId).cachedStamp() < seq) {
        chat(conversationId).receive(seq);
        return 'awaited';
      }
      const held = await chat(conversationId).heldMessages();
      const reachesIt = held.some((message) => message.seq <= seq);
      return reachesIt && !held.some(({ client_id }) => client_id === clientId) ? 'lost' : 'done';
    },
    /** Every message that the device holds, a chat at a time, the most recent chat first. */
    async walkMessages(visit: (messages: Message[], conversation: Conversation) => void) {
      for (const conversation of listed().sort(latestFirst)) {
        visit(await chat(conversation.id).heldMessages(), conversation);
      }
    },
    markRead: (conversationId: string, seq: number) => chat(conversationId).markRead(seq),
    deleteMessage: async ({ id }: Message) => {
      requireConnection();
      await api.call(endpoints.deleteMessage, { params: { id } });
    },
  };
}
