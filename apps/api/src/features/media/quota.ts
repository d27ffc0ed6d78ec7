import { formatSize } from '@pgc/shared';
import { eq, sql, sum } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { files, uploadPieces } from '../../db/schema';
import { ApiError } from '../../platform/errors';

async function bytesIn(tx: Db, table: typeof files | typeof uploadPieces, userId: string) {
  const [row] = await tx
    .select({ bytes: sum(table.size) })
    .from(table)
    .where(eq(table.uploaderId, userId));
  return Number(row?.bytes ?? 0);
}

/** Call it in the transaction that adds the bytes: its lock makes an account's uploads take turns. */
export async function requireRoom(tx: Db, userId: string, addedBytes: number, quota: number) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`quota:${userId}`}, 0))`);
  const used = (await bytesIn(tx, files, userId)) + (await bytesIn(tx, uploadPieces, userId));
  if (used + addedBytes <= quota) return;
  throw new ApiError(
    413,
    'quota_exceeded',
    `Your ${formatSize(quota)} of storage on this server is full. Delete some of your photos or documents to make room.`,
  );
}
