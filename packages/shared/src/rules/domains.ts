import punycode from 'punycode.js';

const PLAIN = /^[ -~]*$/;
const LETTERS_AND_DIGITS = /^[\p{L}\p{M}\p{N}_-]+$/u;

/** What one label may be written in. Only East Asian writing mixes scripts. */
const WRITING_SYSTEMS =
  `Latin Cyrillic Greek Armenian Georgian Hebrew Arabic Thaana Ethiopic Devanagari
  Bengali Gurmukhi Gujarati Oriya Tamil Telugu Kannada Malayalam Sinhala Thai Lao Tibetan Myanmar
  Khmer Latin+Han+Hiragana+Katakana Latin+Han+Hangul Latin+Han+Bopomofo`
    .split(/\s+/)
    .map((name) => {
      // Hermes lacks `Script_Extensions` for several, so the Japanese long vowel is added by hand.
      const letters = name.split('+').map((script) => `\\p{Script=${script}}`);
      if (name.includes('Katakana')) letters.push('ー');
      return { name, pattern: new RegExp(`^[${letters.join('')}0-9_-]+$`, 'u') };
    });

/** Letters that are easily read as plain ones, or as a hyphen or a slash. */
const CONFUSABLE = [
  'ıȷĸƅƿǀ-ǃ\\u0250-\\u02af\\u1d00-\\u1dbf\\ua720-\\ua7ffạḅḍẹḥịḳḷṃṇọṛṣṭụṿẉỵẓ',
  'аеорсухьѕіјѡѵүһӏԁԍԛԝ',
  'αγηικνορτυχωϲϳ',
  'ագզհոսցւօ',
  'ノー一丨丿〇',
];
const READS_AS_PLAIN = new RegExp(`^(?:[a-z0-9_${CONFUSABLE.join('')}-]|[\\u0300-\\u036f])+$`);

/** Under these endings such letters are the ordinary ones. */
const HOME_ENDINGS: Record<string, string[] | undefined> = {
  Latin: ['az', 'tr', 'vn'],
  Cyrillic: ['bg', 'by', 'kg', 'kz', 'mk', 'mn', 'rs', 'ru', 'su', 'tj', 'ua', 'uz'],
  Greek: ['cy', 'gr'],
  Armenian: ['am'],
};

function isUnmistakable(label: string, ending: string): boolean {
  if (PLAIN.test(label)) return true;
  const system = WRITING_SYSTEMS.find(({ pattern }) => pattern.test(label));
  if (!system || !LETTERS_AND_DIGITS.test(label)) return false;
  const isAtHome = PLAIN.test(ending)
    ? HOME_ENDINGS[system.name]?.includes(ending)
    : system.pattern.test(ending);
  return isAtHome || !READS_AS_PLAIN.test(label);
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

/** Takes what `displayDomain` gave. */
export const isLookAlike = (domain: string) => /(?:^|\.)xn--/.test(domain);
