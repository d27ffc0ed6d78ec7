import { toPickedFiles } from './browser/blob-uris';
import { listen } from './browser/listen';
import type * as Phone from './incoming-files';

/** Office apps copy a picture of the selection along with its text. The text is what was meant. */
const isCopiedText = ({ types }: DataTransfer) =>
  types.includes('text/plain') && types.includes('text/html');

export const onIncomingFiles: typeof Phone.onIncomingFiles = ({ onFiles, onDragging }) => {
  function take(event: Event, data: DataTransfer | null) {
    if (!data?.files.length) return;
    event.preventDefault();
    onFiles(toPickedFiles(data.files));
  }

  return listen(document, {
    paste(event: ClipboardEvent) {
      if (event.clipboardData && !isCopiedText(event.clipboardData))
        take(event, event.clipboardData);
    },
    dragover(event: DragEvent) {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      onDragging?.(true);
    },
    dragleave(event: DragEvent) {
      if (!event.relatedTarget) onDragging?.(false);
    },
    drop(event: DragEvent) {
      onDragging?.(false);
      take(event, event.dataTransfer);
    },
  });
};
