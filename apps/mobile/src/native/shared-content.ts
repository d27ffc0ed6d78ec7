import type { PickedFile } from './ports';

export interface SharedContent {
  text: string;
  files: PickedFile[];
}

/** What another app has shared into this one. It outlasts a restart, until it is removed. */
export interface IncomingShare extends SharedContent {
  remove(): Promise<void>;
}
