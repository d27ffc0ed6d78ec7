import { endpoints, UPLOAD_PATH } from '@pgc/shared';
import type { FastifyInstance, InjectOptions } from 'fastify';
import type { Context } from '../context';
import { createProbeAccount, deleteProbeAccount } from '../features/accounts/probe-account';
import { warmUpCards } from '../features/links/warm-up';
import type { SampleFiles } from '../features/media/tasks';

const MULTIPART = 'multipart/form-data; boundary=edge';

/** Its offset has the upload refused once it has been received, so that nothing is stored. */
const formOf = (file: Uint8Array) =>
  Buffer.concat([
    Buffer.from('--edge\r\nContent-Disposition: form-data; name="offset"\r\n\r\nnone\r\n'),
    Buffer.from('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'),
    file,
    Buffer.from('\r\n--edge--'),
  ]);

/** Receives a file and makes a card, so that the first real ones cost what later ones do. */
export async function warmUpRoutes(app: FastifyInstance, ctx: Context, samples: SampleFiles) {
  const { userId, token } = await createProbeAccount(ctx);
  const post = (url: string, type: string, payload: InjectOptions['payload']) =>
    app.inject({
      method: 'POST',
      url,
      headers: { authorization: `Bearer ${token}`, 'content-type': type },
      payload,
    });
  // A full disk or a file store that is down is reported to those who try to use it.
  await Promise.allSettled([
    post(UPLOAD_PATH, MULTIPART, formOf(samples.photo)),
    post(endpoints.previewLink.path, 'application/json', { url: 'none' }),
    warmUpCards(ctx, userId, samples.smallPhoto),
  ]);
  await deleteProbeAccount(ctx, userId);
}
