import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { NativeModules } from 'react-native';

test('a plan reaches the calendar app as a file, on an engine with no Web Crypto', async () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  // Without this hook, the library takes Jest for a remote debugger.
  globalThis.nativeCallSyncHook = () => {};
  NativeModules.RNGetRandomValues = {
    getRandomBase64: (length) => randomBytes(length).toString('base64'),
  };
  const { openCalendarFile } = await import('../../native/calendar');
  const { toCalendarEvent } = await import('./calendar-event');

  const plan = { id: 'plan-1', revision: 0, title: 'Café 旅', starts_at: '2090-01-10T09:00:00Z' };
  await openCalendarFile('Café.ics', toCalendarEvent(plan));
  const [path] = NativeModules.FileViewerTurbo.open.mock.lastCall;
  expect(basename(path)).toBe('Café.ics');
  expect(readFileSync(path, 'utf8')).toContain('SUMMARY:Café 旅');
});
