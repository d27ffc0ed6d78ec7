import { cp, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { newChat } from '../../test/chatting';
import { refusal, success } from '../../test/commands';
import { newPlace, runCommand, signUpForm, spawnServer } from '../../test/harness';

// Too long for the address of a socket.
const place = await newPlace();
const DATA_DIR = join(place.dataDir, 'a long name, '.repeat(12) + 'really');
if (!place.env.DATABASE_URL)
  await cp(join(place.dataDir, 'database'), join(DATA_DIR, 'database'), { recursive: true });
const server = await spawnServer({ ...place.env, DATA_DIR });
afterAll(() => server.stop().then(place.remove));

const run = (args: string[], input?: string) => runCommand(args, server.env, input).ended;
const signIn = ({ email, password }) => server.attempt('signIn', { body: { email, password } });
const NEW_PASSWORD = 'Another-Horse-43-battery';
const resetWith = (text: string) =>
  server.attempt('confirmReset', {
    body: { token: text.match(/token=(\w+)/)[1], password: NEW_PASSWORD },
  });

test('accounts lists state, activity and storage, and keeps names from steering the terminal', async () => {
  const ann = await server.newUser('Ann \u202e');
  await ann.upload(Buffer.alloc(3072, 'a'), 'notes.txt');
  const waiting = signUpForm('Dan');
  await server.call('signUp', { body: waiting });

  const { output } = await run(['accounts']);
  expect(output).toMatch(new RegExp(`^${ann.email} +active +\\d{4}-.* 3 KB +Ann$`, 'm'));
  expect(output).toMatch(new RegExp(`^${waiting.email} +unverified +never +0 B +Dan$`, 'm'));
  expect(output).toContain('Total: 1 account, 1 unverified sign-up, 3 KB stored');
});

test('disable ends sessions, sockets and reset links, and enable lets the person back in', async () => {
  const { ann } = await newChat(server);
  await server.call('requestReset', { body: { email: ann.email } });
  const mails = await server.mails();

  expect(await run(['disable', ` ${ann.email.toUpperCase()}`])).toEqual(success('is disabled'));
  await ann.socket.closed;
  expect((await ann.attempt('getMe')).status).toBe(401);
  expect(await signIn(ann)).toMatchObject({ status: 403, body: { error: { code: 'disabled' } } });
  expect((await signIn({ ...ann, password: 'wrong' })).status).toBe(401);
  expect((await resetWith(mails.at(-1).text)).status).toBe(400);
  await server.call('requestReset', { body: { email: ann.email } });
  expect(await server.mails()).toEqual(mails);
  expect(await run(['reset-link', ann.email])).toEqual(refusal('"enable"'));

  expect(await run(['enable', ann.email])).toEqual(success('can sign in again'));
  expect((await signIn(ann)).status).toBe(200);
  expect(await run(['disable', 'nobody@example.org'])).toEqual(refusal('no account'));
});

test('delete asks first, and then erases at once', async () => {
  const { ann, ben, group } = await newChat(server);
  const file = await ann.upload(Buffer.from('Milk'), 'list.txt');
  await ann.say('Shopping', { attachment_ids: [file.id] });

  expect(await run(['delete', ann.email])).toEqual(refusal('Nothing was erased'));
  expect((await ann.attempt('getMe')).status).toBe(200);

  expect(await run(['delete', ann.email], 'yes\n')).toEqual(success('is erased'));
  await ann.socket.closed;
  expect((await signIn(ann)).status).toBe(401);
  expect(await ben.history()).toMatchObject([{ body: 'Shopping', attachments: [] }]);
  expect(await ben.call('getGroup', { params: group })).toMatchObject({ owner_id: ben.id });
  expect(await readdir(join(DATA_DIR, 'files'))).not.toContain(file.id);
});

test('reset-link lets in someone whose verification mail never came, and only by the link', async () => {
  const form = signUpForm('Gran');
  await server.call('signUp', { body: form });
  const { output } = await run(['reset-link', form.email]);
  expect((await signIn(form)).status).toBe(401);

  expect((await resetWith(output)).status).toBe(204);
  expect((await signIn({ ...form, password: NEW_PASSWORD })).body.user.display_name).toBe('Gran');
});

test('commands work after the server was killed, two at once as well', async () => {
  const ann = await server.newUser();
  await server.kill();
  const [invite, reset] = await Promise.all([run(['invite']), run(['reset-link', ann.email])]);
  server.env.SIGN_UP = 'invite';
  await server.start();

  expect((await resetWith(reset.output)).status).toBe(204);
  const invite_code = invite.output.match(/(\w+)\n/)[1];
  expect((await server.attempt('signUp', { body: signUpForm() })).status).toBe(403);
  expect((await server.attempt('signUp', { body: { ...signUpForm(), invite_code } })).status).toBe(
    202,
  );
});
