import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { checkFile, FILE_HEAD_BYTES, type FileFormat, type FileRefusal } from '@pgc/shared';
import type { Context } from '../../context';
import { ApiError } from '../../platform/errors';
import type { ScratchFile } from './scratch';
import {
  OUT_OF_MEMORY,
  OUT_OF_TIME,
  tooLargeToConvert,
  type DocumentFile,
  type Preview,
  type TaskResult,
} from './tasks';
import { runTask } from './workers';

const statusOf: Record<FileRefusal['code'], number> = {
  empty_file: 400,
  too_large: 413,
  too_many_pixels: 413,
  unsupported_type: 415,
  damaged_file: 415,
};

export const refuse = ({ code, message }: FileRefusal) =>
  new ApiError(statusOf[code], code, message, { field: 'file' });

export async function checkStart(name: string, { path, size }: ScratchFile) {
  const head = await buffer(createReadStream(path, { end: FILE_HEAD_BYTES - 1 }));
  const check = checkFile({ name, size, head });
  if (!check.ok) throw refuse(check);
  return check;
}

/** A document that needs a password, or that defeats our readers, still opens in a viewer. */
export async function previewDocument(ctx: Context, document: DocumentFile): Promise<Preview> {
  const result = await runTask({ type: 'preview', ...document });
  if (!('failure' in result)) return result;
  ctx.log.info({ mime: document.mime, reason: result.failure }, 'A document got no preview');
  return {};
}

async function identify(format: FileFormat, { path, mime }: DocumentFile) {
  switch (format) {
    case 'pdf':
    case 'txt':
      return { mime };
    case 'zip':
    case 'compound':
      return runTask({ type: 'office-type', format, path, mime });
    case 'heic':
      return runTask({ type: 'heic', path });
    default:
      return runTask({ type: 'photo', format, path });
  }
}

/** Decides from its bytes what an upload is, and makes what is stored with it or in its place. */
export async function examine(ctx: Context, name: string, file: ScratchFile) {
  const { format, kind, mime } = await checkStart(name, file);
  const { path } = file;
  const result: TaskResult<'photo'> = await identify(format, { path, mime });
  if ('refusal' in result) throw refuse(result.refusal);
  if ('failure' in result) {
    ctx.log.info({ format, reason: result.failure }, 'An upload could not be read');
    throw refuse(
      kind === 'photo' && [OUT_OF_MEMORY, OUT_OF_TIME].includes(result.failure)
        ? tooLargeToConvert
        : { code: 'damaged_file', message: `This ${kind} is damaged or incomplete` },
    );
  }
  if (kind === 'photo' || format === 'compound') return { kind, ...result };
  return { kind, ...result, ...(await previewDocument(ctx, { path, mime: result.mime })) };
}
