import { writeFile } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { unescape } from 'node:querystring';
import { extensionOf, fileTypes, nameForType } from '@pgc/shared';
import { parse as parseDisposition } from 'content-disposition';
import type { Context } from '../../context';
import { previewDocument } from '../media/examine';
import { withScratch } from '../media/scratch';
import { toCardImage } from './card-image';
import type { Resource } from './fetch-resource';

const { mime } = fileTypes.pdf;

/** The link's own name comes before that of a redirect, which is often a storage key. */
export function pdfName(asked: URL, { url, disposition }: Resource): string {
  const given = disposition && parseDisposition(disposition).parameters.filename;
  const inPaths = [asked, url].map(({ pathname }) => unescape(posix.basename(pathname)));
  const inPath = inPaths.find((name) => extensionOf(name) === 'pdf') ?? inPaths.at(-1);
  return nameForType(given || inPath || '', mime);
}

export async function renderFirstPage(ctx: Context, pdf: Buffer) {
  const { thumbnail } = await withScratch(ctx, async (folder) => {
    const path = join(folder, 'linked.pdf');
    await writeFile(path, pdf);
    return previewDocument(ctx, { path, mime });
  });
  return thumbnail ? toCardImage(Buffer.from(thumbnail)) : null;
}
