import type { FileCache } from '../attachments/file-cache';
import type { LocalFiles } from '../attachments/local-files';
import type { Uploader } from '../attachments/uploader';
import type { Device } from '../native/ports';
import type { Chats } from '../sync/chats';
import type { SyncContext } from '../sync/context';
import type { UnsentWork } from './unsent-work';

export interface OutboxContext extends SyncContext {
  device: Device;
  /** The account's storage prefix, which also names its locks. */
  prefix: string;
  work: UnsentWork;
  chats: Chats;
  localFiles: LocalFiles;
  uploader: Uploader;
  fileCache: FileCache;
}
