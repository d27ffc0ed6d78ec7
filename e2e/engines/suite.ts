import { test } from 'vitest';
import type { Driver } from './driver';
import { mainFlow, zipFlow } from './flows';
import { scenesIn } from './scenes';
import { leftPageFlow, lostStorageFlow } from './storage-flows';

export function testEngine(engine: string, startBrowser: () => Promise<Driver>) {
  const newScene = scenesIn(engine, startBrowser);
  test.each([
    ['losing IndexedDB loses nothing that was typed, attached or sent', lostStorageFlow],
    ['another address opens just after signing in, or in mid-write', leftPageFlow],
    ['a selection is streamed as one ZIP', zipFlow],
    // Last, since it leaves another tab in front.
    ['links, photos and PDFs are sent and opened, across a cut and a restart', mainFlow],
  ])('%s', async (_, flow) => flow(await newScene()));
}
