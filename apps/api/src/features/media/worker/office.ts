import {
  DOCUMENT_TEXT_LENGTH,
  fileTypes,
  officeFormats,
  sniffFormat,
  unsupportedType,
} from '@pgc/shared';
import type { DocumentFile, Preview, Refused, Rendition } from '../tasks';
import { readWhole } from './memory';
import { OfficePackage } from './office-package';
import { readDocx, readPptx } from './paragraphs';
import { renderThumbnail } from './photo';
import { readXlsx } from './spreadsheet';
import { EXCERPT_SOURCE_LENGTH, toExcerpt } from './text';

const readers = { docx: readDocx, xlsx: readXlsx, pptx: readPptx };

/** The type of the main part tells Word from Excel, and both from their macro-enabled kin. */
async function findMainPart(office: OfficePackage) {
  const declared = await office.find('/[Content_Types].xml', 'Override');
  const defaults = await office.find('/[Content_Types].xml', 'Default');
  for (const { ContentType, PartName } of [...declared, ...defaults]) {
    const format = officeFormats.find((one) => ContentType === `${fileTypes[one].mime}.main+xml`);
    if (!format) continue;
    const [part = ''] = PartName ? [PartName] : await office.partsOfType('/', 'officeDocument');
    return { format, part };
  }
  return null;
}

async function readContent(office: OfficePackage, length: number) {
  const main = await findMainPart(office);
  if (!main) throw new Error('No main part');
  return readers[main.format](office, main.part, length);
}

/** Word for Windows saves its thumbnail as a metafile, which is passed over. */
async function readOwnThumbnail(office: OfficePackage): Promise<Preview | null> {
  const [part = ''] = await office.partsOfType('/', 'thumbnail');
  const bytes = await office.read(part);
  if (!bytes || !['jpeg', 'png'].includes(sniffFormat(bytes, '') ?? '')) return null;
  const picture = await renderThumbnail(bytes).catch(() => null);
  if (!picture || 'refusal' in picture) return null;
  return { thumbnail: picture.thumbnail, thumbhash: picture.thumbhash };
}

export async function identifyOffice(path: string): Promise<Rendition | Refused> {
  const main = await findMainPart(await OfficePackage.open(path));
  return main ? { mime: fileTypes[main.format].mime } : { refusal: unsupportedType };
}

/** Encryption hides which Office format it is, so the name's word is taken for that. */
export function identifyEncryptedOffice(file: DocumentFile): Rendition | Refused {
  const bytes = readWhole(file.path);
  const isEncrypted = bytes.includes(Buffer.from('EncryptedPackage', 'utf16le'));
  return isEncrypted ? { mime: file.mime } : { refusal: unsupportedType };
}

export async function previewOffice(path: string): Promise<Preview> {
  const office = await OfficePackage.open(path);
  const { text, pageCount } = await readContent(office, EXCERPT_SOURCE_LENGTH);
  const preview = (await readOwnThumbnail(office)) ?? { excerpt: toExcerpt(text) };
  return { ...preview, pageCount: pageCount || undefined };
}

export async function readOfficeText(path: string): Promise<string> {
  const { text } = await readContent(await OfficePackage.open(path), DOCUMENT_TEXT_LENGTH);
  return text;
}
