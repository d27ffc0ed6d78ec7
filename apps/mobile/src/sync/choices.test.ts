import { expect, test } from 'vitest';
import { at } from '../../../api/test/family';
import { newGate, scenesOnOneServer, until } from '../../test/test-app';
import { watchItem } from '../../test/watching';
import { toggledReaction, withChoice } from './choice';

const newScene = scenesOnOneServer();

const pending = (app) => app.account.choices.state.getState().pending;
const shown = (app, item) =>
  pending(app)
    .filter(({ id }) => id === item.id)
    .reduce((before, choice) => withChoice(before, choice, app.account.userId), item);
const ticks = ({ options }) => options.map(({ chosen }) => chosen);

async function pollScene() {
  const scene = await newScene();
  const form = { question: 'Which days?', options: [...'abcde'], multiple: true };
  const poll = await scene.ben.call('createPoll', at(scene.group, form));
  const tickFirst = (count: number) => {
    const optionIds = poll.options.slice(0, count).map(({ id }) => id);
    return scene.app.account.choices.choose({ kind: 'vote', id: poll.id, optionIds });
  };
  return { ...scene, poll, tickFirst, screen: await watchItem(scene.app, 'getPoll', poll) };
}

test('five ticks show at once and travel together, and the last counts in any order', async () => {
  const { app, proxy, ann, poll, tickFirst, screen } = await pollScene();
  const gates = [];
  proxy.onRequest = (line, body) =>
    line.endsWith('/vote') &&
    (gates[JSON.parse(String(body)).option_ids.length - 1] = newGate()).passed;
  const sent = [1, 2, 3, 4, 5].map(tickFirst);
  expect(ticks(shown(app, screen.result().data))).toEqual(Array(5).fill(true));

  await until(() => proxy.count(`PUT /polls/${poll.id}/vote`) === 5);
  for (const index of [1, 4, 3, 0, 2]) {
    gates[index].open();
    await sent[index];
    expect(ticks(shown(app, screen.result().data))).toEqual(Array(5).fill(true));
  }
  expect(pending(app)).toEqual([]);
  expect(screen.result().data).toEqual(await ann.call('getPoll', at(poll)));
});

test('a tick stays on show until the screen has heard of the answer', async () => {
  const { app, proxy, tickFirst, screen } = await pollScene();
  proxy.onFrame = ({ change_stamp }) => change_stamp && 'drop';
  await tickFirst(2);
  expect(ticks(shown(app, screen.drawn()))).toEqual([true, true, false, false, false]);
});

test('a tick survives closing the app, and a lost answer', async () => {
  const { app, proxy, ann, poll, tickFirst } = await pollScene();
  proxy.onRequest = (line) => line.endsWith('/vote') && newGate().passed;
  void tickFirst(2);
  await expect.poll(app.storedText).toContain('optionIds');
  app.kill();

  let answersLost = 0;
  proxy.onRequest = (line) => line.endsWith('/vote') && answersLost++ === 0 && 'lose the answer';
  await app.launch();
  await expect.poll(app.storedText).not.toContain('optionIds');
  expect(ticks(await ann.call('getPoll', at(poll)))).toEqual([true, true, false, false, false]);
});

test('each kind shows what the server will say, and is taken back if refused', async () => {
  const { app, proxy, ann, ben, group, chatId, poll, tickFirst, screen } = await pollScene();
  await tickFirst(1);
  const post = await ben.call('createPost', at(group, { kind: 'update', text: 'Hello' }));
  const plan = await ben.call(
    'createPlan',
    at(group, { title: 'Walk', starts_at: '2090-01-01T10:00:00Z' }),
  );
  await ann.call('answerPlan', at(plan, { answer: 'maybe' }));
  const { message_id } = await ben.say('hi');
  await until(() => app.messages(chatId).length);
  const [moment, outing] = await Promise.all([
    watchItem(app, 'getPost', post),
    watchItem(app, 'getPlan', plan),
  ]);

  for (const [held, choice] of [
    [() => moment.result().data, { kind: 'like', id: post.id, liked: true }],
    [() => outing.result().data, { kind: 'answer', id: plan.id, answer: 'going' }],
    [() => screen.result().data, { kind: 'vote', id: poll.id, optionIds: [poll.options[2].id] }],
    [() => app.messages(chatId)[0], { kind: 'reaction', id: message_id, emoji: '👍', added: true }],
  ] as const) {
    const before = held();
    proxy.onRequest = () => 502;
    const refused = app.account.choices.choose(choice);
    const { stamp, ...promised } = shown(app, held());
    expect(before).not.toMatchObject(promised);
    await expect(refused).rejects.toThrow("The server isn't available right now");
    expect(shown(app, held())).toEqual(before);

    // The answer alone is enough: no other request gets through.
    proxy.onRequest = (line) => !line.startsWith('PUT') && 502;
    await app.account.choices.choose(choice);
    expect(held()).toMatchObject(promised);
  }
});

test('a second tap takes a reaction back, and a fourth emoji is refused', async () => {
  const { app, ann, ben, chatId } = await newScene();
  await ben.say('hi');
  await until(() => app.messages(chatId).length);
  const message = () => shown(app, app.messages(chatId)[0]);
  const tap = (emoji) => app.account.choices.choose(toggledReaction(message(), emoji, ann.id));
  await Promise.all([tap('🔥'), tap('🔥')]);
  for (const emoji of ['👍', '🎉', '😂']) await tap(emoji);
  await expect(tap('🙏')).rejects.toMatchObject({ code: 'too_many_reactions' });
  for (const emoji of ['👍', '🎉']) await tap(emoji);
  expect(message().reactions).toEqual([{ emoji: '😂', user_ids: [ann.id] }]);
  app.goOffline();
  await expect(tap('👍')).rejects.toThrow("You're offline");
});
