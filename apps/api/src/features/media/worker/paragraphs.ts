import type { OfficePackage, OfficeReader } from './office-package';

/** A second copy for old programs, text that was moved away, and a slide's number or date. */
const SKIPPED = new Set(['Fallback', 'moveFrom', 'fld']);

const SEPARATORS = new Map([
  ['p', '\n'],
  ['br', '\n'],
  ['cr', '\n'],
  ['tab', ' '],
  ['noBreakHyphen', '-'],
]);

/** Word and PowerPoint mark up text with the same element names. */
async function readParagraphs(office: OfficePackage, parts: string[], length: number) {
  let text = '';
  for (const part of parts) {
    let isInText = false;
    let skippedDepth = 0;
    await office.parse(part, {
      open(name) {
        if (SKIPPED.has(name)) skippedDepth++;
        isInText = name === 't' && skippedDepth === 0;
      },
      text(piece) {
        if (isInText) text += piece;
      },
      close(name) {
        if (SKIPPED.has(name)) skippedDepth--;
        isInText = false;
        text += SEPARATORS.get(name) ?? '';
      },
      isDone: () => text.length >= length,
    });
  }
  return text;
}

export const readDocx: OfficeReader = async (office, main, length) => {
  const margins = await office.partsOfType(main, 'header', 'footer', 'footnotes', 'endnotes');
  return { text: await readParagraphs(office, [main, ...margins], length) };
};

export const readPptx: OfficeReader = async (office, main, length) => {
  const slides = await office.resolve(main, await office.find(main, 'sldId'));
  let text = await readParagraphs(office, slides, length);
  for (const slide of slides) {
    if (text.length >= length) break;
    const notes = await office.partsOfType(slide, 'notesSlide');
    text += await readParagraphs(office, notes, length - text.length);
  }
  return { text, pageCount: slides.length };
};
