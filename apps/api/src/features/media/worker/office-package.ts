import { posix } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MB } from '@pgc/shared';
import { getEncoding } from 'encoding-sniffer';
import { Parser } from 'htmlparser2';
import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import { readWhole } from './memory';

const END_RECORD_BYTES = 22;
const MAX_ENTRIES = 20_000;
/** No part is inflated beyond this, whatever its size. */
const PART_BYTES = 16 * MB;

export type Attributes = Record<string, string | undefined>;

/** Element names come without their namespace prefix, which writers choose freely. */
interface XmlHandler {
  open?: (name: string, attributes: Attributes) => void;
  text?: (text: string) => void;
  close?: (name: string) => void;
  isDone?: () => boolean;
}

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Some sites add stray bytes to a download, which Office forgives and the ZIP reader does not. */
function withoutTrailer(zip: Buffer): Buffer {
  const commentAt = zip.lastIndexOf('PK\x05\x06') + END_RECORD_BYTES;
  return zip.subarray(0, commentAt + zip.readUInt16LE(commentAt - 2));
}

/** The ZIP of XML parts that a DOCX, XLSX or PPTX is. Parts are named from its root: `/a/b.xml`. */
export class OfficePackage {
  private readonly entries = new Map<string, Entry>();

  private constructor(private readonly zip: ZipFile) {}

  static async open(path: string): Promise<OfficePackage> {
    // Names are never used as paths here, so they are taken unchecked, as bytes.
    const bytes = withoutTrailer(readWhole(path));
    const zip = await fromBufferPromise(bytes, { decodeStrings: false });
    if (zip.entryCount > MAX_ENTRIES) throw new Error('Too many parts');
    const office = new OfficePackage(zip);
    for await (const entry of zip.eachEntry()) {
      const name = entry.fileNameRaw.toString().replaceAll('\\', '/').toLowerCase();
      office.entries.set(posix.resolve('/', name), entry);
    }
    return office;
  }

  /** Null when the part is missing or outsize. */
  async read(part: string): Promise<Buffer | null> {
    const entry = this.entries.get(part.toLowerCase());
    if (!entry || entry.uncompressedSize > PART_BYTES) return null;
    return buffer(await this.zip.openReadStreamPromise(entry));
  }

  /** Streams a part through `handler`. A missing part is an empty one. */
  async parse(part: string, { open, text, close, isDone }: XmlHandler): Promise<void> {
    const entry = this.entries.get(part.toLowerCase());
    if (!entry || isDone?.()) return;
    const parser = new Parser(
      {
        onopentag: (name, attributes) => open?.(localName(name), attributes),
        ontext: text,
        onclosetag: (name) => close?.(localName(name)),
      },
      { xmlMode: true },
    );
    const chunks: AsyncIterable<Buffer> = await this.zip.openReadStreamPromise(entry);
    let decoder;
    let size = 0;
    for await (const chunk of chunks) {
      decoder ??= new TextDecoder(getEncoding(chunk, { defaultEncoding: 'utf-8' }));
      parser.write(decoder.decode(chunk, { stream: true }));
      if ((size += chunk.length) > PART_BYTES || isDone?.()) break;
    }
  }

  /** The attributes of a part's elements of one name. */
  async find(part: string, wanted: string): Promise<Attributes[]> {
    const found: Attributes[] = [];
    await this.parse(part, {
      open: (name, attributes) => name === wanted && found.push(attributes),
      isDone: () => found.length > MAX_ENTRIES,
    });
    return found;
  }

  /** The parts that a part, or `/`, refers to. `type` is the last word of the relationship's. */
  async relatedTo(part: string) {
    const { dir, base } = posix.parse(part);
    const links = await this.find(posix.join(dir, '_rels', `${base}.rels`), 'Relationship');
    return links.map(({ Id: id, Type = '', Target = '' }) => ({
      id,
      type: posix.basename(Type),
      part: posix.resolve('/', dir, Target),
    }));
  }

  /** The parts that `elements` of `part` point at, in their order. */
  async resolve(part: string, elements: Attributes[]): Promise<string[]> {
    const parts = new Map((await this.relatedTo(part)).map((link) => [link.id, link.part]));
    return elements.flatMap((attributes) => {
      const [, id] = Object.entries(attributes).find(([name]) => name.endsWith(':id')) ?? [];
      return parts.get(id) ?? [];
    });
  }

  async partsOfType(part: string, ...types: string[]): Promise<string[]> {
    const links = await this.relatedTo(part);
    return links.filter(({ type }) => types.includes(type)).map((link) => link.part);
  }
}

/** Reads about `length` characters of the document whose main part is `main`. */
export type OfficeReader = (
  office: OfficePackage,
  main: string,
  length: number,
) => Promise<{ text: string; pageCount?: number }>;
