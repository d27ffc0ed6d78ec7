import { SECOND } from '@pgc/shared';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { describeError } from '../api/request-error';
import type { BatchOutcome, Destination } from '../native/file-batch';
import { failed } from '../native/outcomes';
import type { CacheIndex } from './cache-index';
import { createFileFeed, type FeedProgress } from './file-feed';
import type { FileLoader } from './file-loader';
import { distinctFiles, type SentFile } from './sent-file';

/** A cached file is saved between the two halves of a double tap. */
const REPEAT_MS = SECOND;

export interface SaveRequest {
  /** A save waits for a lost connection. A share does not: its sheet would open out of the blue. */
  purpose: 'save' | 'share';
  files: readonly SentFile[];
  title: string;
}

export interface Saving extends FeedProgress, Pick<SaveRequest, 'purpose'> {
  key: string;
  count: number;
  cancel: () => void;
}

export interface SaveResult {
  outcome: BatchOutcome;
  count: number;
  /** The names of the files that the server no longer has, and of those that the device refused. */
  gone: string[];
  refused: string[];
}

/** Takes files out of the app: to the camera roll, a ZIP or the share sheet. */
export function createFileSaver(index: CacheIndex, loader: FileLoader) {
  const underWay = createStore<Saving[]>(() => []);
  const change = (edit: (all: Saving[]) => Saving[]) => underWay.setState(edit, true);
  let lastSaved = { key: '', at: 0 };

  const isRepeat = (key: string) =>
    underWay.getState().some((saving) => saving.key === key) ||
    (lastSaved.key === key && Date.now() - lastSaved.at < REPEAT_MS);

  function report(key: string, progress: FeedProgress) {
    const isNews = (one: Saving) => one.key === key && !shallow(one, { ...one, ...progress });
    if (underWay.getState().some(isNews))
      change((all) => all.map((one) => (one.key === key ? { ...one, ...progress } : one)));
  }

  /** Null for a repeated tap, which does nothing. */
  async function run(request: SaveRequest, destination: Destination): Promise<SaveResult | null> {
    const { purpose, title } = request;
    const files = distinctFiles(request.files);
    const count = files.length;
    const key = [purpose, ...files.map(({ id }) => id)].join();
    if (count === 0 || isRepeat(key)) return null;

    const controller = new AbortController();
    const { signal } = controller;
    const cancel = () => controller.abort();
    const feed = createFileFeed(index, loader, files, {
      signal,
      waits: purpose === 'save',
      onProgress: (progress) => report(key, progress),
    });
    const saving = { key, purpose, count, cancel, position: 1, percent: 0, setback: null };
    change((all) => [...all, saving]);

    async function deliver(): Promise<BatchOutcome> {
      await index.settled();
      const first = await feed.next();
      if (first) return destination(first, { title, count, signal, next: feed.next });
      return failed(`${count === 1 ? "This file isn't" : "These files aren't"} available any more`);
    }
    const outcome = await deliver().catch((error: unknown): BatchOutcome =>
      signal.aborted ? { status: 'cancelled' } : failed(describeError(error)),
    );
    cancel();
    feed.close();
    if (outcome.status === 'saved') lastSaved = { key, at: Date.now() };
    change((all) => all.filter((one) => one.key !== key));
    return { outcome, count, ...feed.missed };
  }

  return { underWay, run, stop: () => underWay.getState().forEach(({ cancel }) => cancel()) };
}
