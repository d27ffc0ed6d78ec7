import { expect } from 'vitest';
import { at } from '../../api/test/family';
import { makePdf } from '../../api/test/fixtures';
import { newGroup } from '../../api/test/harness';
import { draftIds } from '../src/outbox/draft';
import { storedMessages, until } from './test-app';

const FILES_OF_JOB = 2;

async function allItems(user, list, parent) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await user.call(list, { ...at(parent), query: { cursor } });
    items.push(...page.items);
    cursor = page.next_cursor;
  }
  return items;
}

/** The fault test's jobs other than plain messages, in a group of their own. */
export async function otherJobs({ users, apps, photos, dice, failedLabels }) {
  const [ann] = users;
  const group = await newGroup(...users);
  const chat = { id: group.conversation_id };
  const post = await ann.call('createPost', at(group, { kind: 'update', text: 'Replies' }));
  const album = await ann.call('createAlbum', at(group, { title: 'Summer' }));
  const { id: fileId } = await ann.upload(makePdf(), 'ticket.pdf');
  for (const user of users) {
    const form = { client_id: crypto.randomUUID(), body: 'Mine', attachment_ids: [fileId] };
    await user.call('sendMessage', at(chat, { ...form, forwarded: true }));
  }
  const originals = await storedMessages(ann, chat.id);
  const written = [];

  const photosCalled = (label, count) =>
    Object.fromEntries(
      Array.from({ length: count }, (_, n) => [`${label}-${n}.jpg`, dice.pick(photos).bytes]),
    );

  async function fromDraft(app, draftId, label, photoCount) {
    await app.compose(draftId, label, photosCalled(label, photoCount));
    // Only a message can be begun offline.
    await until(() =>
      app.account.drafts.send(draftId).then(
        () => true,
        () => false,
      ),
    );
  }

  const writers = {
    update: (app, label) => fromDraft(app, draftIds.post(group.id, 'update'), label, FILES_OF_JOB),
    story: (app, label) => fromDraft(app, draftIds.post(group.id, 'story'), label, 1),
    reply: (app, label) => fromDraft(app, draftIds.reply(group.id, post.id), label, 0),
    album: async (app, label) =>
      app.account.outbox.uploadToAlbum(album, await app.pick(photosCalled(label, FILES_OF_JOB))),
    edit: (app, label) => app.account.outbox.editMessage(originals[apps.indexOf(app)], label),
    forward: (app, label) =>
      app.account.outbox.forward({ ...originals[0], body: label }, [chat.id]),
  };
  const kinds = Object.keys(writers);

  async function storedLabels() {
    const oldestFirst = async (list, parent) =>
      (await allItems(ann, list, parent)).sort((a, b) => a.created_at.localeCompare(b.created_at));
    const whole = (items, count) =>
      items.filter((item) => item.photos.length === count).map(({ text }) => text);
    const messages = await storedMessages(ann, chat.id);
    const forwards = messages.slice(users.length).filter((one) => one.attachments[0].id === fileId);
    return {
      update: whole(await oldestFirst('listPosts', group), FILES_OF_JOB),
      story: whole(await oldestFirst('listStories', group), 1),
      reply: (await oldestFirst('listReplies', post)).map(({ text }) => text),
      album: (await oldestFirst('listAlbumPhotos', album)).map(
        ({ photo }) => photo.name.split('-')[0],
      ),
      edit: messages.slice(0, users.length).flatMap(({ body }) => (body === 'Mine' ? [] : body)),
      forward: forwards.map(({ body }) => body),
    };
  }

  function expectedOf(kind) {
    const jobs = written.filter((job) => job.kind === kind);
    if (kind === 'edit')
      return apps.flatMap((app) => jobs.findLast((job) => job.app === app) ?? []);
    return kind === 'album' ? jobs.flatMap((job) => Array(FILES_OF_JOB).fill(job)) : jobs;
  }

  return {
    written,
    async write(app, label) {
      const kind = kinds[written.length % kinds.length];
      written.push({ kind, app, label });
      await writers[kind](app, label);
    },
    async expectStoredOnceInOrder() {
      const labelsOf = (jobs) => jobs.map(({ label }) => label);
      for (const [kind, stored] of Object.entries(await storedLabels())) {
        const expected = expectedOf(kind);
        expect(stored, kind).not.toEqual([]);
        expect(stored.toSorted(), kind).toEqual(labelsOf(expected).sort());
        for (const app of apps) {
          const inLine = labelsOf(
            expected.filter((job) => job.app === app && !failedLabels.has(job.label)),
          );
          expect(
            stored.filter((label) => inLine.includes(label)),
            kind,
          ).toEqual(inLine);
        }
      }
    },
  };
}
