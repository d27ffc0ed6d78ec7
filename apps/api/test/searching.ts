import type { TestServer, TestUser } from './harness';

export async function finishIndexing(server: TestServer) {
  await server.runJob('index-messages');
  await server.ctx.jobs.drain();
}

/** The first page, once nothing waits to be indexed. */
export async function searchIndexed(server: TestServer, user: TestUser, q: string, query = {}) {
  for (;;) {
    const page = await user.call('search', { query: { q, ...query } });
    if (!page.indexing) return page;
    await finishIndexing(server);
  }
}
