import { closeSync, openSync } from 'node:fs';
import { tryLock } from 'fs-native-extensions';

/**
 * Returns the way to unlock, or null when the lock is taken. The operating system holds it, so it
 * ends with the process however that dies.
 */
export function tryLockFile(path: string): (() => void) | null {
  const fd = openSync(path, 'a', 0o600);
  if (tryLock(fd)) return () => closeSync(fd);
  closeSync(fd);
  return null;
}
