import { system } from '../test/phone/system';

import notifee, { AndroidForegroundServiceType, AuthorizationStatus } from '@notifee/react-native';
import { limits, MB } from '@pgc/shared';
import { act, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { willPickDocument, willPickPhoto } from '../test/phone/person';
import { fillIn, find, press, pressInTurn, see } from '../test/phone/screen-steps';
import { App } from './App';
import { pickDocuments, pickPhotos } from './native/pickers';
import { phoneAppUrl } from './navigation/app-links';
import { client } from './services';
import { defaultTimings } from './ws/timings';

const { spawnServer, makePdf, makePhoto } = globalThis.outside;
const { until } = system;
const timings = { ...defaultTimings, backgroundCheckMs: 300 };
const on = (platform, name, run) => Platform.OS === platform && test(name, run);
const everything = () => true;

let server;
beforeAll(async () => {
  server = await spawnServer();
});
beforeEach(() => void Object.assign(defaultTimings, timings));
afterEach(async () => {
  system.setLink();
  await system.unlock();
  await act(() => client.signOut());
  system.tray.clear();
});
afterAll(() => Promise.all([client.stop(), server.stop()]));

async function newFamily() {
  const [ann, ben] = await Promise.all([server.newUser('Ann'), server.newUser('Ben')]);
  const group = await ben.call('createGroup', { body: { name: 'Family', join_mode: 'invite' } });
  const { code } = await ben.call('createInvite', { params: group, body: {} });
  return { ann, ben, code, chatId: group.conversation_id };
}

async function signIn({ email, password }) {
  await client.chooseServer(server.url);
  await client.signIn({ email, password });
  const { account } = client.session.getState();
  await until(() => expect(account.socket.isOnline()).toBe(true));
  await account.refresh();
  return account;
}

/** Ann's phone, in a group with Ben. */
async function joinFamily() {
  const { ann, ben, code, chatId } = await newFamily();
  await ann.call('joinGroup', { body: { code } });
  const account = await signIn(ann);
  const { drafts, socket } = account;
  const params = { id: chatId };
  return {
    account,
    ben,
    received: async () => (await ben.call('listMessages', { params })).messages,
    benSays: (body) => ben.call('sendMessage', { params, body: { client_id: randomUUID(), body } }),
    async sendInTunnel(text, picked = []) {
      system.setLink(everything);
      await until(() => expect(socket.isOnline()).toBe(false));
      await drafts.addFiles(chatId, picked);
      await until(() => expect(drafts.get(chatId).files.filter((f) => f.unprepared)).toEqual([]));
      await drafts.update(chatId, { text });
      await drafts.send(chatId);
    },
  };
}

async function pickPhoto() {
  willPickPhoto(await makePhoto({ width: 320, height: 240 }));
  return (await pickPhotos()).files[0];
}

const stillExists = ({ uri }) => existsSync(fileURLToPath(uri));

describe('a link from a cold start', () => {
  function openWith(kind, secret) {
    Linking.getInitialURL.mockResolvedValueOnce(phoneAppUrl({ kind, secret, server: server.url }));
    render(<App />);
  }

  async function resetToken({ email }) {
    await server.call('requestReset', { body: { email } });
    return until(async () => {
      const mails = (await server.mails()).filter(({ to }) => to === email);
      expect(mails).toHaveLength(2);
      return mails[1].token;
    });
  }

  /** The app hears of it only once the link is restored. */
  async function endSessionUnheard(user) {
    await signIn(user);
    system.setLink(everything);
    await system.pause(500);
    await user.call('signOutEverywhere');
  }

  test('an invite names the server to a fresh install, and waits through signing in', async () => {
    const { ann, code } = await newFamily();
    openWith('join', code);
    await see('Use this server?');
    await press('Continue');
    await see(/You're invited/);
    await press('Sign in');
    await fillIn({ Email: ann.email, Password: ann.password });
    await pressInTurn('Sign in', 'Join group');
    await see(/Say hello/);
  });

  test('an invite outlasts a session that ended while the app was closed', async () => {
    const { ann, code } = await newFamily();
    await endSessionUnheard(ann);
    openWith('join', code);
    await see(/Join a group/);
    system.setLink();
    await see(/You're invited/);
    await act(() => signIn(ann));
    await find('Join group');
  });

  test.each(['signed out', 'whose session has ended'])(
    'a reset works on a phone %s',
    async (state) => {
      const ann = await server.newUser('Ann');
      await (state === 'signed out' ? client.chooseServer(server.url) : endSessionUnheard(ann));
      openWith('reset', await resetToken(ann));
      await see(/Reset password/);
      system.setLink();
      await until(() => expect(client.session.getState().account).toBeNull());

      const password = 'Another-Horse-43';
      await see(/Choose a new password/);
      await fillIn({ 'New password': password });
      await press('Set new password');
      await see(/Password changed/);
      await server.call('signIn', { body: { email: ann.email, password } });
    },
  );
});

describe('with the phone locked', () => {
  test('ten photos arrive without a socket, and the app then lets itself be suspended', async () => {
    const { sendInTunnel, received } = await joinFamily();
    const picked = [];
    while (picked.length < 10) picked.push(await pickPhoto());
    await sendInTunnel('The lake', picked);
    expect(picked.filter(stillExists)).toEqual([]);
    if (Platform.OS === 'android') {
      await until(() =>
        expect(system.service.android).toMatchObject({
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
          progress: { current: 0, max: 100 },
        }),
      );
    }

    await system.lock();
    expect(system.requests.backgroundTime).toBe(true);
    system.setLink((address) => address === 'socket');
    await until(() => expect(system.isSuspended()).toBe(true));
    const photo = { name: expect.stringMatching(/^Photo \d{4}-[\d .-]+\.jpg$/) };
    expect(await received()).toMatchObject([{ attachments: Array(10).fill(photo) }]);
    expect([...system.tray, ...system.scheduled, ...system.requests.uploads]).toEqual([]);
    expect(system.service).toBeNull();
  });

  test('a reminder stays set if the system stops the app, until a refresh has sent the text', async () => {
    const { sendInTunnel, received } = await joinFamily();
    await sendInTunnel('On my way');
    await system.lock();
    const { timestamp } = system.scheduled.get('unsent');
    await until(() => expect(system.scheduled.get('unsent').timestamp).toBeGreaterThan(timestamp));

    system.endTime();
    system.setLink();
    await system.pause(1500);
    expect(await received()).toEqual([]);
    expect(system.scheduled.get('unsent').title).toBe('Not sent yet');

    await system.refresh();
    expect(await received()).toMatchObject([{ body: 'On my way' }]);
    expect(system.scheduled.size).toBe(0);
  });

  test('the app stops trying at its time limit and says so, then sends once opened', async () => {
    defaultTimings.backgroundLimitMs = 500;
    const { sendInTunnel, received } = await joinFamily();
    await sendInTunnel('On my way');
    await system.lock();
    await until(() => expect(system.isSuspended()).toBe(true));
    expect([...system.tray.keys(), ...system.scheduled.keys()]).toEqual(['unsent']);
    expect(system.tray.has('unsent')).toBe(true);

    system.setLink();
    await system.unlock();
    await until(async () => expect(await received()).toHaveLength(1));
    expect(system.tray.size).toBe(0);
  });

  test('the sender hears of a message that is refused', async () => {
    const { sendInTunnel, account } = await joinFamily();
    willPickPhoto((await makePhoto()).subarray(0, 100), 'broken.jpg');
    await sendInTunnel('', (await pickPhotos()).files);
    await system.lock();
    system.setLink();
    await until(() => expect(system.isSuspended()).toBe(true));
    expect(account.outbox.state.getState().jobs).toMatchObject([{ state: 'failed' }]);
    expect(system.tray.has('unsent')).toBe(true);
  });

  test('a refresh shows what was missed, once', async () => {
    const { benSays } = await joinFamily();
    await system.lock();
    await system.pause(500);
    await benSays('Dinner at 7');
    await system.refresh();
    expect([...system.tray.values()]).toMatchObject([
      { title: 'Family', body: 'Ben: Dinner at 7' },
    ]);
    system.tray.clear();
    await system.refresh();
    expect(system.tray.size).toBe(0);
  });

  on(
    'ios',
    'the system uploads a document for the suspended app, which then posts it',
    async () => {
      const { sendInTunnel, received, ben } = await joinFamily();
      const pdf = makePdf({ size: 2 * MB });
      willPickDocument(pdf, 'tickets.pdf');
      await sendInTunnel('', (await pickDocuments()).files);
      await system.lock();
      const pieces = Math.ceil(pdf.length / limits.uploadPieceBytes);
      await until(() => expect(system.requests.uploads.size).toBe(pieces));

      system.endTime();
      system.setLink((address) => address === 'socket' || address.endsWith('/media'));
      await system.finishUploads();
      await until(() => expect(system.isSuspended()).toBe(true));
      const [{ attachments }] = await received();
      expect((await ben.request('GET', attachments[0].url)).body.equals(pdf)).toBe(true);
      expect(system.scheduled.size).toBe(0);
    },
  );

  on(
    'android',
    'Stay connected is offered, outlasts a send and a cut, and can be ended',
    async () => {
      const { sendInTunnel, received, benSays } = await joinFamily();
      const allow = (authorizationStatus) =>
        notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
      allow(AuthorizationStatus.DENIED);
      notifee.requestPermission.mockImplementationOnce(() => allow(AuthorizationStatus.AUTHORIZED));
      render(<App />);
      await pressInTurn('Turn on notifications', 'Stay connected', 'Open battery settings');
      expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalled();

      await sendInTunnel('On my way');
      await system.lock();
      expect(system.service.title).toBe('Sending…');
      system.setLink();
      await until(() => expect(system.service.title).toMatch(/^Staying connected/));
      expect(await received()).toHaveLength(1);
      expect(system.service.android.foregroundServiceTypes).toEqual([
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
      ]);
      await benSays('See you');
      await until(() =>
        expect([...system.tray.values()]).toMatchObject([{ body: 'Ben: See you' }]),
      );
      expect(system.requests.backgroundTime).toBe(false);

      await system.unlock();
      await press('Profile', 'tab');
      await press('Settings');
      await see(/this phone stays connected/);
      await press('Stay connected', 'switch');
      await see(/unless Stay connected is on/);
      await until(() => expect(system.service).toBeNull());
    },
  );
});

test('an untrusted certificate is named, aloud too, and signing out leaves no picked photo', async () => {
  await joinFamily();
  const abandoned = await pickPhoto();
  render(<App />);
  system.setLink(
    everything,
    Platform.select({
      ios: 'The certificate for this server is invalid.',
      android: 'CertPathValidatorException: Trust anchor for certification path not found.',
    }),
  );
  await see(/certificate isn't trusted/);

  await act(() => client.signOut());
  expect(stillExists(abandoned)).toBe(false);
  await fillIn({ Server: server.url.replace('http:', 'https:') });
  await press('Sign in');
  await see(/doesn't trust the server's certificate/);
  const { children: message, 'aria-live': live } = screen.getByRole('alert').props;
  if (Platform.OS === 'android') expect(live).toBe('polite');
  else expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0]).toBe(message);
});
