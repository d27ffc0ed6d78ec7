import { createReadStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import type { BucketItem } from 'minio';
import { errorCode } from '../disk/disk';
import { isBlobKey, type BlobStore } from './blob-store';

/** `address` is `https://KEY:SECRET@HOST/BUCKET`, with `?region=` where the store has one. */
export async function openS3Store(address: string): Promise<BlobStore> {
  // Loaded here because it is slow to load, and most servers keep their files in a folder.
  const { Client } = await import('minio');
  const url = new URL(address);
  const bucket = url.pathname.replaceAll('/', '');
  const client = new Client({
    endPoint: url.hostname,
    port: Number(url.port),
    useSSL: url.protocol === 'https:',
    accessKey: decodeURIComponent(url.username),
    secretKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? 'us-east-1',
  });
  if (!(await client.bucketExists(bucket))) {
    await client.makeBucket(bucket).catch(async (error: unknown) => {
      // Another server may have been starting at the same moment.
      if (!(await client.bucketExists(bucket))) throw error;
    });
  }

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
