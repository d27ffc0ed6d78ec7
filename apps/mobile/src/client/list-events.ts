import type { Conversation, ItemChange } from '@pgc/shared';
import type { FileCache } from '../attachments/file-cache';
import { referrerOf, urlsOf } from '../attachments/referrers';
import type { Unsubscribe } from '../native/ports';
import type { PushService } from '../push/push-service';
import type { Chats } from '../sync/chats';
import type { Lists, Traces } from '../sync/lists';
import type { People } from '../sync/people';

interface Parts {
  lists: Lists;
  people: People;
  chats: Chats;
  fileCache: FileCache;
}

export const tracesIn = (fileCache: FileCache, push: PushService): Traces => ({
  async itemIds() {
    return (await fileCache.referrers())
      .filter(({ kind }) => kind === 'post' || kind === 'album' || kind === 'album_photo')
      .map(({ id }) => id);
  },
  erase: (ids) =>
    Promise.allSettled([
      fileCache.release(ids),
      // A reply's notification opens its post, and bears the reply's own id.
      push.dismiss((target, id) => 'id' in target && (ids.includes(target.id) || ids.includes(id))),
    ]),
});

/** Removes the file of an avatar, a group photo or an album's cover once another replaces it. */
function dropReplacedPictures({ lists, people, chats, fileCache }: Parts): Unsubscribe[] {
  const retain: FileCache['retain'] = (...kept) => fileCache.retain(...kept).catch(() => undefined);

  function followItem({ kind, value }: ItemChange) {
    if (kind === 'person' && value) return retain(referrerOf.person(value), [value.avatar_url]);
    if (kind === 'album' && value)
      return retain(referrerOf.album(value), urlsOf(value.cover ? [value.cover] : []));
    return Promise.resolve();
  }

  function followGroup({ group }: Conversation, before?: Conversation) {
    if (group && before && group.photo_url !== before.group?.photo_url)
      void retain(referrerOf.group(group), [group.photo_url]);
  }

  return [
    lists.events.itemsChanged.subscribe((changes) => Promise.all(changes.map(followItem))),
    lists.events.changesMissed.subscribe(async () => {
      for (const referrer of await fileCache.referrers()) {
        if (referrer.kind === 'person') people.need(referrer.id);
        if (referrer.kind === 'album') await retain(referrer, []);
      }
    }),
    people.state.subscribe(({ byId }, before) => {
      for (const person of Object.values(byId)) {
        if (person.avatar_url !== before.byId[person.id]?.avatar_url)
          void retain(referrerOf.person(person), [person.avatar_url]);
      }
    }),
    chats.list.subscribe(({ byId }, before) => {
      for (const chat of Object.values(byId)) followGroup(chat, before.byId[chat.id]);
    }),
  ];
}

/** The chat list shows groups and people, and some lists are drawn from messages. */
function connectChats({ lists, people, chats }: Parts): Unsubscribe[] {
  const peers = () => Object.values(chats.list.getState().byId).flatMap(({ peer }) => peer ?? []);
  return [
    people.state.subscribe(({ me }, before) => {
      if (me.blocked_user_ids.join() !== before.me.blocked_user_ids.join()) chats.recount();
    }),
    lists.events.topicsChanged.subscribe(async ({ topics, groupId }) => {
      if (!topics.includes('conversations')) return;
      await (groupId ? chats.refreshOne({ group_id: groupId }) : chats.refresh());
    }),
    lists.events.itemsChanged.subscribe((changes) => {
      for (const { kind, id, value } of changes) {
        if (kind !== 'person' || !value) continue;
        const shown = peers().find((peer) => peer.id === id) ?? value;
        if (shown.display_name !== value.display_name || shown.avatar_url !== value.avatar_url)
          void chats.refreshOne({ user_id: id });
      }
    }),
    // No news came of people with whom no chat was shared for a while.
    chats.list.subscribe(({ byId }, before) => {
      const hasJoined = Object.values(byId).some(({ id, group }) => group && !before.byId[id]);
      if (hasJoined && before.loaded) people.refresh();
    }),
    chats.events.messageChanged.subscribe(lists.messageChanged),
    chats.events.conversationLost.subscribe(({ id, group }) =>
      lists.purge(group ? [id, group.id] : [id]),
    ),
    chats.events.serverRewound.subscribe(() => lists.refreshAll()),
  ];
}

export const keepListsInStep = (parts: Parts): Unsubscribe[] => [
  ...dropReplacedPictures(parts),
  ...connectChats(parts),
];
