import type { PDFiumLibrary } from '@hyzyla/pdfium';
import { fileTypes } from '@pgc/shared';
import type { Rendition } from '../tasks';
import { makeThumbnail, THUMBNAIL_EDGE } from './photo';

let library: PDFiumLibrary | undefined;

export async function renderPdf(bytes: Buffer): Promise<Rendition> {
  library ??= await (await import('@hyzyla/pdfium')).PDFiumLibrary.init();
  try {
    return await renderFirstPage(library, bytes);
  } catch (error) {
    // After a trap its memory can't be trusted with the next document.
    if (error instanceof Error && /^(?:Runtime|Range)Error$/.test(error.name)) library = undefined;
    throw error;
  }
}

async function renderFirstPage(pdfium: PDFiumLibrary, bytes: Buffer): Promise<Rendition> {
  const document = await pdfium.loadDocument(bytes);
  try {
    const page = document.getPage(0);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = THUMBNAIL_EDGE / Math.max(originalWidth, originalHeight);
    const { data, width, height } = await page.render({
      width: Math.max(1, Math.round(originalWidth * scale)),
      height: Math.max(1, Math.round(originalHeight * scale)),
      render: 'bitmap',
    });
    const firstPage = await makeThumbnail({ data, info: { width, height, channels: 4 } });
    return {
      mime: fileTypes.pdf.mime,
      pageCount: document.getPageCount(),
      thumbnail: firstPage.thumbnail,
      thumbhash: firstPage.thumbhash,
    };
  } finally {
    document.destroy();
  }
}
