import { endpoints, inChunks, limits, type Me, type Person } from '@pgc/shared';
import { QueryObserver, type Query } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { Lists } from './lists';
import { asList, itemsOf, type Pages } from './pages';
import { endpointQuery, isFor, keyOf } from './query-options';

const PEOPLE_PER_PAGE = 500;

const isMe = (query: Query) => isFor(query, endpoints.getMe);
const isPeople = (query: Query) => isFor(query, endpoints.lookUpPeople);

export type People = Awaited<ReturnType<typeof openPeople>>;

/**
 * Two queries that are always watched: the account's own profile, and the names and avatars behind
 * the ids in messages.
 */
export async function openPeople({ queries, api, events }: Lists, meAtSignIn: Me) {
  await queries.load((query) => isMe(query) || isPeople(query));
  const asked = new Set<string>();
  const unanswered = new Set<string>();

  async function lookUp(): Promise<Pages<Person>> {
    const held = itemsOf(everyone.getCurrentResult().data);
    const isOutdated = queries.find(isPeople).some(queries.isOutdated);
    const ids = [...new Set([...unanswered, ...(isOutdated ? held.map(({ id }) => id) : [])])];
    const found: Person[] = [];
    for (const some of inChunks(ids, limits.peopleLookup))
      found.push(...(await api.call(endpoints.lookUpPeople, { body: { ids: some } })).people);
    for (const id of ids) unanswered.delete(id);
    const foundIds = new Set(found.map(({ id }) => id));
    const people = [...found, ...held.filter(({ id }) => !foundIds.has(id))];
    return asList(inChunks(people, PEOPLE_PER_PAGE).map((items) => ({ items, next_cursor: null })));
  }

  const own = new QueryObserver(queries.client, endpointQuery(api, endpoints.getMe));
  const everyone: QueryObserver<Pages<Person>> = new QueryObserver<Pages<Person>>(queries.client, {
    queryKey: keyOf(endpoints.lookUpPeople, undefined, true),
    queryFn: lookUp,
  });

  const read = () => ({
    me: own.getCurrentResult().data ?? meAtSignIn,
    byId: Object.fromEntries(itemsOf(everyone.getCurrentResult().data).map((one) => [one.id, one])),
  });
  /** An index over the two queries, so that a bubble need not search for its sender. */
  const state = createStore(read);

  function askForMissing() {
    if (unanswered.size > 0) void everyone.refetch({ cancelRefetch: false });
  }

  // Someone whom the server would not name may have become a member.
  events.topicsChanged.subscribe(({ topics }) => topics.includes('members') && asked.clear());
  own.subscribe(() => state.setState(read()));
  everyone.subscribe(({ isSuccess, isFetching }) => {
    state.setState(read());
    if (isSuccess && !isFetching) queueMicrotask(askForMissing);
  });

  return {
    state,
    me: () => state.getState().me,
    refresh: () => queries.invalidate(isPeople),
    need(id: string) {
      if (asked.has(id) || state.getState().byId[id]) return;
      asked.add(id);
      unanswered.add(id);
      askForMissing();
    },
  };
}
