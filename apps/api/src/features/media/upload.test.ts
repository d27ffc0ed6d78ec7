import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileTypes, limits, MB } from '@pgc/shared';
import { parse as parseDisposition } from 'content-disposition';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  colourAt,
  makeDocx,
  makeOfficeFile,
  makePdf,
  makePhoto,
  makePptx,
  makeXlsx,
  makeZip,
} from '../../../test/fixtures';
import { startServer } from '../../../test/harness';
import { blobKeys, download, openUpload, refusalOf, scratchFiles } from '../../../test/stored';

let server, ann;
beforeAll(async () => {
  server = await startServer();
  ann = await server.newUser();
});
afterAll(() => server.stop());

const note = Buffer.from('Milk, eggs\n');

describe('names and types', () => {
  it.each([
    ['100% final.xlsx', makeXlsx()],
    ['a%20b.txt', note],
    ['Счёт №7.pdf', makePdf()],
    ['旅程.docx', makeDocx()],
    ['plan #2 (v1).PDF', makePdf()],
    ["l'été; 🎉.pptx", makePptx()],
  ])('keeps %s through upload and download', async (name, bytes) => {
    const document = await ann.upload(bytes, name);
    const { headers, body } = await ann.request('GET', document.url);
    expect(document).toMatchObject({ kind: 'document', name, size: bytes.length });
    expect(parseDisposition(headers.get('content-disposition')).parameters.filename).toBe(name);
    expect(body).toEqual(bytes);
  });

  it.each([
    ['../notes.txt', 'notes.txt'],
    [`${'n'.repeat(296)}.txt`, `${'n'.repeat(236)}.txt`],
  ])('makes an unsafe name safe (%#)', async (name, safe) => {
    expect((await ann.upload(note, name)).name).toBe(safe);
  });

  it("prefers the name field to the part's name, and ignores the declared type", async () => {
    const post = async (name?) => {
      const form = new FormData();
      if (name) form.set('name', name);
      form.set('file', new Blob([await makePhoto()], { type: 'image/jpg' }), 'Озеро.jpg');
      return (await ann.request('POST', '/media', form)).body;
    };
    expect(await post()).toMatchObject({ name: 'Озеро.jpg', mime: 'image/jpeg' });
    expect(await post('Lake.jpg')).toMatchObject({ name: 'Lake.jpg' });
  });

  it('gives a misnamed file the extension of its bytes', async () => {
    expect((await ann.upload(makePdf(), 'ticket')).name).toBe('ticket.pdf');
    expect((await ann.upload(makeDocx(), 'letter.zip')).name).toBe('letter.docx');
    expect((await ann.upload(makeXlsx(), 'sums.docx')).name).toBe('sums.xlsx');
    expect((await ann.upload(await makePhoto(), 'scan.pdf')).name).toBe('scan.jpg');
  });

  it('recognises an Office file whose pictures come first', async () => {
    const letter = makeDocx({ 'word/media/image1.png': randomBytes(3 * MB) });
    expect((await ann.upload(letter, 'letter')).mime).toBe(fileTypes.docx.mime);
  });

  it.each([
    [
      'macros',
      makeOfficeFile('word/document.xml', 'application/vnd.ms-word.document.macroEnabled'),
    ],
    ['a plain archive', makeZip({ 'a.txt': note })],
    ['an outsize index', makeZip({ '[Content_Types].xml': Buffer.alloc(5 * MB) })],
    ['a program', Buffer.from('MZ\0\0\x03')],
  ])('refuses %s named .docx', async (_, bytes) => {
    const { status, body } = await ann.tryUpload(bytes, 'letter.docx');
    expect([status, body.error.message]).toEqual([415, "This file type isn't supported"]);
  });

  it('keeps ten files that arrive at once apart, also under one name', async () => {
    const sent = Array.from({ length: 10 }, (_, index) => ({
      name: index < 2 ? 'ticket.pdf' : `${index}.pdf`,
      bytes: makePdf({ size: 200_000 }),
    }));
    const stored = await Promise.all(sent.map(({ bytes, name }) => ann.upload(bytes, name)));
    for (const [index, { name, url }] of stored.entries()) {
      expect(name).toBe(sent[index].name);
      expect(sent[index].bytes.equals(await download(ann, url))).toBe(true);
    }
  });
});

describe('a PDF', () => {
  it('shows its first page and page count', async () => {
    const document = await ann.upload(makePdf({ pages: 3 }), 'a.pdf');
    expect(document.page_count).toBe(3);
    const [red, , blue] = await colourAt(await download(ann, document.thumbnail_url), 0.5, 0.05);
    expect(red - blue).toBeGreaterThan(150);
  });

  it('is still sent when it cannot be previewed', async () => {
    const document = await ann.upload(Buffer.from('%PDF-1.7\nnonsense'), 'a.pdf');
    expect(document).toMatchObject({
      mime: 'application/pdf',
      page_count: null,
      thumbnail_url: null,
    });
    expect((await ann.upload(makePdf(), 'next.pdf')).page_count).toBe(1);
  });
});

