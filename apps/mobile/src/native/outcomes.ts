import type { PickedFile } from './ports';

/** A permission is off. The message says which; only system settings can turn it on. */
export interface Denied {
  status: 'denied';
  message: string;
}

export interface Failed {
  status: 'failed';
  message: string;
}

/** A file in the app's own storage, with the name that other apps should see. */
export interface DeviceFile {
  uri: string;
  name: string;
  mime: string;
}

export type PickOutcome =
  { status: 'picked'; files: PickedFile[] } | { status: 'cancelled' } | Denied | Failed;

/** `for_reader`: the app has to show this file itself. */
export type OpenOutcome =
  { status: 'opened' } | { status: 'no_app' } | { status: 'for_reader' } | Failed;

export type SaveOutcome = { status: 'saved' } | Denied | Failed;

/** A browser without a share sheet copies text and downloads a file. */
export type ShareOutcome = { status: 'shared' | 'cancelled' | 'copied' | 'downloaded' } | Failed;

export const failed = (message: string): Failed => ({ status: 'failed', message });
