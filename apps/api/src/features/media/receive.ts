import { writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import type {} from '@fastify/multipart';
import { limits, MB, MINUTE, SECOND, tooLarge, UploadFields } from '@pgc/shared';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { requireDiskSpace } from '../../platform/disk/space';
import { ApiError, invalid } from '../../platform/errors';
import { checkStart, refuse } from './examine';
import type { ScratchFile } from './scratch';

export type ReceivedUpload = UploadFields & { name: string; file: ScratchFile };

const FORM_LIMITS = { fileSize: limits.uploadBytes + 1, fieldSize: 16_384, parts: 16 };
const LINGER_MS = 10 * SECOND;
const DECODING_WAIT_MS = 15 * MINUTE;

/**
 * Closing a socket with unread data resets it, and the client then never sees why it was refused.
 * So the rest of the body is thrown away for a while first.
 */
function discardRest(body: IncomingMessage): void {
  if (body.readableEnded || body.destroyed) return;
  const timer = setTimeout(() => body.destroy(), LINGER_MS).unref();
  body.once('close', () => clearTimeout(timer));
  body.unpipe().resume();
}

/** Streams the form's one file into `folder`. */
export async function receiveUpload(
  ctx: Context,
  request: FastifyRequest,
  folder: string,
): Promise<ReceivedUpload> {
  const fields = new Map<string, unknown>();
  const file = { path: join(folder, 'upload'), size: 0 };
  const partNames: string[] = [];

  /** A video would be refused at any size, so its type is the better reason. */
  async function refuseOversize(): Promise<never> {
    const name = UploadFields.shape.name.safeParse(fields.get('name')).data || partNames[0];
    await checkStart(name ?? '', { path: file.path, size: limits.uploadBytes });
    throw refuse(tooLarge(null, limits.uploadBytes));
  }

  async function* readForm() {
    let roomFor = 0;
    try {
      // The parser would wait for ever for an end that has already passed.
      if (request.raw.destroyed) throw invalid('The upload was cut off');
      for await (const part of request.parts({ limits: FORM_LIMITS })) {
        if (part.type === 'field') {
          if (part.valueTruncated) throw invalid('A field of this upload is too long');
          fields.set(part.fieldname, part.value);
          continue;
        }
        if (partNames.push(part.filename || '') > 1) throw invalid('Send one file in each request');
        for await (const chunk of part.file as AsyncIterable<Buffer>) {
          file.size += chunk.length;
          if (file.size > limits.uploadBytes) await refuseOversize();
          // Asked as the file grows, since other uploads are filling the disk too.
          for (; roomFor < file.size; roomFor += MB) await requireDiskSpace(ctx.settings, MB);
          yield chunk;
        }
      }
    } catch (error) {
      // A piece says where it belongs, so whatever arrived before a cut is a shorter piece.
      if (request.raw.readableAborted && fields.has('total_size') && file.size > 0) return;
      throw error instanceof ApiError ? error : invalid('Send the file as a whole multipart form');
    }
  }

  try {
    await writeFile(file.path, readForm());
  } catch (error) {
    discardRest(request.raw);
    throw error;
  }

  const [partName] = partNames;
  if (partName === undefined) throw invalid('Choose a file to upload', 'file');
  const { data, error } = UploadFields.safeParse(Object.fromEntries(fields));
  if (error) {
    const field = String(error.issues[0]?.path[0]);
    throw invalid(`The ${field} of this upload is not valid`, field);
  }

  // From here the client waits for us, perhaps behind other photos, so its silence is no stall.
  request.raw.setTimeout(DECODING_WAIT_MS);
  return { ...data, name: data.name || partName, file };
}
