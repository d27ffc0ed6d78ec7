import { closeSync, openSync } from 'node:fs';
import { createRequire } from 'node:module';
import { SetupError } from '../settings/setup-error';

interface LockLibrary {
  tryLock: (fd: number) => boolean;
}

/** Loaded on use, since loading throws on a system that it has no build for. */
function loadLibrary(): LockLibrary {
  try {
    return createRequire(import.meta.url)('fs-native-extensions') as LockLibrary;
  } catch {
    throw new SetupError(
      'This system is not supported. The server needs x64 or arm64, and macOS, Windows or a Linux with glibc, such as Debian or Ubuntu. Alpine has no glibc: in a container, use node:22-slim.',
    );
  }
}

/**
 * Returns the way to unlock, or null when the lock is taken. The operating system holds it, so it
 * ends with the process however that dies.
 */
export function tryLockFile(path: string): (() => void) | null {
  const { tryLock } = loadLibrary();
  const fd = openSync(path, 'a', 0o600);
  if (tryLock(fd)) return () => closeSync(fd);
  closeSync(fd);
  return null;
}
