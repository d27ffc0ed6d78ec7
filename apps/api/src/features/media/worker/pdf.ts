import type { PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium';
import { DOCUMENT_TEXT_LENGTH, SECOND } from '@pgc/shared';
import type { Preview } from '../tasks';
import { readWhole } from './memory';
import { makeThumbnail, THUMBNAIL_EDGE } from './photo';
import { SAMPLE_PDF } from './sample-pdf';

const TEXT_PAGES = 300;
const TEXT_TIME_MS = 20 * SECOND;

let library: PDFiumLibrary | undefined;

async function withPdf<Result>(
  bytes: Buffer,
  work: (document: PDFiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  library ??= await (await import('@hyzyla/pdfium')).PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(bytes);
    try {
      return await work(document);
    } finally {
      document.destroy();
    }
  } catch (error) {
    // After a trap its memory can't be trusted with the next document.
    if (error instanceof Error && /^(?:Runtime|Range)Error$/.test(error.name)) library = undefined;
    throw error;
  }
}

async function renderFirstPage(document: PDFiumDocument): Promise<Preview> {
  // Before the page loads, so that fields saved without a drawing of their answer get one.
  document.initializeFormFields();
  const page = document.getPage(0);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = THUMBNAIL_EDGE / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    render: 'bitmap',
    renderFormFields: true,
  });
  const pixels = { data, info: { width, height, channels: 4 } } as const;
  const { thumbnail, thumbhash } = await makeThumbnail(pixels);
  return { thumbnail, thumbhash, pageCount: document.getPageCount() };
}

function readPages(document: PDFiumDocument): string {
  const pageCount = Math.min(document.getPageCount(), TEXT_PAGES);
  const deadline = performance.now() + TEXT_TIME_MS;
  let text = '';
  for (let index = 0; index < pageCount; index++) {
    text += `${document.getPage(index).getText()}\n`;
    if (text.length >= DOCUMENT_TEXT_LENGTH || performance.now() > deadline) break;
  }
  return text;
}

export const previewPdf = (path: string) => withPdf(readWhole(path), renderFirstPage);

export const warmUpPdf = () => withPdf(SAMPLE_PDF, renderFirstPage);

/** The library cannot close a page that it has not drawn, so the next document gets a new one. */
export const readPdfText = (path: string) =>
  withPdf(readWhole(path), readPages).finally(() => (library = undefined));
