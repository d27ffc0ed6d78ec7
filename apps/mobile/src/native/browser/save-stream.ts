import { MINUTE, SECOND } from '@pgc/shared';
import { newId } from '../new-id';
import { releaseUri, saveToDownloads, uriFor } from './blob-uris';
import { listen } from './listen';

const ANSWER_MS = 5 * SECOND;
/** Firefox stops a service worker after 30 seconds without an event, even in mid-download. */
const KEEP_ALIVE_MS = 5 * SECOND;
/** No event says that the browser has taken a download over. */
const DOWNLOAD_START_MS = MINUTE;

type Ending = 'saved' | 'cancelled';

interface Relay {
  worker: ServiceWorker;
  /** The address at which the worker serves what it gets through `port`. */
  path: string;
  port: MessagePort;
}

/** Whether the worker knows the download. Null if it is silent, as an older release's is. */
const ask = (worker: ServiceWorker, message: object, ...ports: MessagePort[]) =>
  new Promise<boolean | null>((resolve) => {
    const answers = new MessageChannel();
    answers.port1.onmessage = ({ data }) => resolve(data === true);
    setTimeout(() => {
      answers.port1.close();
      resolve(null);
    }, ANSWER_MS);
    worker.postMessage(message, [answers.port2, ...ports]);
  });

async function openRelay(name: string): Promise<Relay | null> {
  const worker = (await navigator.serviceWorker?.getRegistration())?.active;
  const path = `/saving/${newId()}`;
  const { port1: port, port2 } = new MessageChannel();
  return worker && (await ask(worker, { download: path, name }, port2))
    ? { worker, path, port }
    : null;
}

/** Safari cannot transfer a stream, so the worker asks for one chunk at a time. */
function sendThrough(
  { worker, path, port }: Relay,
  stream: ReadableStream<Uint8Array>,
  signal: AbortSignal,
): Promise<Ending> {
  const reader = stream.getReader();
  const failUnlessEnded = () => port.postMessage('fail');
  const stopListening = listen(window, {
    beforeunload: (event: Event) => event.preventDefault(),
    pagehide: failUnlessEnded,
  });
  // A download link skips the worker, and navigating the page itself would close its socket.
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, src: path });
  let keepAlive: ReturnType<typeof setInterval>;

  return new Promise<Ending>((resolve, reject) => {
    async function sendChunk() {
      const { done, value } = await reader.read();
      port.postMessage(done ? 'end' : value);
      if (done) resolve('saved');
    }
    async function checkOnWorker() {
      if ((await ask(worker, { download: path })) === false)
        throw new Error('The browser stopped the download');
    }
    port.onmessage = ({ data }) =>
      data === 'more' ? void sendChunk().catch(reject) : resolve('cancelled');
    signal.addEventListener('abort', () => resolve('cancelled'));
    keepAlive = setInterval(() => void checkOnWorker().catch(reject), KEEP_ALIVE_MS);
    document.body.append(frame);
  }).finally(() => {
    failUnlessEnded();
    stopListening();
    clearInterval(keepAlive);
    setTimeout(() => frame.remove(), DOWNLOAD_START_MS);
  });
}

/**
 * Downloads a stream as it is made, through the service worker. Where there is none, as on plain
 * HTTP, the browser gathers it into a Blob first.
 */
export async function saveStream(
  stream: ReadableStream<Uint8Array>,
  name: string,
  signal: AbortSignal,
): Promise<Ending> {
  const relay = await openRelay(name);
  if (signal.aborted) return 'cancelled';
  if (relay) return sendThrough(relay, stream, signal);
  const blob = await new Response(stream).blob();
  const uri = uriFor(blob);
  saveToDownloads({ uri, name, mime: blob.type });
  setTimeout(() => releaseUri(uri), DOWNLOAD_START_MS);
  return 'saved';
}
