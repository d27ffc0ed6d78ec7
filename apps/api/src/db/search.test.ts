import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../test/harness';
import { users } from './schema';
import { containsText } from './search';

const server = await startServer();
const { db } = server.ctx;
afterAll(() => server.stop());

const names = ['100%', 'a_b', 'axb', 'c\\d', 'Счёт', 'Café', "Mum's", 'Dad’s', '旅程', '여행 계획'];
await db.insert(users).values(names.map((displayName) => ({ displayName, createdAt: new Date() })));

test.each([
  ['%', '100%'],
  ['A_B', 'a_b'],
  ['\\', 'c\\d'],
  ['ЧЁТ', 'Счёт'],
  ['счет', 'Счёт'],
  ['cafe', 'Café'],
  ['cafe\u0301', 'Café'],
  ['mum’s', "Mum's"],
  ["dad's", 'Dad’s'],
  ['１００', '100%'],
  ['程', '旅程'],
  ['여행', '여행 계획'],
])('a search for %s finds only %s', async (text, name) => {
  const found = await db.select().from(users).where(containsText(users.displayName, text));
  expect(found.map(({ displayName }) => displayName)).toEqual([name]);
});
