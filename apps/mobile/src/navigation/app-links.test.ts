import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findAppLink, phoneAppUrl, serverOrigin } from './app-links';

test.each([
  ['chat.example.org', 'https://chat.example.org'],
  [' Chat.Example.org/ ', 'https://chat.example.org'],
  ['chat.example.org:8443', 'https://chat.example.org:8443'],
  ['HTTPS://chat.example.org:443/app/sign-in', 'https://chat.example.org'],
  ['http://192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['', null],
  ['our family server', null],
  ['me@example.org', null],
  ['https://chat.example.org@other.example', null],
  ['ftp://example.org', null],
])('the server typed as %j is %s', (typed, origin) => {
  expect(serverOrigin(typed)).toBe(origin);
});

test.each([
  'https://chat.example.org/join?code=ABCD2345',
  'Join Family: https://chat.example.org/join?code=ABCD2345.',
  '(https://chat.example.org/join/?utm=x&code=ABCD2345#top)',
  'https://chat.example.org/join?code=ABCD2345&server=https://other.example',
  'privategroupchat://join?code=ABCD2345&server=https%3A%2F%2Fchat.example.org',
])('%s is an invite to chat.example.org', (text) => {
  expect(findAppLink(text)).toEqual({
    kind: 'join',
    secret: 'ABCD2345',
    server: 'https://chat.example.org',
  });
});

test.each([
  'ABCD2345',
  'https://chat.example.org/menu?code=ABCD2345',
  'https://chat.example.org/verify?code=ABCD2345',
  'privategroupchat://join?code=ABCD2345',
  'privategroupchat://join?code=ABCD2345&server=javascript://x',
])('%s is not one of our links', (text) => {
  expect(findAppLink(text)).toBeNull();
});

test('a link handed to the phone app arrives unchanged', () => {
  const link = fc.record({
    kind: fc.constantFrom('verify', 'reset', 'join'),
    secret: fc.stringMatching(/^[\w-]{8,64}$/),
    server: fc.constantFrom('https://chat.example.org', 'http://10.0.0.2:8080', 'http://[::1]:81'),
  });
  fc.assert(
    fc.property(link, (sent) => void expect(findAppLink(phoneAppUrl(sent))).toEqual(sent)),
    { seed: 1 },
  );
});
