import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { displayDomain } from './domains';
import { findLinks } from './links';

const written = (text: string) => findLinks(text).map(({ start, end }) => text.slice(start, end));

describe('findLinks', () => {
  it.each([
    ['see https://example.org/wiki/Lyon_(city), ok', 'https://example.org/wiki/Lyon_(city)'],
    ['(https://example.org/a)', 'https://example.org/a'],
    ['https://example.org/a.', 'https://example.org/a'],
    ['https://example.org/a!!', 'https://example.org/a'],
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
    ['https://äpple.com', 'xn--pple-koa.com'],
    ['https://xn--apple-.com', 'xn--apple-.com'],
    ['https://xn--99999999999.com', 'xn--99999999999.com'],
    ['http://[::1]:8080/', '[::1]'],
  ])('shows %s as %s', (url, domain) => {
    expect(displayDomain(url)).toBe(domain);
  });
});
