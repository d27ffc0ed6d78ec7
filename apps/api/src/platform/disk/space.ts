import { statfs } from 'node:fs/promises';
import { MB } from '@pgc/shared';
import { ApiError } from '../errors';
import type { Settings } from '../settings/settings';

/** The embedded database's log alone can grow by 80 MB. */
const DEFAULT_RESERVE = { shareOfDisk: 0.05, least: 100 * MB, most: 500 * MB };
/** The database adds to its log in steps of this size, and stops when it cannot. */
const LOG_SEGMENT_BYTES = 16 * MB;

export const DISK_FULL_CODES = /^(ENOSPC|EDQUOT|53100)$/;

type DiskSettings = Pick<Settings, 'dataDir' | 'diskReserveBytes'>;

/** The reserve is the room that files may not take, so that the database can go on. */
export async function diskSpace({ dataDir, diskReserveBytes }: DiskSettings) {
  const { bavail, blocks, bsize } = await statfs(dataDir);
  const { shareOfDisk, least, most } = DEFAULT_RESERVE;
  const free = bavail * bsize;
  const reserve = diskReserveBytes ?? Math.min(Math.max(blocks * bsize * shareOfDisk, least), most);
  return { free, reserve, forFiles: free - reserve, isFull: free < LOG_SEGMENT_BYTES };
}

export async function requireDiskSpace(settings: DiskSettings, bytes: number): Promise<void> {
  if ((await diskSpace(settings)).forFiles >= bytes) return;
  throw new ApiError(
    507,
    'storage_full',
    "The server's disk is nearly full, so it takes no photos or documents. Text still works. Tell whoever runs it.",
  );
}
