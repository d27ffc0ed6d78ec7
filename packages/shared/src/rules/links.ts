import { isBareDomain } from './bare-domains';
import { HOST, trimHost } from './hosts';
import { findLinkEnd } from './link-end';

export interface FoundLink {
  start: number;
  /** Exclusive. Both ends count UTF-16 units, as `slice` does. */
  end: number;
  /** Always has a scheme, in lower case. */
  url: string;
}

/** The start of an address. One with no `scheme` is not to be opened, nor is any part of it. */
interface Head {
  start: number;
  hostStart: number;
  hostEnd: number;
  scheme?: string;
}

const NAME = new RegExp(`(?![_-])${HOST}`, 'gu');
/** After a scheme the first label may mix scripts, since it cannot be a word of the sentence. */
const HOST_AFTER_SCHEME = new RegExp(
  `\\[[\\da-fA-F:.]{2,45}\\]|(?:www\\.)?[\\p{L}\\p{M}\\p{Nd}_-]+(?:\\.${HOST})?`,
  'uy',
);
/** `https://bank.example@other.example` reads as one site and opens another. */
const USER_NAME = /[^\s/?#\u3000-\u303f\uff00-\uff20]*@/y;
const PORT = /\.?:\d{1,5}(?!\w)|\.(?=\/)/y;
const FINAL_EXCLAMATION = /!+(?=\s*$)/y;
const CONTEXT_LENGTH = 65;

function matchAt(pattern: RegExp, text: string, position: number): string {
  pattern.lastIndex = position;
  return pattern.exec(text)?.[0] ?? '';
}

function endOfHost(text: string, start: number, name: string): number {
  const end = start + name.length;
  const port = matchAt(PORT, text, end);
  return port || text.charAt(end) === '/' ? end + port.length : start + trimHost(name).length;
}

function headWithScheme(text: string, word: string, wordEnd: number): Head {
  const scheme = /https?$/i.exec(word.slice(-5))?.[0] ?? '';
  const userName = matchAt(USER_NAME, text, wordEnd + 3);
  const hostStart = wordEnd + 3 + userName.length;
  const host = matchAt(HOST_AFTER_SCHEME, text, hostStart);
  return {
    start: wordEnd - scheme.length,
    hostStart,
    hostEnd: endOfHost(text, hostStart, host),
    scheme: scheme && host && !userName ? scheme.toLowerCase() : undefined,
  };
}

function headAt(text: string, name: string, start: number): Head | undefined {
  const end = start + name.length;
  if (text.startsWith('://', end)) return headWithScheme(text, name, end);
  if (!name.includes('.')) return undefined;
  const host = trimHost(name);
  const after = text.slice(start + host.length, end + CONTEXT_LENGTH);
  if (!isBareDomain(host, text.charAt(start - 1), after)) return undefined;
  return { start, hostStart: start, hostEnd: endOfHost(text, start, host), scheme: 'https' };
}

/** The web links of a text, in order. It reads the text once, whatever that holds. */
export function findLinks(text: string): FoundLink[] {
  // Every send passes through here, and most hold nothing like a link.
  if (!/:\/\/|\.[^\s.]/.test(text)) return [];
  const links: FoundLink[] = [];
  let done = 0;
  NAME.lastIndex = 0;
  for (let name; (name = NAME.exec(text));) {
    const head = headAt(text, name[0], name.index);
    if (!head) continue;
    const { start, hostStart, hostEnd, scheme } = head;
    const before = text.slice(done, start);
    let end = findLinkEnd(text, hostEnd, before);
    // With no sentence around it, an exclamation mark can only be the path's.
    if (end > hostEnd && done === 0 && !before.trim())
      end += matchAt(FINAL_EXCLAMATION, text, end).length;
    if (scheme) links.push({ start, end, url: `${scheme}://${text.slice(hostStart, end)}` });
    NAME.lastIndex = done = end;
  }
  return links;
}
