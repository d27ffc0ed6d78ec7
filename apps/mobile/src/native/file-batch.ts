import type { DeviceFile, SaveOutcome, ShareOutcome } from './outcomes';

export interface BatchFile extends DeviceFile {
  sentAt: string;
  /** Lets the cache have its room back. Until then, or the batch's end, the file stays. */
  finish(result: 'taken' | 'refused'): Promise<void>;
}

/** Files on their way out of the app, which come to the device as they are asked for. */
export interface FileBatch {
  /** Names an archive of them. */
  title: string;
  count: number;
  signal: AbortSignal;
  /** Null after the last. Rejects once the batch is cancelled. */
  next(): Promise<BatchFile | null>;
}

export type BatchOutcome = SaveOutcome | ShareOutcome;

/** Takes a batch, whose `first` file is already here. */
export type Destination = (first: BatchFile, rest: FileBatch) => Promise<BatchOutcome>;
