import { createReadStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline, type Transform } from 'node:stream';
import { createBrotliDecompress } from 'node:zlib';
import { extract, type Header } from 'tar-stream';

export type ArchiveEntries = AsyncGenerator<
  Header & { content: AsyncIterable<Uint8Array> },
  undefined
>;

/** Each entry's content must be read before the next entry is asked for. */
export async function* readArchive(path: string, decompress: Transform): ArchiveEntries {
  const archive = extract();
  // A failure anywhere in the pipeline also ends the loop below, with its error.
  pipeline(createReadStream(path), decompress, archive, () => {});
  for await (const entry of archive)
    yield { ...entry.header, content: entry as AsyncIterable<Uint8Array> };
}

/** Unpacks a `.tar.br` of our own making: its paths are trusted. */
export async function unpackArchive(path: string, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  for await (const { name, type, content } of readArchive(path, createBrotliDecompress())) {
    if (type === 'directory') await mkdir(join(folder, name), { recursive: true });
    else await writeFile(join(folder, name), content);
  }
}
