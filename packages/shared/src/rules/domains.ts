import punycode from 'punycode.js';

/** Hebrew, Arabic, Devanagari, Thai, Chinese with Japanese, and Korean: none passes for Latin. */
const DISTINCT_SCRIPTS = [
  '\\u05d0-\\u05ea',
  '\\u0620-\\u064a',
  '\\u0904-\\u0963',
  '\\u0e01-\\u0e4e',
  '\\u3041-\\u3096\\u30a1-\\u30fc\\u4e00-\\u9fff',
  '\\uac00-\\ud7a3',
].map((letters) => new RegExp(`^[${letters}0-9-]+$`));
const PLAIN = /^[ -~]*$/;
const ACCENTED_LATIN = /^[a-z0-9ß-öø-ÿ-]+$/;
const CYRILLIC = /^[а-яёіїєґ0-9-]+$/;

function isUnmistakable(label: string, ending: string): boolean {
  if (PLAIN.test(label) || DISTINCT_SCRIPTS.some((script) => script.test(label))) return true;
  // Accents are ordinary under a country's ending; elsewhere they tend to imitate a brand.
  if (ACCENTED_LATIN.test(label)) return ending.length === 2;
  return CYRILLIC.test(label) && CYRILLIC.test(ending);
}

function hostOf(url: string): string {
  const authority = /^(?:[a-z][a-z0-9+.-]*:\/\/)?([^/\\?#]*)/i.exec(url)?.[1] ?? '';
  const host = authority.slice(authority.lastIndexOf('@') + 1).replace(/:\d*$/, '');
  return host.normalize('NFKC').toLowerCase();
}

/** The host that a link opens, in Punycode when its letters could pass for another's. */
export function displayDomain(url: string): string {
  const host = hostOf(url);
  try {
    const encoded = punycode.toASCII(host);
    const readable = punycode.toUnicode(encoded);
    const labels = readable.split('.');
    const ending = labels[labels.length - 1] ?? '';
    // `xn--bank-` decodes to plain `bank`, which is another host.
    const isSameHost = punycode.toASCII(readable) === encoded;
    return isSameHost && labels.every((label) => isUnmistakable(label, ending))
      ? readable
      : encoded;
  } catch {
    // Broken Punycode is shown as it was written.
    return host;
  }
}
