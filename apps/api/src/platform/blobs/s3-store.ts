import { createReadStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import type { BucketItem, Client } from 'minio';
import { errorCode } from '../disk/disk';
import { reasonOf, SetupError } from '../settings/setup-error';
import { isBlobKey, type BlobStore } from './blob-store';

const DEFAULT_REGION = 'us-east-1';

/** A store that refuses the question usually names the region that it expected. */
const findRegion = (client: Client, bucket: string) =>
  client
    .getBucketRegionAsync(bucket)
    .catch(
      (refusal: { region?: string; amzBucketRegion?: string }) =>
        refusal.region ?? refusal.amzBucketRegion ?? DEFAULT_REGION,
    );

async function ensureBucket(client: Client, bucket: string): Promise<void> {
  if (await client.bucketExists(bucket)) return;
  await client.makeBucket(bucket, client.region).catch(async (error: unknown) => {
    // Another server may have been starting at the same moment.
    if (!(await client.bucketExists(bucket))) throw error;
  });
}

/** `address` is `https://KEY:SECRET@HOST/BUCKET`, with `?region=` where the store does not tell it. */
export async function openS3Store(address: string): Promise<BlobStore> {
  // Loaded here because it is slow to load, and most servers keep their files in a folder.
  const { Client, S3Error } = await import('minio');
  const url = new URL(address);
  const bucket = url.pathname.replaceAll('/', '');
  const options = {
    endPoint: url.hostname,
    port: Number(url.port),
    useSSL: url.protocol === 'https:',
    accessKey: decodeURIComponent(url.username),
    secretKey: decodeURIComponent(url.password),
  };
  const region = url.searchParams.get('region') ?? (await findRegion(new Client(options), bucket));
  const client = new Client({ ...options, region });
  await ensureBucket(client, bucket).catch((error: unknown) => {
    if (!(error instanceof S3Error)) throw error;
    throw new SetupError(
      `The store in S3_URL refused the bucket ${bucket} in the region ${region} (${reasonOf(error)}). Check the key and secret, or name the bucket's region with ?region= at the end.`,
    );
  });

  return {
    async put(key, scratchPath) {
      const { size } = await stat(scratchPath);
      await client.putObject(bucket, key, createReadStream(scratchPath), size);
      await rm(scratchPath);
    },
    async read(key, range) {
      try {
        return range
          ? await client.getPartialObject(bucket, key, range.start, range.end - range.start + 1)
          : await client.getObject(bucket, key);
      } catch (error) {
        if (errorCode(error) === 'NoSuchKey') return null;
        throw error;
      }
    },
    async remove(keys) {
      for (const key of keys) await client.removeObject(bucket, key);
    },
    async *list() {
      for await (const item of client.listObjectsV2(bucket) as AsyncIterable<BucketItem>) {
        if (item.name !== undefined && isBlobKey(item.name)) {
          yield { key: item.name, size: item.size };
        }
      }
    },
  };
}
