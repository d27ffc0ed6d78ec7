import { act, render, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { NativeModules, Platform } from 'react-native';
import { find, PATIENCE, press, pressInTurn, see } from '../../../test/phone/screen-steps';
import { App } from '../../App';
import { client } from '../../services';

const { spawnServer, makePdf, makePhoto, sharp } = globalThis.outside;
const { RNCCameraRoll, RNDocumentPicker, RNShare } = NativeModules;

let server;
beforeAll(async () => void (server = await spawnServer()));
afterEach(() => act(() => client.signOut()));
afterAll(() => Promise.all([client.stop(), server.stop()]));

function fileAt(uri) {
  const path = fileURLToPath(uri);
  return [basename(path), readFileSync(path)];
}

test('selected photos go to the camera roll, and documents to a place of choice', async () => {
  const ann = await server.newUser('Ann');
  const group = await ann.call('createGroup', { body: { name: 'Family', join_mode: 'invite' } });
  const pdfs = [makePdf({ pages: 1 }), makePdf({ pages: 2 })];
  const uploads = [];
  for (const width of [100, 200, 300])
    uploads.push(await ann.upload(await makePhoto({ width, height: 80 }), 'lake.jpg'));
  for (const pdf of pdfs) uploads.push(await ann.upload(pdf, 'ticket.pdf'));
  const socket = await ann.connect();
  socket.send({
    type: 'message.send',
    client_id: randomUUID(),
    conversation_id: group.conversation_id,
    body: 'From the trip',
    attachment_ids: uploads.map(({ id }) => id),
  });
  await socket.next('message.ack').finally(socket.close);
  await client.chooseServer(server.url);
  await client.signIn({ email: ann.email, password: ann.password });
  render(<App />);
  await pressInTurn(/Family/, 'Shared');
  await find('Photo lake.jpg');
  const saveAll = () => pressInTurn('Select', 'Select all', 'Save');

  RNCCameraRoll.saveToCameraRoll.mockRejectedValueOnce({ code: 'E_PHOTO_LIBRARY_AUTH_DENIED' });
  await saveAll();
  await press('Open system settings');
  expect(RNCCameraRoll.saveToCameraRoll).toHaveBeenCalledTimes(1);

  const roll = [];
  RNCCameraRoll.saveToCameraRoll.mockImplementation(async (uri) => {
    const [name, bytes] = fileAt(uri);
    roll.push(`${name} ${(await sharp(bytes).metadata()).width}`);
  });
  await saveAll();
  await see('3 photos saved');
  expect(roll).toEqual(['lake.jpg 100', 'lake (2).jpg 200', 'lake (3).jpg 300']);

  RNDocumentPicker.writeDocuments = jest.fn(async () => [{ error: null }]);
  await press('Files', 'radio');
  await saveAll();
  const uris = await waitFor(
    () =>
      Platform.OS === 'ios'
        ? RNDocumentPicker.writeDocuments.mock.lastCall[0].sourceUris
        : RNShare.open.mock.lastCall[0].urls,
    PATIENCE,
  );
  expect(uris.map(fileAt)).toEqual([
    ['ticket.pdf', pdfs[0]],
    ['ticket (2).pdf', pdfs[1]],
  ]);
});
