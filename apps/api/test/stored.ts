import { readdir } from 'node:fs/promises';
import { connect } from 'node:net';

export async function blobKeys(server) {
  const keys = [];
  for await (const { key } of server.ctx.blobs.list()) keys.push(key);
  return keys.sort();
}

export const scratchFiles = (server) => readdir(server.ctx.scratchDir);

export const download = async (user, path) => (await user.request('GET', path)).body;
export const statusOf = async (user, path) => (await user.request('GET', path)).status;
export const refusalOf = ({ status, body }) => [status, body.error?.code];

/** Starts an upload of `length` bytes on a bare socket, leaving the caller to write them or not. */
export function openUpload(server, user, name, length) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
  socket.write(
    `POST /media HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${user.token}\r\n` +
      `Content-Type: multipart/form-data; boundary=edge\r\nContent-Length: ${length}\r\n\r\n` +
      `--edge\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`,
  );
  return socket;
}
