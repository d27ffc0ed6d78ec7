import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { ApiError } from '../../platform/errors';
import type { Download } from './download';

const FILE_HEADERS = {
  'accept-ranges': 'bytes',
  // A cache must ask each time, so that it stops serving someone who has lost access.
  'cache-control': 'private, no-cache',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

/** Null for the whole file, which HTTP allows as the answer to several or malformed ranges. */
function requestedRange({ headers }: FastifyRequest, size: number, etag: string) {
  if (!headers.range?.startsWith('bytes=') || (headers['if-range'] ?? etag) !== etag) return null;
  const suffixLength = Number(/^bytes=-(\d+)$/.exec(headers.range)?.[1]);
  if (suffixLength > size) return { start: 0, end: size - 1 };
  const ranges = parseRange(size, headers.range, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return ranges === -2 || ranges.length > 1 ? null : ranges[0];
}

export async function sendDownload(
  request: FastifyRequest,
  reply: FastifyReply,
  download: Download,
) {
  const { key, name, mime, size } = download;
  const etag = `"${key}"`;
  if (request.headers['if-none-match']?.includes(etag))
    return reply
      .code(304)
      .headers({ ...FILE_HEADERS, etag })
      .send();

  const range = requestedRange(request, size, etag);
  if (range === 'unsatisfiable') {
    reply.header('content-range', `bytes */${size}`);
    throw new ApiError(416, 'bad_range', 'That range lies outside the file');
  }
  const { start, end } = range ?? { start: 0, end: size - 1 };
  const content = await download.read({ start, end });
  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${size}`);
  return reply
    .headers({
      ...FILE_HEADERS,
      etag,
      'content-type': mime,
      'content-length': end - start + 1,
      // Browsers decode percent signs in the plain name, and disagree about anything beyond ASCII.
      'content-disposition': contentDisposition(name, { fallback: name.replace(/[^ -~]|%/g, '_') }),
    })
    .send(content);
}
