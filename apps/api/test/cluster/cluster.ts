import { inChat, newChat } from '../chatting';
import { clientOf, newDatabase, spawnServer } from '../harness';
import { temporary } from '../temporary';

/** Two servers that start at the same moment on a new database, each with a folder of its own. */
export async function startPair(postgres, redis, env = {}, start = spawnServer) {
  const database = await newDatabase(postgres.url);
  const shared = { DATABASE_URL: database.url, REDIS_URL: redis.url, ...env };
  return Promise.all([temporary(start(shared)), temporary(start(shared))]);
}

export const at = (server, user) => ({ ...user, ...clientOf(server.url, user.token) });

/** Ann is connected to the first server and Ben to the second. */
export async function chatAcross(first, second) {
  const chat = await newChat(first);
  await chat.ben.socket.close();
  return { ...chat, ben: await inChat(at(second, chat.ben), chat.chatId) };
}
