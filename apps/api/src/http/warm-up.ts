import { UPLOAD_PATH } from '@pgc/shared';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { createProbeAccount, deleteProbeAccount } from '../features/accounts/probe-account';

const FORM = [
  '--edge',
  'Content-Disposition: form-data; name="file"; filename="warm-up.txt"',
  '',
  'Warm up',
  '--edge--',
].join('\r\n');

/** Uploads a line of text and erases it, so that the first upload costs what later ones do. */
export async function warmUpUploads(app: FastifyInstance, ctx: Context): Promise<void> {
  const { userId, token } = await createProbeAccount(ctx);
  await app.inject({
    method: 'POST',
    url: UPLOAD_PATH,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
    payload: FORM,
  });
  await deleteProbeAccount(ctx, userId);
}
