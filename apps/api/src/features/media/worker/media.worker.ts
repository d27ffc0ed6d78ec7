import { closeSync, openSync, readSync } from 'node:fs';
import { limits } from '@pgc/shared';
import sharp from 'sharp';
import type { Task, TaskResult } from '../tasks';
import { renderHeic } from './heic';
import { identifyEncryptedOffice, identifyOfficeZip } from './office';
import { renderPdf } from './pdf';
import { renderLinkImage, renderPhoto } from './photo';

// No picture is seen twice, and the cache would hold scratch files open.
sharp.cache(false);

/** One for all of a thread's tasks: fresh buffers of this size pile up before they are collected. */
const readBuffer = Buffer.allocUnsafeSlow(limits.uploadBytes);

function readWhole(path: string): Buffer {
  const file = openSync(path, 'r');
  try {
    return readBuffer.subarray(0, readSync(file, readBuffer));
  } finally {
    closeSync(file);
  }
}

async function perform(task: Task): Promise<TaskResult> {
  if (task.type === 'link-image') return renderLinkImage(task.bytes);
  switch (task.format) {
    case 'heic':
      return renderHeic(readWhole(task.path));
    case 'pdf':
      return renderPdf(readWhole(task.path));
    case 'zip':
      return identifyOfficeZip(readWhole(task.path));
    case 'compound':
      return identifyEncryptedOffice(readWhole(task.path), task.expectedMime);
    default:
      return renderPhoto(task.path, task.format === 'png');
  }
}

export default (task: Task): Promise<TaskResult> =>
  perform(task).catch((error: unknown) => ({ failure: String(error) }));
