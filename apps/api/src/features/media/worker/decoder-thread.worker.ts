import { fileTypes } from '@pgc/shared';
import type { DocumentFile, Preview, Task, TaskResult } from '../tasks';
import { renderHeic } from './heic';
import { collectIfHalfFull } from './memory';
import { identifyEncryptedOffice, identifyOffice, previewOffice, readOfficeText } from './office';
import { previewPdf, readPdfText, warmUpPdf } from './pdf';
import { previewPlainText, readPlainText } from './plain-text';
import { toSearchableText } from './text';

export type BlockingTask = Exclude<Task, { type: 'photo' | 'link-image' }>;

function preview({ path, mime }: DocumentFile): Promise<Preview> {
  if (mime === fileTypes.pdf.mime) return previewPdf(path);
  return mime === fileTypes.txt.mime ? previewPlainText(path) : previewOffice(path);
}

function readText({ path, mime }: DocumentFile): Promise<string> {
  if (mime === fileTypes.pdf.mime) return readPdfText(path);
  return mime === fileTypes.txt.mime ? readPlainText(path) : readOfficeText(path);
}

async function perform(task: BlockingTask): Promise<TaskResult> {
  switch (task.type) {
    case 'heic':
      return renderHeic(task.path);
    case 'office-type':
      return task.format === 'zip' ? identifyOffice(task.path) : identifyEncryptedOffice(task);
    case 'preview':
      return preview(task);
    case 'text':
      return { text: toSearchableText(await readText(task)) };
    case 'warm-up':
      return warmUpPdf();
  }
}

export default (task: BlockingTask) => perform(task).finally(() => setImmediate(collectIfHalfFull));
