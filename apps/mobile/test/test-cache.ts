import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { startSite } from '../../api/test/fixtures';
import { temporary } from '../../api/test/temporary';
import { createFileCache } from '../src/attachments/file-cache';
import { referrerOf } from '../src/attachments/referrers';
import { defaultTimings } from '../src/ws/timings';
import { newHardware } from './node-device';

export const referrer = referrerOf.person({ id: 'ben' });

export const documentAt = (url: string, size: number) => ({
  id: randomUUID(),
  kind: 'document' as const,
  url,
  size,
  name: 'scan.pdf',
  mime: 'application/pdf',
  width: null,
  height: null,
  thumbnail_url: null,
  thumbhash: null,
  page_count: null,
});

/** A file cache on a device of its own, in front of a site that the test fills. */
export async function newCache(options = {}, account = {}) {
  const [site, hardware] = await Promise.all([temporary(startSite()), newHardware()]);
  onTestFinished(hardware.remove);
  const context = { serverUrl: site.url, userId: 'ann', token: 'secret', ...account };
  const timings = { ...defaultTimings, firstRetryMs: 10, longestRetryMs: 100 };

  /** Another tab, or the next run. */
  function reopen() {
    const { device, powerOff } = hardware.boot();
    const cache = createFileCache({ ...context, device }, { timings, ...options });
    function kill() {
      powerOff();
      cache.stop();
    }
    onTestFinished(kill);
    return { ...cache, kill };
  }
  const stored = async () => (await hardware.files.list('.')).length;
  return { site, hardware, context, reopen, stored, cache: reopen() };
}
