import { authorised, type FileContext } from './file-context';
import { guardAgainstStall } from './stall-guard';

/** Bytes are stored in steps of this size, so a restart loses little. */
const STEP_BYTES = 256 * 1024;

export const partialKeyOf = (key: string) => `${key}.part`;

interface Download {
  url: string;
  key: string;
  stallMs: number;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

/** Where in the file an answer's body starts, and the size of the whole file if it says. */
function extentOf({ status, headers }: Response): { start: number; size: number | null } {
  // We serve no file as a page, but a hotel's Wi-Fi answers everything with one.
  if (status === 200 && !headers.get('content-type')?.startsWith('text/html')) {
    const length = headers.has('content-encoding') ? null : headers.get('content-length');
    return { start: 0, size: length === null ? null : Number(length) };
  }
  const [, start, size] =
    /^bytes (?:(\d+)-\d+|\*)\/(\d+)$/.exec(headers.get('content-range') ?? '') ?? [];
  if (!size) throw new Error(`The download was answered with status ${status}`);
  // No range is left when the app stopped between storing the last byte and renaming the file.
  return { start: Number(start ?? size), size: Number(size) };
}

/** Gathers chunks into steps, and stores one step while the next arrives. */
function createWriter({ files }: FileContext['device'], key: string, start: number) {
  let chunks: Uint8Array[] = [];
  let stored = start;
  let writing = Promise.resolve();
  const writer = {
    received: start,
    flush() {
      const offset = stored;
      const step = new Uint8Array(writer.received - offset);
      for (const chunk of chunks) {
        step.set(chunk, stored - offset);
        stored += chunk.length;
      }
      chunks = [];
      if (step.length > 0) writing = writing.then(() => files.append(key, offset, step));
      return writing;
    },
    async add(chunk: Uint8Array) {
      chunks.push(chunk);
      writer.received += chunk.length;
      if (writer.received - stored < STEP_BYTES) return;
      await writing;
      // A failure surfaces at the next step, or at the last flush.
      writer.flush().catch(() => undefined);
    },
  };
  return writer;
}

/**
 * Fetches what is still missing of a file, which appears under `key` only once it is whole.
 * Resolves to its size. Rejects when cut off, and keeps what had arrived for the next try.
 */
export async function download(
  context: FileContext,
  { url, key, stallMs, signal: cancel, onProgress }: Download,
): Promise<number | 'gone'> {
  const { files } = context.device;
  const partial = partialKeyOf(key);
  const request = authorised(context, url);
  const held = (await files.sizeOf(partial)) ?? 0;
  const connection = new AbortController();
  const unlessStalled = <Result>(step: () => Promise<Result>) =>
    guardAgainstStall(stallMs, cancel, step);

  async function receive(body: ReadableStream<Uint8Array>, start: number) {
    const reader = body.getReader();
    const writer = createWriter(context.device, partial, start);
    try {
      for (;;) {
        const { done, value } = await unlessStalled(() => reader.read());
        if (done) return writer.received;
        await writer.add(value);
        onProgress(writer.received);
      }
    } finally {
      connection.abort();
      await writer.flush();
    }
  }

  try {
    onProgress(held);
    // An HTTP cache would hold a copy that no deletion reaches. A phone's stores no range.
    const response = await unlessStalled(() =>
      fetch(request.url, {
        headers: { ...request.headers, Range: `bytes=${held}-` },
        cache: 'no-store',
        signal: connection.signal,
      }),
    );
    if (response.status === 404) return 'gone';
    const { start, size } = extentOf(response);
    if (start !== held) await files.remove(partial);
    if (start !== held && start > 0) throw new Error('The answer does not fit what is stored');
    const received = response.ok && response.body ? await receive(response.body, start) : start;
    if (received !== (size ?? received)) throw new Error('The download was cut off');
    await files.move(partial, key);
    return received;
  } finally {
    connection.abort();
  }
}

export async function isGone(context: FileContext, path: string): Promise<boolean> {
  const { url, headers } = authorised(context, path);
  const { status } = await fetch(url, {
    headers: { ...headers, Range: 'bytes=0-0' },
    cache: 'no-store',
  });
  return status === 404;
}
