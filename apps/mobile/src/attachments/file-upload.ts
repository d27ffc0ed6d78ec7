import {
  firstGap,
  limits,
  mergeRanges,
  type Attachment,
  type ByteRange,
  type UploadStatus,
} from '@pgc/shared';
import { serverAnswered } from '../api/request-error';
import type { LocalFile } from './local-file';
import type { PieceScheduler, PieceSource, StartedPiece } from './piece-scheduler';
import { wentUnanswered, type UploadRequests } from './upload-requests';

/** One more than none, since a proxy that buffers requests loses the whole of a cut piece. */
const FRUITLESS_ROUNDS = 2;
/** A piece grows this much rather than leave a scrap for one more request. */
const STRETCH = 1.25;

export interface FileUploadOptions {
  lane: string;
  signal: AbortSignal;
  onProgress?: (sentBytes: number) => void;
}

/** Sending, from one look at what the server holds until something goes wrong. */
interface Round {
  failure?: { error: unknown };
  end: () => void;
}

const bytesIn = (ranges: ByteRange[]) =>
  mergeRanges(ranges).reduce((sum, [start, end]) => sum + end - start, 0);

/** Sends whatever the server lacks of one file, through cuts, for as long as that gets further. */
export function createFileUpload(
  requests: Pick<UploadRequests, 'askStatus' | 'sendPiece'>,
  scheduler: PieceScheduler,
  file: LocalFile,
  { lane, signal, onProgress }: FileUploadOptions,
) {
  /** The pieces in flight, and how much of each has left. */
  const sending = new Map<ByteRange, number>();
  let stored: ByteRange[] = [];
  let attachment: Attachment | null = null;
  let round: Round | undefined;
  let reported = 0;

  function reportProgress() {
    const left = [...sending].map(([[start], bytes]): ByteRange => [start, start + bytes]);
    const sent = attachment ? file.size : bytesIn([...stored, ...left]);
    if (sent > reported && !signal.aborted) onProgress?.((reported = sent));
  }

  function record(status: UploadStatus, known: ByteRange[]) {
    attachment ??= status.attachment;
    stored = mergeRanges([...known, [0, status.received], ...(status.ahead ?? [])]);
    reportProgress();
  }

  async function send(range: ByteRange, ofRound: Round): StartedPiece['fate'] {
    sending.set(range, 0);
    try {
      const status = await requests.sendPiece(file, range, signal, (bytes) => {
        if (sending.has(range)) sending.set(range, bytes);
        reportProgress();
      });
      // Answers can pass each other, so one never takes back what another has said.
      record(status, stored);
      return 'stored';
    } catch (error) {
      if (!ofRound.failure || wentUnanswered(ofRound.failure.error)) ofRound.failure = { error };
      return wentUnanswered(error) && !signal.aborted ? 'lost' : 'other';
    } finally {
      sending.delete(range);
      if (attachment || (sending.size === 0 && (ofRound.failure || !nextGap()))) ofRound.end();
    }
  }

  const nextGap = () => firstGap([...stored, ...sending.keys()], [0, file.size]);

  const startPiece: PieceSource = (bytes) => {
    if (attachment || signal.aborted) return 'none';
    if (!round || round.failure) return 'wait';
    const gap = nextGap();
    if (!gap) return 'none';
    const [start, gapEnd] = gap;
    const fits = gapEnd - start <= Math.min(bytes * STRETCH, limits.uploadPieceBytes);
    const end = fits ? gapEnd : start + bytes;
    return { bytes: end - start, fate: send([start, end], round) };
  };

  /** Rejects only with what asking the server and going on cannot mend. */
  async function sendWhatIsMissing() {
    // A server that stopped after storing the last piece puts the file together at any repeat.
    if (!nextGap()) stored = [[0, file.size - 1]];
    const current: Round = { end: () => undefined };
    await new Promise<void>((resolve) => {
      current.end = () => resolve();
      if (signal.aborted) return resolve();
      signal.addEventListener('abort', current.end);
      round = current;
      scheduler.startDue();
    });
    round = undefined;
    signal.removeEventListener('abort', current.end);
    if (attachment) return;
    if (signal.aborted) throw new Error('Cancelled');
    const error = current.failure?.error;
    // A conflict means that the earlier pieces are gone.
    if (!wentUnanswered(error) && !serverAnswered(error, 409)) throw error;
  }

  const ask = async () => record(await requests.askStatus(file.id, signal), []);
  const storedBytes = () => bytesIn(stored);

  return {
    storedBytes,
    /** Finds out what an earlier try has stored. */
    ask,
    /** Gives up its place in the lane, which it holds from its creation. */
    leave: scheduler.add(lane, startPiece),
    async finish(): Promise<Attachment> {
      for (let fruitless = 0; !attachment;) {
        if (fruitless === FRUITLESS_ROUNDS) throw new Error('The upload gets no further');
        const before = storedBytes();
        await sendWhatIsMissing();
        if (attachment) break;
        const answered = storedBytes();
        await ask();
        scheduler.recovered(storedBytes() - answered);
        fruitless = storedBytes() > before ? 0 : fruitless + 1;
      }
      return attachment;
    },
  };
}
