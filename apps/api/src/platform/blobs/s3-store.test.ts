import { expect, test } from 'vitest';
import { startSite } from '../../../test/fixtures/site';
import { temporary } from '../../../test/temporary';
import { openS3Store } from './s3-store';

/** Stands in for a store that takes only requests signed for eu-west-3. SeaweedFS takes any. */
async function regionalStore(refusal: string) {
  const site = await temporary(startSite());
  const url = site.route('/chat', ({ headers }, response) => {
    if (headers.authorization.includes('/eu-west-3/s3/')) response.end();
    else response.writeHead(400).end(refusal);
  });
  return url.replace('//', '//key:secret@');
}

test('the region is taken from the store', async () => {
  const url = await regionalStore(
    '<Error><Code>AuthorizationHeaderMalformed</Code><Region>eu-west-3</Region></Error>',
  );
  await expect(openS3Store(url)).resolves.toHaveProperty('put');
});

test('a store that does not name its region is explained, and works once it is given', async () => {
  const url = await regionalStore('');
  await expect(openS3Store(url)).rejects.toThrow(/region us-east-1.*\?region=/);
  await expect(openS3Store(`${url}?region=eu-west-3`)).resolves.toHaveProperty('put');
});
