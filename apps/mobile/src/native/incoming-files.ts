import type { PickedFile, Unsubscribe } from './ports';

interface IncomingFileHandlers {
  onFiles: (files: PickedFile[]) => void;
  onDragging?: (over: boolean) => void;
}

/** Files that are pasted or dropped. On a phone, files come only from the pickers. */
export const onIncomingFiles: (handlers: IncomingFileHandlers) => Unsubscribe = () => () => {};
