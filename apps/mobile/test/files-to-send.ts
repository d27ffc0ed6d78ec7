import { countTo } from '../../api/test/chatting';
import { makePdf, makePhoto } from '../../api/test/fixtures';

export const UPLOAD = 'POST /media';
export const onUpload = (fate) => (line, body) => line === UPLOAD && fate(body);

export const ticket = { 'ticket.pdf': makePdf() };

export const notes = (count: number) =>
  Object.fromEntries(countTo(count).map((n) => [`${n}.txt`, Buffer.from(`Note ${n}`)]));

export async function photos(count: number) {
  const bytes = await makePhoto({ width: 60, height: 40 });
  return Object.fromEntries(countTo(count).map((n) => [`photo-${n}.jpg`, bytes]));
}

export const namesIn = (message) => message.attachments.map(({ name }) => name);
