import { MB } from '@pgc/shared';
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { NativeModules, Platform } from 'react-native';
import { willPickDocument, willPickPhoto } from '../../test/phone/person';
import { createFileCache } from '../attachments/file-cache';
import { createLocalFiles } from '../attachments/local-files';
import { referrerOf } from '../attachments/referrers';
import { createUploader } from '../attachments/uploader';
import { device } from './device';
import { openFile } from './open-file';
import { savePhoto } from './phone/save-photo';
import { pickDocuments, pickPhotos, takePhoto } from './pickers';
import { shareFile } from './share';

const { spawnServer, startSite, makePdf, makePhoto } = globalThis.outside;
const { FileViewerTurbo, ImagePicker, RNCCameraRoll, RNDocumentPicker, RNShare } = NativeModules;

const referrer = referrerOf.draft('chat');
let server, context, localFiles;

beforeAll(async () => {
  server = await spawnServer();
  const { id, token } = await server.newUser();
  context = { device, serverUrl: server.url, userId: id, token };
  localFiles = createLocalFiles(context);
});
afterAll(() => server.stop());

async function prepare({ files: [picked] }) {
  const original = localFiles.describe(picked);
  const result = await localFiles.prepare(original);
  if ('message' in result) await localFiles.remove([original]);
  return result;
}

async function prepareDocument(bytes, name) {
  willPickDocument(bytes, name);
  return prepare(await pickDocuments());
}

async function preparePhoto(options, name = 'beach.jpg') {
  willPickPhoto(await makePhoto(options), name);
  return (await prepare(await pickPhotos()))[0];
}

const onDevice = async (file) => ({ ...file, uri: await localFiles.uri(file) });

test.each(['100% final.pdf', 'a%20b.pdf', 'Счёт №7.pdf', 'plan #2 (v1).PDF'])(
  '%s keeps its name and bytes from the picker, through the server, to the viewer',
  async (name) => {
    const bytes = makePdf({ size: 3 * MB + name.length });
    const files = await prepareDocument(bytes, name);
    const { attachment } = await createUploader(context).upload(files[0]);
    const { uri } = await createFileCache(context).load({ url: attachment.url, referrer });

    expect(await openFile({ ...attachment, uri })).toEqual({ status: 'opened' });
    const [path] = FileViewerTurbo.open.mock.lastCall;
    expect(basename(path)).toBe(name);
    expect(readFileSync(path).equals(bytes)).toBe(true);
  },
);

test('an empty document is refused as empty, and leaves nothing behind', async () => {
  const before = await device.files.list('files-v1');
  const refusal = await prepareDocument('', 'notes.txt');
  expect(refusal).toEqual({ name: 'notes.txt', message: 'This file is empty' });
  expect(await device.files.list('files-v1')).toEqual(before);
});

test('a large photo is shrunk and a small one is not enlarged', async () => {
  expect(await preparePhoto({ width: 3000, height: 1500 })).toMatchObject({
    width: 2048,
    height: 1024,
  });
  expect(await preparePhoto({ width: 300, height: 200 })).toMatchObject({
    width: 300,
    height: 200,
  });
});

test('a download that is cut off asks for the rest by itself', async () => {
  const site = await startSite();
  const ranges = [];
  site.route('/cut', ({ headers }, response) => {
    const isFirst = ranges.push(headers.range) === 1;
    response.writeHead(206, { 'content-range': `bytes ${isFirst ? 0 : 4}-7/8` });
    response.end(isFirst ? 'half' : 'rest');
  });
  const cache = createFileCache({ ...context, serverUrl: site.url });
  const { uri } = await cache.load({ url: '/cut', referrer }).finally(site.stop);
  expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe('halfrest');
  expect(ranges).toEqual(['bytes=0-', 'bytes=4-']);
});

test('a document that no app opens can be shared, from the folder that Android shares', async () => {
  const refusal = Platform.select({
    ios: 'File not supported',
    android: 'No app associated with this mime type',
  });
  const file = await onDevice((await prepareDocument(makePdf(), 'plan #2.pdf'))[0]);
  FileViewerTurbo.open.mockRejectedValueOnce(new Error(refusal));
  expect(await openFile(file)).toEqual({ status: 'no_app' });

  expect(await shareFile(file)).toEqual({ status: 'shared' });
  const [{ url, urls = [url] }] = RNShare.open.mock.lastCall;
  const path = fileURLToPath(urls[0]);
  expect(path).toMatch(/Caches.*plan #2\.pdf$/);
  expect(existsSync(path)).toBe(true);
});

test('a photo is saved under its real extension, and a denial is explained', async () => {
  const photo = await onDevice(await preparePhoto({}, "mum's cake.heic"));
  expect(await savePhoto(photo)).toEqual({ status: 'saved' });
  expect(RNCCameraRoll.saveToCameraRoll.mock.lastCall[0]).toMatch(/mum_s%20cake\.jpg$/);

  RNCCameraRoll.saveToCameraRoll.mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'E_PHOTO_LIBRARY_AUTH_DENIED' }),
  );
  expect(await savePhoto(photo)).toEqual({
    status: 'denied',
    message: expect.stringContaining('system settings'),
  });
});

test('a denied camera is explained, and closing a picker is no error', async () => {
  ImagePicker.launchCamera.mockImplementationOnce((_options, answer) =>
    answer({ errorCode: 'permission' }),
  );
  expect(await takePhoto()).toEqual({
    status: 'denied',
    message: expect.stringContaining('camera'),
  });

  ImagePicker.launchImageLibrary.mockImplementationOnce((_options, answer) =>
    answer({ didCancel: true }),
  );
  RNDocumentPicker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect([await pickPhotos(), await pickDocuments()]).toEqual([
    { status: 'cancelled' },
    { status: 'cancelled' },
  ]);
});
