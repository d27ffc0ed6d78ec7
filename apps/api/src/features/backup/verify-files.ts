import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { files } from '../../db/schema';
import { failSetup } from '../../platform/settings/setup-error';
import { withScratch } from '../media/scratch';
import { ExpectedFiles } from './expected-files';

const ROWS_AT_ONCE = 1000;

function tryWriting(ctx: Context): Promise<void> {
  return withScratch(ctx, async (folder) => {
    const key = `${randomUUID()}.probe`;
    await writeFile(join(folder, key), key);
    await ctx.blobs.put(key, join(folder, key));
    await ctx.blobs.remove([key]);
  });
}

/** Whether the store takes a file, and holds every file that the rows refer to. */
export async function verifyFiles(ctx: Context) {
  await tryWriting(ctx).catch(failSetup(ctx.settings.s3Url ? 'S3_URL' : 'DATA_DIR'));

  const expected = new ExpectedFiles();
  let count = 0;
  let lastId: string | undefined;
  do {
    const rows = await ctx.db
      .select({
        id: files.id,
        name: files.name,
        size: files.size,
        has_thumbnail: files.hasThumbnail,
      })
      .from(files)
      .where(lastId ? gt(files.id, lastId) : undefined)
      .orderBy(files.id)
      .limit(ROWS_AT_ONCE);
    expected.addFiles(rows);
    count += rows.length;
    lastId = rows.at(-1)?.id;
  } while (lastId);

  // A file that was deleted meanwhile is not missing.
  const { missing } = await expected.compareWith(ctx.blobs);
  const remaining = await ctx.db
    .select({ id: files.id })
    .from(files)
    .where(sql`${files.id} = any(${sql.param(missing.map(({ id }) => id))}::uuid[])`);
  const ids = new Set(remaining.map(({ id }) => id));
  return { count, missing: missing.filter(({ id }) => ids.has(id)).map(({ line }) => line) };
}
