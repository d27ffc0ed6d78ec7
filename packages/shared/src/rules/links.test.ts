import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findContacts } from './contacts';
import { displayDomain } from './domains';
import { findLinks } from './links';

const written = (text: string) => findLinks(text).map(({ start, end }) => text.slice(start, end));

describe('findLinks', () => {
  it.each([
    ['see https://example.org/wiki/Lyon_(city), ok', 'https://example.org/wiki/Lyon_(city)'],
    ['(https://example.org/a)', 'https://example.org/a'],
    ['https://example.org/a.', 'https://example.org/a'],
    ['wow https://example.org/a!!', 'https://example.org/a'],
    [' https://example.org/wiki/Help!\n', 'https://example.org/wiki/Help!'],
    ['https://example.org/a! Look', 'https://example.org/a'],
    ['example.org!', 'example.org'],
    ["'https://example.org/a'", 'https://example.org/a'],
    ['she said ‘see https://example.org/l’été’.', 'https://example.org/l’été'],
    ['„https://example.org/a“', 'https://example.org/a'],
    ['*https://example.org/a*', 'https://example.org/a'],
    ['_example.org_', 'example.org'],
    ['ha https://example.org/a)))', 'https://example.org/a'],
    ['링크(https://example.org/a)를', 'https://example.org/a'],
    ['(see https://example.org/a_(b)).', 'https://example.org/a_(b)'],
    ['https://example.org—a shop', 'https://example.org'],
    ['https://example.org/a— a shop', 'https://example.org/a'],
    ['https://example.org/a؟', 'https://example.org/a'],
    ['order at example.it', 'example.it'],
    ['wait...example.org?', 'example.org'],
    ['https://example.org/a?!', 'https://example.org/a'],
    ['(seen https://example.org/a?)', 'https://example.org/a'],
    ['https://example.org/a: read it', 'https://example.org/a'],
    ['"https://example.org/a."', 'https://example.org/a'],
    ['https://example.org/a...', 'https://example.org/a'],
    ["https://example.org/l'été?x=1&y=2#top", "https://example.org/l'été?x=1&y=2#top"],
    ['看https://example.org/a。好', 'https://example.org/a'],
    ['🎉https://example.org/a', 'https://example.org/a'],
    ['https://example.org/a❤️🎉', 'https://example.org/a'],
    ['https://example.org看看', 'https://example.org'],
    ['看example.com吧', 'example.com'],
    ['смотриhttps://example.org', 'https://example.org'],
    ['lookhttps://example.org', 'https://example.org'],
    ['https://example.org/wiki/北京2008', 'https://example.org/wiki/北京2008'],
    ['https://例え.jp/a', 'https://例え.jp/a'],
    ['«https://example.org/a»', 'https://example.org/a'],
    ['<https://example.org/a>', 'https://example.org/a'],
    ['[menu](https://example.org/a)', 'https://example.org/a'],
    ['\u200fhttps://example.org/a\u200e', 'https://example.org/a'],
    ['https://example.org/v/ab_-_', 'https://example.org/v/ab_-_'],
    [
      'https://example.org/@48.8,2.3,17z/data=!3m1!4b1',
      'https://example.org/@48.8,2.3,17z/data=!3m1!4b1',
    ],
    [
      'https://example.org/web/https://example.com/',
      'https://example.org/web/https://example.com/',
    ],
    ['http://127.0.0.1:8080/a', 'http://127.0.0.1:8080/a'],
    ['www.example.org', 'www.example.org'],
    ['at www.example.restaurant/menu.', 'www.example.restaurant/menu'],
    ['example.com/menu', 'example.com/menu'],
    ['example.md/menu', 'example.md/menu'],
  ])('finds the link in %s', (text, link) => {
    expect(written(text)).toEqual([link]);
  });

  it.each([
    'https://example.org/wiki/Paris–Roubaix',
    'https://example.org/wiki/Москва_—_Петушки',
    'https://example.org/wiki/Операция_«Ы»',
    "https://example.org/wiki/Singin'_in_the_Rain",
    "https://example.org/wiki/Breakin'",
    "https://example.org/maps/dir/''/Park/@48.8,2.3,12z",
    'https://example.org/wiki/…And_More',
    'https://example.org/compare/a...b',
    'https://example.org/?ids[]=1&q={a|b}&face=:-(&x=)y',
    'https://example.org/#:~:text=a,,b;;c!!d',
    'https://example.org/Bricks®-☆-set',
    'https://aunt_may.example.org/recipes',
    'https://_a_.b--c-.example.org',
    'aunt_may.example.org',
    'https://example.org./a',
    'https://abc商店.com',
    'http://printer:631/jobs',
    'http://[2001:db8::1]:8080/a',
    'example.club/dates',
    'photos.example.family',
    'example.photography',
    'example.zip/a',
    'shop.example.love',
    'пример.рф',
    'https://żółw-przykład.pl',
  ])('keeps %s whole', (link) => {
    for (const text of [link, `see ${link} today`, `(${link}).`, `Is it "${link}"?`])
      expect(written(text)).toEqual([link]);
  });

  it('finds any address that a browser would copy, whole, between ordinary words', () => {
    const piece = fc.string({
      unit: fc.oneof(
        fc.constantFrom(...`ab1/.,:;!?'"()[]{}|^~*_-+=&%$@#\`\\ –—’«é旅🎉`),
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
      ),
    });
    const address = fc
      .tuple(
        fc.constantFrom('http://', 'https://', 'https://aunt_may.', 'https://żółw.'),
        fc.domain().filter((domain) => URL.canParse(`https://${domain}`)),
        fc.constantFrom('', ':8443'),
        ...['/', '?', '#'].map((mark) => piece.map((text) => text && mark + text)),
      )
      .map((parts) => new URL(parts.join('')).href)
      // There it cannot be told from the sentence's own punctuation.
      .filter((href) => !/[.,:;!?)\]}]$/.test(href));
    const words = fc.constantFrom('', 'Look at', "it's here:", 'смотри', '好', '(soon)', 'ok.');
    fc.assert(
      fc.property(words, address, words, (before, href, after) => {
        expect(findLinks(`${before} ${href} ${after}`).map(({ url }) => url)).toEqual([href]);
      }),
      { seed: 16, numRuns: 2000 },
    );
  });

  // At this length, reading a text more than a few times over would outlast the test.
  it.each(['a', 'a.', '_', 'a.b-', '(a.com/)', 'http://', 'a@', '+1 ', ')', '!', '看a'])(
    'gets through a flood of %s',
    (unit) => {
      const text = `example.org/a ${unit.repeat(100_000)} example.org/${unit.repeat(100_000)}`;
      expect(findLinks(text)[0].url).toBe('https://example.org/a');
      expect(findContacts(text)).toEqual([]);
    },
  );

  it.each([
    'setup.py',
    'my.notes.md',
    'IMG_2041.mov',
    'src/main.cc',
    'we are home.it was fun',
    "done.it's late",
    'ok.call me',
    'see you there.love you',
    'that was close.lol',
    'Arrived.Family is well',
    '1.pizza 2.beer',
    'first.de+shop@example.org',
    'notes.md',
    'ticket.pdf',
    'photos.zip',
    '3.50',
    'at 7.pm',
    'We are home.It was fun',
    'me@example.org',
    'first.de@example.org',
    'me@www.example.org',
    'javascript:x',
    'ftp://example.org/a',
    'file:///etc/hosts',
    'awww.nice',
    'https://',
    'https://bank.example.com@other.example.org/',
  ])('finds none in %s', (text) => {
    expect(written(text)).toEqual([]);
  });

  it('gives every link in order, each with a lower-case scheme', () => {
    expect(findLinks('Https://example.org/A\nwww.example.com').map((link) => link.url)).toEqual([
      'https://example.org/A',
      'https://www.example.com',
    ]);
  });

  it('gives only web links, at places that hold them and never overlap', () => {
    const part = fc.oneof(
      fc.constantFrom(
        'https://',
        'www.',
        'example',
        '.org',
        '/',
        ' ',
        '(',
        ')',
        '@',
        '看',
        '🎉',
        'javascript:',
      ),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    fc.assert(
      fc.property(fc.array(part, { size: 'medium' }), (parts) => {
        const text = parts.join('');
        let previousEnd = 0;
        for (const { start, end, url } of findLinks(text)) {
          expect(start).toBeGreaterThanOrEqual(previousEnd);
          expect(url).toMatch(/^https?:\/\/\S+$/);
          expect(url.endsWith(text.slice(start, end))).toBe(true);
          expect(url).not.toMatch(/\p{Cs}/u);
          previousEnd = end;
        }
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});

describe('displayDomain', () => {
  it.each([
    ['https://WWW.Example.org:8443/a?b#c', 'www.example.org'],
    ['https://bank.example@other.example/', 'other.example'],
    ['https://other.example\\@bank.example/', 'other.example'],
    ['https://münchen.de', 'münchen.de'],
    ['https://xn--mnchen-3ya.de', 'münchen.de'],
    ['https://пример.рф', 'пример.рф'],
    ['https://例え.jp', '例え.jp'],
    ['https://\u0430pple.com', 'xn--pple-43d.com'],
    ['https://\u0430\u0440\u0440\u04cf\u0435.com', 'xn--80ak6aa92e.com'],
    ['https://xn--apple-.com', 'xn--apple-.com'],
    ['https://xn--99999999999.com', 'xn--99999999999.com'],
    ['http://[::1]:8080/', '[::1]'],
  ])('shows %s as %s', (url, domain) => {
    expect(displayDomain(url)).toBe(domain);
  });

  it.each([
    'żółw-przykład.pl',
    'münchen.com',
    'ışık.com',
    'kırmızı.com.tr',
    'việtnam.com',
    'παράδειγμα.ελ',
    'παράδειγμα.com',
    'και.gr',
    'пример.com',
    'оса.рф',
    'მაგალითი.ge',
    'உதாரணம்.com',
    'مثال.com',
    'abcショップ.jp',
    'コーヒー.com',
  ])('shows %s as written', (domain) => {
    expect(displayDomain(`https://${domain}/`)).toBe(domain);
  });

  it.each([
    'g\u03bf\u03bfgle.com',
    'goo\u0261le.com',
    'ma\u0131l.com',
    '\u1ea1pple.com',
    '\u03bf\u03c1\u03c1\u03bf.com',
    'p\u0430ypal.ru',
    'при\u03bcер.рф',
    'bank.comノlogin.example',
    'bank.com\u2044login.example',
  ])('shows %s in Punycode', (domain) => {
    expect(displayDomain(`https://${domain}/`)).toContain('xn--');
  });
});

describe('findContacts', () => {
  it.each([
    [
      'Write to ann.lee+trip@example.org.',
      'ann.lee+trip@example.org',
      'mailto:ann.lee+trip@example.org',
    ],
    ["<o'neil@example.family>", "o'neil@example.family", "mailto:o'neil@example.family"],
    ['写信me@example.org吧', 'me@example.org', 'mailto:me@example.org'],
    ['Call +33 6 39 98 12 34. 5 of us', '+33 6 39 98 12 34', 'tel:+33639981234'],
    ['+44 (0)20 7946 0958', '+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['+1 (415) 555-0132 24 hours', '+1 (415) 555-0132', 'tel:+14155550132'],
  ])('finds the one in %s', (text, shown, url) => {
    const start = text.indexOf(shown);
    expect(findContacts(text)).toEqual([{ start, end: start + shown.length, url }]);
  });

  it.each([
    '@Ann.de',
    'meet@7.30',
    'logo@2x.png',
    'https://bank.example.com@other.example.org/',
    '+1 from me',
    '020 7946 0958',
    '12+34567890',
    '+48.858370, +2.294481',
    '+25 000 000',
  ])('finds none in %s', (text) => {
    expect(findContacts(text)).toEqual([]);
  });
});
