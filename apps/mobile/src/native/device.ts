import { background } from './background';
import { files } from './file-storage';
import { acceptLanguage } from './languages';
import { newId } from './new-id';
import { notifier } from './notifications';
import { openSocket } from './open-socket';
import { tabStorage } from './page';
import { photos } from './photo-resizer';
import type { Device } from './ports';
import { secrets } from './secrets';
import { allowsPlainHttp } from './server-address';
import { foreground, online } from './signals';
import { storage } from './storage';
import { tabs } from './tabs';

export const device: Device = {
  storage,
  secrets,
  files,
  photos,
  notifier,
  background,
  online,
  foreground,
  tabs,
  tabStorage,
  allowsPlainHttp,
  acceptLanguage,
  newId,
  openSocket,
};
