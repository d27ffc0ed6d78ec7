import { id, PRODUCT_NAME } from '@pgc/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { updatePreferences } from '../features/notifications/preferences';
import { findSubscriber, UNSUBSCRIBE_PATH } from '../features/notifications/unread-mail';
import type { Routes } from '../http/router';

/** Plain HTML, so that it works in any mail program's browser, with no script and no session. */
const page = (heading: string, content: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${heading} - ${PRODUCT_NAME}</title>
<style>
  body { font: 1.125rem/1.5 system-ui, sans-serif; max-width: 30rem; margin: auto; padding: 1.5rem }
  h1 { line-height: 1.2 }
  button { font: inherit; font-weight: bold; width: 100%; padding: 0.875rem; border: 0;
    color: Canvas; background: CanvasText }
  a { display: inline-block; padding: 0.625rem 0; color: inherit }
</style>
<main>
  <h1>${heading}</h1>
  ${content}
  <p><a href="/">Open ${PRODUCT_NAME}</a></p>
</main>
</html>`;

const WHERE = 'in Settings, under Notification preferences';
const question = page(
  'Stop these emails?',
  `<p>You will no longer get an email when something is waiting for you.</p>
  <form method="post"><button name="List-Unsubscribe" value="One-Click">Unsubscribe</button></form>`,
);
const done = page('You are unsubscribed', `<p>You can turn these emails on again ${WHERE}.</p>`);
const unknown = page("This link doesn't work", `<p>You can turn these emails off ${WHERE}.</p>`);

const Query = z.object({ token: id });

export const unsubscribeRoutes: Routes = async ({ app }, ctx) => {
  async function answer({ method, query }: FastifyRequest, reply: FastifyReply) {
    const token = Query.safeParse(query).data?.token;
    const userId = token && (await findSubscriber(ctx.db, token));
    const show = (html: string, status = 200) =>
      reply.code(status).type('text/html; charset=utf-8').send(html);
    if (!userId) return show(unknown, 404);
    // Mail scanners open links, so only a POST changes anything.
    if (method !== 'POST') return show(question);
    await updatePreferences(ctx, userId, { unread_mail: false });
    return show(done);
  }

  await app.register((scope, _options, registered) => {
    // Mail programs post a form, in either encoding, that says nothing more than the address does.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, parsed) =>
      parsed(null),
    );
    const config = { public: true, rate: 'credentials' } as const;
    scope.get(UNSUBSCRIBE_PATH, { config, schema: { hide: true } }, answer);
    scope.post(
      UNSUBSCRIBE_PATH,
      {
        config,
        schema: { summary: 'Turn off unread mail, with the `token` of its link in the query' },
      },
      answer,
    );
    registered();
  });
};
