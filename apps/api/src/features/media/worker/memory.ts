import { closeSync, openSync, readSync } from 'node:fs';
import { limits } from '@pgc/shared';
import { DECODER_MEMORY_BYTES } from '../tasks';

let readBuffer: Buffer | undefined;

/** Valid until the thread's next call. A fresh buffer would double the time that a PDF takes. */
export function readWhole(path: string): Buffer {
  readBuffer ??= Buffer.allocUnsafeSlow(limits.uploadBytes);
  const file = openSync(path, 'r');
  try {
    return readBuffer.subarray(0, readSync(file, readBuffer));
  } finally {
    closeSync(file);
  }
}

/** Pixels lie outside the JavaScript heap, so the collector would let them pile up. */
export function collectIfHalfFull(): void {
  if (process.memoryUsage.rss() > DECODER_MEMORY_BYTES / 2) globalThis.gc?.();
}
