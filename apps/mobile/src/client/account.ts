import { endpoints, type Topic } from '@pgc/shared';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api/create-api';
import { isUntrusted } from '../api/request-error';
import { createFileCache } from '../attachments/file-cache';
import { createLocalFiles } from '../attachments/local-files';
import { createSystemUploader } from '../attachments/system-uploader';
import { createUploader } from '../attachments/uploader';
import type { Device, Unsubscribe } from '../native/ports';
import { createOutbox } from '../outbox/outbox';
import { openUnsentWork } from '../outbox/unsent-work';
import { createPushService, type PushService } from '../push/push-service';
import { openCache } from '../storage/cache';
import { accountPrefix } from '../storage/keys';
import { createChats } from '../sync/chats';
import { createChoices } from '../sync/choices';
import { createLists } from '../sync/lists';
import { openPeople } from '../sync/people';
import { createWatchedStories } from '../sync/watched-stories';
import { repeatOnReconnect } from '../ws/repeat-on-reconnect';
import { createSocket } from '../ws/socket';
import type { Timings } from '../ws/timings';
import { startBackgroundWork } from './background-work';
import {
  conversationLost,
  frameArrived,
  messageChanged,
  type AccountParts,
} from './event-handlers';
import { keepFilesInStep } from './file-events';
import type { Session } from './keyring';
import { carryOverPreviewsOff, wantsLinkPreviews } from './link-previews';
import { keepListsInStep, tracesIn } from './list-events';
import type { DevicePreferences } from './preferences';

interface AccountOptions {
  device: Device;
  session: Session;
  timings: Timings;
  preferences: DevicePreferences;
  onUnauthorized: () => void;
}

async function assemble(options: AccountOptions) {
  const { device, timings, onUnauthorized } = options;
  const { serverUrl, token, user } = options.session;
  const preferences = options.preferences.state;
  const prefix = accountPrefix(serverUrl, user.id);
  const cache = await openCache(device.storage, prefix, timings.cacheSaveMs);
  const work = await openUnsentWork(device, prefix);

  const api = createApi(serverUrl, {
    token,
    timeoutMs: timings.requestTimeoutMs,
    acceptLanguage: device.acceptLanguage,
    onUnauthorized,
  });
  const certificate = createStore(() => ({ untrusted: false }));
  function onHandshakeFailed() {
    void api
      .call(endpoints.getMe)
      .then(() => false, isUntrusted)
      .then((untrusted) => certificate.setState({ untrusted }));
  }
  const socket = createSocket({ device, serverUrl, token, timings, onHandshakeFailed });
  socket.state.subscribe(() => socket.isOnline() && certificate.setState({ untrusted: false }));
  const sync = { api: repeatOnReconnect(api, socket), socket, cache, timings };
  const files = { device, serverUrl, userId: user.id, token };
  const fileCache = createFileCache(files, { timings });
  const push: PushService = createPushService({
    ...sync,
    device,
    prefix,
    conversation: (id) => parts.chats.list.getState().byId[id],
  });
  const lists = createLists(sync, tracesIn(fileCache, push));
  const people = await openPeople(lists, user);
  const sending = {
    ...sync,
    device,
    prefix,
    work,
    localFiles: createLocalFiles(files),
    uploader: createUploader(files, timings),
    fileCache,
    chats: createChats(sync, people.me),
    lists,
    userId: user.id,
    wantsLinkPreviews: () => wantsLinkPreviews(people.me(), preferences.getState()),
  };
  const parts: AccountParts = {
    ...sending,
    people,
    outbox: createOutbox({ ...sending, api }),
    push,
    choices: createChoices(sync, { lists, onMessage: sending.chats.receiveMessage }),
  };
  const background = startBackgroundWork(parts, createSystemUploader(files), preferences);
  return { api, certificate, background, parts };
}

function keepInSync(parts: AccountParts): Unsubscribe {
  const { device, socket, cache, work, chats, lists, push, timings } = parts;

  /** Covers what no event announces: a lost last event, an expiry, a tab closed in mid-write. */
  function compare(afterResume: boolean) {
    void lists.dropExpiredStories();
    work.readAll().catch(() => undefined);
    if (socket.isOnline()) chats.check(afterResume);
  }

  const timer = setInterval(() => compare(false), timings.compareMs);
  const subscriptions = [
    chats.events.messageChanged.subscribe((change) => messageChanged(parts, change)),
    ...keepFilesInStep(parts),
    chats.events.conversationLost.subscribe((lost) => conversationLost(parts, lost)),
    ...keepListsInStep(parts),
    socket.onFrame((frame) => frameArrived(parts, frame)),
    socket.state.subscribe(({ status }) => {
      if (status === 'online') {
        // The chats come first when a restarted server has everyone to answer.
        void chats.connected().then(() => (socket.isOnline() ? push.catchUp() : undefined));
        void lists.catchUp();
      } else if (!chats.list.getState().loaded) {
        // With nothing cached, the list needs an answer or an error to show.
        void chats.refresh();
      }
    }),
    device.foreground.subscribe((visible) => (visible ? compare(true) : void cache.flush())),
  ];
  void lists.dropExpiredStories();
  socket.start();

  return () => {
    clearInterval(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
    socket.stop();
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** Everything that runs while someone is signed in. Rejects if storage cannot be read. */
export async function openAccount(options: AccountOptions) {
  const { api, certificate, background, parts } = await assemble(options);
  const { socket, cache, work, chats, outbox, people, lists, push } = parts;
  const { localFiles, uploader, fileCache } = parts;
  const stopCarryingOver = carryOverPreviewsOff(parts, options.preferences);
  const stopSyncing = keepInSync(parts);

  return {
    /** Differs each time an account is opened, also for the same person. */
    instanceId: options.device.newId(),
    userId: options.session.user.id,
    serverUrl: options.session.serverUrl,
    queryClient: lists.queries.client,
    api,
    socket,
    certificate,
    background,
    chats,
    outbox,
    drafts: outbox.drafts,
    people,
    lists,
    choices: parts.choices,
    localFiles,
    uploader,
    fileCache,
    push,
    watchedStories: createWatchedStories(cache),
    /** Resolves when the screens show what the server has stored by now. */
    refresh: () => Promise.all([lists.catchUp(), chats.refresh()]),
    refreshTopics: (topics: Topic[]) => lists.refreshTopics(topics),
    async close(erase: 'nothing' | 'cache' | 'everything') {
      stopCarryingOver();
      stopSyncing();
      for (const part of [background, outbox, parts.choices, lists, push, fileCache]) part.stop();
      await Promise.all([cache.close(), work.close()]);
      if (erase === 'nothing') return;
      // One part that cannot be erased must not keep the others, or keep anyone signed in.
      await Promise.allSettled([cache.erase(), fileCache.clear(), push.erase()]);
      if (erase === 'everything') await Promise.allSettled([work.erase(), localFiles.clear()]);
    },
  };
}
