import fastifyStatic from '@fastify/static';
import { linkPaths } from '@pgc/shared';
import type { FastifyInstance, FastifyReply } from 'fastify';

const appPages = ['', 'app', 'app/*', ...Object.values(linkPaths)];
const page = { config: { public: true, rate: 'page' }, schema: { hide: true } } as const;
const FILE = String.raw`:file(^[\w@-]+\.[\w.@-]+$)`;

const FOR_GOOD = 'public, max-age=31536000, immutable';

const cachingByFolder = {
  '': 'no-cache',
  // These names hold a hash of the content.
  'assets/': FOR_GOOD,
};

/** The service worker takes what other apps share. Without it, the app opens and says so. */
const reportMissedShare = (_request: unknown, reply: FastifyReply) =>
  void reply.redirect('/?share=missed', 303);

export async function serveBrowserBuild(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  for (const path of appPages) {
    app.get(`/${path}`, page, (_request, reply) =>
      reply.header('cache-control', 'no-cache').sendFile('index.html'),
    );
  }
  // The hook answers before the form is read.
  app.post('/app/share', { ...page, onRequest: reportMissedShare }, reportMissedShare);
  for (const [folder, caching] of Object.entries(cachingByFolder)) {
    app.get<{ Params: { file: string } }>(`/${folder}${FILE}`, page, ({ params }, reply) =>
      reply.header('cache-control', caching).sendFile(folder + params.file),
    );
  }
  app.get<{ Params: { version: string; file: string } }>(
    String.raw`/reader/:version(^\d[\d.]*$)/${FILE}`,
    page,
    ({ params: { version, file } }, reply) =>
      reply.header('cache-control', FOR_GOOD).sendFile(`reader/${version}/${file}`),
  );
}
