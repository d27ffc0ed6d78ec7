import type { UploadFields } from '@pgc/shared';
import axios from 'axios';
import type { HttpAnswer, Transfer } from './ports';

/** React Native's `FormData` streams a part like this from disk. */
interface FileOnDisk {
  uri: string;
  name: string;
  type: string;
}

export async function postFile(
  file: Blob | FileOnDisk,
  fields: UploadFields,
  transfer: Transfer,
): Promise<HttpAnswer> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', file as Blob);
  const { status, data } = await axios.post<unknown>(transfer.url, form, {
    headers: transfer.headers,
    signal: transfer.signal,
    onUploadProgress: ({ loaded }) => transfer.onProgress(loaded),
    validateStatus: null,
  });
  return { status, body: data };
}
