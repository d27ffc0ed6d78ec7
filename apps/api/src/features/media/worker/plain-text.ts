import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { DOCUMENT_TEXT_LENGTH } from '@pgc/shared';
import { detect } from 'chardet';
import { decodeBuffer } from 'encoding-sniffer';
import type { Preview } from '../tasks';
import { EXCERPT_SOURCE_LENGTH, toExcerpt } from './text';

const MOST_BYTES_PER_CHARACTER = 3;

export async function readPlainText(path: string, length = DOCUMENT_TEXT_LENGTH): Promise<string> {
  const bytes = await buffer(
    createReadStream(path, { end: MOST_BYTES_PER_CHARACTER * length - 1 }),
  );
  return decodeBuffer(bytes, { userEncoding: detect(bytes) ?? undefined });
}

export async function previewPlainText(path: string): Promise<Preview> {
  return { excerpt: toExcerpt(await readPlainText(path, EXCERPT_SOURCE_LENGTH)) };
}