describe('limits', () => {
  it('takes exactly 25 MB, and not one byte more', async () => {
    const largest = makePdf({ size: limits.uploadBytes });
    const document = await ann.upload(largest, 'a.pdf');
    expect(document.size).toBe(25 * MB);
    expect(largest.equals(await download(ann, document.url))).toBe(true);
    const over = await ann.tryUpload(Buffer.concat([largest, Buffer.from('\n')]), 'a.pdf');
    expect(refusalOf(over)).toEqual([413, 'too_large']);
  });

  it('takes one byte, and refuses none as empty', async () => {
    expect((await ann.upload(Buffer.from('a'), 'a.txt')).size).toBe(1);
    expect(refusalOf(await ann.tryUpload(Buffer.alloc(0), 'a.txt'))).toEqual([400, 'empty_file']);
  });

  it('answers at the limit, without waiting for the rest', async () => {
    const socket = openUpload(server, ann, 'a.txt', 1000 * MB);
    socket.write(Buffer.alloc(26 * MB, 'a'));
    expect(String((await once(socket, 'data'))[0])).toMatch(/^HTTP\/1.1 413/);
    socket.destroy();
  });

  it('refuses a large video for its type, not its size', async () => {
    const socket = openUpload(server, ann, 'holiday.mp4', 120 * MB);
    socket.write(Buffer.concat([Buffer.from('\0\0\0\x18ftypmp42'), Buffer.alloc(26 * MB)]));
    expect(String((await once(socket, 'data'))[0])).toMatch(/^HTTP\/1.1 415.*isn't supported/s);
    socket.destroy();
  });

  it('gets its refusal to a client that reads only after writing everything', async () => {
    const socket = openUpload(server, ann, 'a.txt', 61 * MB);
    const failure = await new Promise((done) => socket.write(Buffer.alloc(60 * MB, 'a'), done));
    expect(failure).toBeFalsy();
    expect(String((await once(socket, 'data'))[0])).toContain('over the 25 MB limit');
    socket.destroy();
  });
});

describe('an upload that goes wrong', () => {
  const multipart = { 'content-type': 'multipart/form-data; boundary=edge' };
  const part =
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nHello\r\n';

  it.each([
    ['JSON', { file: 'a' }, {}],
    ['no file', new FormData(), {}],
    ['no boundary', part, { 'content-type': 'multipart/form-data' }],
    ['no end', part, multipart],
    ['no form at all', 'Hello', multipart],
    ['an end inside its headers', part.slice(0, 40), multipart],
    ['two files', `${part}${part}--edge--\r\n`, multipart],
  ])('with %s gets a 400 and stores nothing', async (_, body, headers) => {
    const before = await blobKeys(server);
    expect(refusalOf(await ann.request('POST', '/media', body, headers))).toEqual([400, 'invalid']);
    expect(await blobKeys(server)).toEqual(before);
  });

  it('leaves nothing behind when the connection is cut', async () => {
    const before = await blobKeys(server);
    const socket = openUpload(server, ann, 'a.txt', MB);
    socket.write(Buffer.alloc(100_000, 'a'));
    await expect.poll(() => scratchFiles(server)).toHaveLength(1);
    socket.destroy();
    await expect.poll(() => scratchFiles(server)).toEqual([]);
    expect(await blobKeys(server)).toEqual(before);
  });

  it('leaves nothing behind when it is cut before the server has looked at it', async () => {
    const sockets = Array.from({ length: 20 }, () => openUpload(server, ann, 'a.txt', MB));
    await Promise.all(sockets.map((socket) => once(socket.end('abc').resume(), 'close')));
    await ann.upload(note, 'a.txt');
    await expect.poll(() => scratchFiles(server)).toEqual([]);
  });

  it('on a full disk says so, keeps no part, and can be repeated', async () => {
    const before = await blobKeys(server);
    const { put } = server.ctx.blobs;
    vi.spyOn(server.ctx.blobs, 'put')
      .mockImplementationOnce(put)
      .mockRejectedValueOnce(Object.assign(new Error('No space left'), { code: 'ENOSPC' }));
    const fields = { upload_id: randomUUID() };
    expect(refusalOf(await ann.tryUpload(makePdf(), 'a.pdf', fields))).toEqual([
      507,
      'storage_full',
    ]);
    expect([await blobKeys(server), await scratchFiles(server)]).toEqual([before, []]);
    expect((await ann.tryUpload(makePdf(), 'a.pdf', fields)).status).toBe(200);
  });
});
