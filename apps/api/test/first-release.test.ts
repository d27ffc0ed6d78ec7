import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { inChat } from './chatting';
import { firstRelease, startAtFirstRelease, startOnFirstRelease } from './first-release';
import answers from './fixtures/release-0.1.0/answers.json';
import { startSmtp } from './fixtures/smtp';
import { newPlace, runCommand } from './harness';
import { download } from './stored';
import { temporary } from './temporary';

const { groupId, chatId, postId, planId, pollId, albumId } = firstRelease;
const askedAbout = {
  getGroup: groupId,
  listMembers: groupId,
  listMessages: chatId,
  getPost: postId,
  listReplies: postId,
  getPlan: planId,
  getPoll: pollId,
  getAlbum: albumId,
  listAlbumPhotos: albumId,
};

/** An avatar is the same file, in whichever size a release serves. */
const anyAvatarSize = (key: string, value) =>
  key === 'avatar_url' && value ? expect.stringContaining(posix.dirname(value)) : value;
const expected = JSON.parse(JSON.stringify(answers), anyAvatarSize);

async function expectWhole({ ann, ben, call }) {
  for (const [name, answer] of Object.entries(expected))
    expect(await ann.call(name, { params: { id: askedAbout[name] } }), name).toMatchObject(answer);
  for (const { id, sha256 } of Object.values(firstRelease.files)) {
    const bytes = await download(ann, `/media/${id}`);
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
  }

  await call('signIn', { body: { email: ben.email, password: ben.password } });
  const thread = await inChat(ben, firstRelease.directId);
  await thread.say('Still here');
  expect((await thread.history()).map(({ body }) => body)).toEqual([
    'Just between us',
    'Still here',
  ]);
}

// If this fails after an upgrade of PGlite, that upgrade would strand every host's data.
test('the data folder of 0.1.0 opens whole, and the mail that it left waiting goes', async () => {
  const smtp = await temporary(startSmtp());
  const server = await temporary(startOnFirstRelease({ SMTP_URL: smtp.url }));
  await expectWhole(server);

  const waiting = () => smtp.mails.filter(({ to }) => to === firstRelease.unverifiedEmail);
  await expect.poll(waiting).toHaveLength(1);
  await server.call('verifyEmail', { body: { token: waiting()[0].token } });
});

test('a backup of 0.1.0 is restored whole', async () => {
  const place = await newPlace();
  onTestFinished(() => place.remove());
  expect(await runCommand(['restore', firstRelease.backupPath], place.env).ended).toEqual({
    code: 0,
    output: expect.stringContaining('12 files'),
  });
  await expectWhole(await temporary(startAtFirstRelease(place.env)));
});
