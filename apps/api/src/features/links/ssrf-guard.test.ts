import { expect, test } from 'vitest';
import { isFetchable, mayConnect } from './ssrf-guard';

// These ask the check alone. No socket is opened.
const settings = { publicUrl: 'https://chat.example.org', port: 8080, linkPreviewAllow: [] };

test.each([
  ...['0.0.0.0', '10.1.2.3', '100.64.0.1', '127.8.8.8', '169.254.1.1', '172.31.0.1', '192.0.2.1'],
  ...['192.168.1.1', '198.18.0.1', '224.0.0.1', '240.0.0.1', '255.255.255.255'],
  ...['::', '::1', 'fe80::1', 'fd00::1', 'fec0::1', 'ff02::1', '2001:db8::1'],
  ...[
    '::ffff:10.0.0.1',
    '::ffff:7f00:1',
    '::10.0.0.1',
    '::a00:1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
  ],
])('%s is refused', (address) => {
  expect(mayConnect(address, 443, settings)).toBe(false);
});

test.each(['93.184.215.14', '172.32.0.1', '2606:2800:21f::1'])('%s is public', (address) => {
  expect(mayConnect(address, 443, settings)).toBe(true);
});

test("an allowed address passes in any spelling, except at this server's own port", () => {
  const allowing = { ...settings, linkPreviewAllow: ['127.0.0.1', 'FD00:0::5'] };
  expect(mayConnect('fd00::5', 80, allowing)).toBe(true);
  expect(mayConnect('fd00::6', 80, allowing)).toBe(false);
  expect(mayConnect('::ffff:127.0.0.1', 81, allowing)).toBe(true);
  expect(mayConnect('::ffff:127.0.0.1', 8080, allowing)).toBe(false);
});

test.each([
  'https://chat.example.org/join?code=ABCDEFGH',
  'http://CHAT.example.org./reset?token=a',
  'https://name:secret@example.org/',
  'ftp://example.org/',
  'file:///notes.txt',
])('%s is never fetched', (link) => {
  expect(isFetchable(new URL(link), settings)).toBe(false);
});
