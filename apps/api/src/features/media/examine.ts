import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { checkFile, FILE_HEAD_BYTES, type FileRefusal } from '@pgc/shared';
import type { Context } from '../../context';
import { ApiError } from '../../platform/errors';
import type { ScratchFile } from './scratch';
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

/** Decides from its bytes what an upload is, and makes what is stored with it or in its place. */
export async function examine(ctx: Context, name: string, file: ScratchFile) {
  const { format, kind, mime } = await checkStart(name, file);
  if (format === 'txt') return { kind, mime };

  const result = await runTask({ type: 'upload', format, path: file.path, expectedMime: mime });
  if ('refusal' in result) throw refuse(result.refusal);
  if (!('failure' in result)) return { kind, ...result };

  ctx.log.info({ format, reason: result.failure }, 'An upload could not be read');
  // A PDF that needs a password, or that defeats our renderer, still opens in a viewer.
  if (format === 'pdf') return { kind, mime };
  throw refuse({ code: 'damaged_file', message: `This ${kind} is damaged or incomplete` });
}
