import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Sharing from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { NativeModules, Platform } from 'react-native';
import {
  fillIn,
  find,
  longPress,
  PATIENCE,
  press,
  pressInTurn,
  see,
} from '../../../test/phone/screen-steps';
import { system } from '../../../test/phone/system';
import { App } from '../../App';
import { readShares } from '../../native/incoming-shares';
import { client } from '../../services';

const { spawnServer, makePdf } = globalThis.outside;
const { DocumentDirectoryPath, CachesDirectoryPath } = NativeModules.ReactNativeFs.getConstants();
const COPIES = join(CachesDirectoryPath, 'expo-sharing');

const until = (check) => waitFor(check, PATIENCE);

function store(folder, name, bytes) {
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
}

/** Answers as expo-sharing does on Android, until the intent is cleared. */
function holdIntent(payload, resolve = () => ({})) {
  Sharing.getSharedPayloads.mockReturnValue([payload]);
  Sharing.getResolvedSharedPayloadsAsync.mockImplementation(async () => [
    { ...payload, ...resolve() },
  ]);
  Sharing.clearSharedPayloads.mockImplementation(() => {
    Sharing.getSharedPayloads.mockReturnValue([]);
    rmSync(COPIES, { recursive: true, force: true });
  });
}

function shareDocument(name, bytes) {
  if (Platform.OS === 'ios') return store(join(DocumentDirectoryPath, 'Inbox'), name, bytes);
  holdIntent({ value: 'content://mail/1', shareType: 'file', mimeType: 'application/pdf' }, () => ({
    contentUri: `file:${encodeURI(store(join(COPIES, randomUUID()), name, bytes))}`,
    originalName: name,
    contentSize: null,
  }));
}

let server;
beforeAll(async () => void (server = await spawnServer()));
afterAll(() => Promise.all([client.stop(), server.stop()]));

test('a document shared in before sign-in is sent, edited, forwarded and shared out', async () => {
  const ann = await server.newUser('Ann');
  const [family, choir] = await Promise.all(
    ['Family', 'Choir'].map((name) =>
      ann.call('createGroup', { body: { name, join_mode: 'invite' } }),
    ),
  );
  const history = async ({ conversation_id: id }) =>
    (await ann.call('listMessages', { params: { id } })).messages;
  const [name, pdf] = ['100% Hôtel.pdf', makePdf()];

  shareDocument(name, pdf);
  await client.chooseServer(server.url);
  render(<App />);
  await see('Sign in to send what you shared');
  await act(() => client.signIn({ email: ann.email, password: ann.password }));
  await see('Share to');
  await press(/Family/);
  await find(`Remove ${name}`);
  await until(async () => expect(await readShares()).toEqual([]));
  expect(await history(family)).toEqual([]);
  await fillIn({ Message: 'Bookng' });
  await press('Send');
  await until(async () => expect(await history(family)).toHaveLength(1));

  await longPress(/· sent/);
  await press('Edit');
  await fillIn({ 'Edit message': 'Booking' });
  await press('Save changes');
  await longPress(/edited · sent/);
  await pressInTurn('Forward', 'The whole message');
  await press(/Choir/, 'checkbox');
  await press('Send');
  const [{ attachments }] = await history(family);
  expect(attachments).toMatchObject([{ name, size: pdf.length }]);
  const forward = { body: 'Booking', forwarded: true, attachments: [{ id: attachments[0].id }] };
  await until(async () => expect(await history(choir)).toMatchObject([forward]));

  await longPress(/edited · sent/);
  await press('Share');
  await until(() =>
    expect(JSON.stringify(NativeModules.RNShare.open.mock.lastCall)).toContain('.pdf'),
  );

  if (Platform.OS === 'ios') return;
  const link = `${server.url}/walks`;
  await act(system.lock);
  holdIntent({ value: link, shareType: 'url', mimeType: 'text/plain' });
  await act(system.unlock);
  await see('Share to');
  await press(/Choir/);
  await screen.findByDisplayValue(link, {}, PATIENCE);
  // Only the document was resolved. Resolving the link would have contacted its site.
  expect(Sharing.getResolvedSharedPayloadsAsync).toHaveBeenCalledTimes(1);
});
