import { formatSize } from '@pgc/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepareSql } from '../../db/prepared';
import { files, uploadPieces } from '../../db/schema';
import { single } from '../../db/single';
import { ApiError } from '../../platform/errors';

const bytesIn = (table: typeof files | typeof uploadPieces) =>
  sql`(select coalesce(sum(size), 0) from ${table} where uploader_id = ${sql.placeholder('userId')})`;

const bytesUsed = prepareSql<{ used: string }>(
  'bytes_used',
  sql`select ${bytesIn(files)} + ${bytesIn(uploadPieces)} as used`,
);

/** Call it in the transaction that adds the bytes: its lock makes an account's uploads take turns. */
export async function requireRoom(tx: Db, userId: string, addedBytes: number, quota: number) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`quota:${userId}`}, 0))`);
  const { used } = single(await bytesUsed(tx, { userId }));
  if (Number(used) + addedBytes <= quota) return;
  throw new ApiError(
    413,
    'quota_exceeded',
    `Your ${formatSize(quota)} of storage on this server is full. Delete some of your photos or documents to make room.`,
  );
}
