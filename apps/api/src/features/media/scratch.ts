import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context';

export interface ScratchFile {
  path: string;
  size: number;
}

/** Gives `work` a folder of its own, which is gone afterwards whatever happened. */
export async function withScratch<Result>(ctx: Context, work: (folder: string) => Promise<Result>) {
  const folder = await mkdtemp(join(ctx.scratchDir, 'file-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true, maxRetries: 3 }));
}
