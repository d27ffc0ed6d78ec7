import type { FileCache } from '../attachments/file-cache';
import type { LocalFiles } from '../attachments/local-files';
import type { Uploader } from '../attachments/uploader';
import type { Device } from '../native/ports';
import type { Chats } from '../sync/chats';
import type { SyncContext } from '../sync/context';
import type { Lists } from '../sync/lists';
import type { UnsentWork } from './unsent-work';
import type { Uploads } from './uploads';

/** What the Outbox is given. Its `api` must not repeat requests, since each try is counted. */
export interface OutboxParts extends SyncContext {
  device: Device;
  /** The account's storage prefix, which also names its locks. */
  prefix: string;
  userId: string;
  work: UnsentWork;
  chats: Chats;
  lists: Lists;
  localFiles: LocalFiles;
  uploader: Uploader;
  fileCache: FileCache;
  wantsLinkPreviews: () => boolean;
}

export interface OutboxContext extends OutboxParts {
  uploads: Uploads;
}
