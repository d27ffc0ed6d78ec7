import { expect, test } from 'vitest';
import { forever } from '../../test/node-device';
import { bodiesOf, newGate, scenesOnOneServer } from '../../test/test-app';

const newPhoneScene = scenesOnOneServer();

/** The app in a browser's tab, where `texts` outlast a page. */
async function newScene() {
  const scene = await newPhoneScene();
  const tab = { texts: new Map(), leave: null };
  const { boot } = scene.app.hardware;
  scene.app.hardware.boot = () => {
    const run = boot();
    run.device.tabStorage = {
      onLeaving: (name, collect) => void (tab.leave = () => tab.texts.set(name, collect())),
      read: (name) => tab.texts.get(name),
      clear: (name) => tab.texts.delete(name),
    };
    return run;
  };
  await scene.app.restart();
  return { ...scene, app: Object.assign(scene.app, { tab }) };
}

/** Leaves the page while storage has not answered the first write that `act` asks for. */
async function leaveDuring(app, act, { written = false } = {}) {
  const { intercept } = app.hardware;
  const asked = newGate();
  app.hardware.intercept = async (name, proceed, [values]) => {
    if (name !== 'setMany' || !JSON.stringify(values).includes('/unsent/')) return proceed();
    if (written) await proceed();
    asked.open();
    return forever();
  };
  act(app.account.drafts);
  await asked.passed;
  app.kill();
  app.tab.leave();
  app.hardware.intercept = intercept;
}

test.each([false, true])('the next page finishes the writes (first made: %s)', async (written) => {
  const { app, chatId, stored } = await newScene();
  function act(drafts) {
    void drafts.update(chatId, { text: 'one' });
    void drafts.send(chatId);
    void drafts.update(chatId, { text: 'onetw' });
  }
  await leaveDuring(app, act, { written });
  await app.launch();
  await app.drained();
  await app.restart();
  expect(bodiesOf(await stored())).toEqual(['one']);
  expect(app.account.drafts.get(chatId).text).toBe('tw');
});

test('what another tab has written since stands', async () => {
  const { app, chatId } = await newScene();
  await leaveDuring(app, (drafts) => drafts.update(chatId, { text: 'older' }));
  const { texts } = app.tab;
  app.tab.texts = new Map();
  await (await app.newTab()).compose(chatId, 'newer');
  app.tab.texts = texts;
  await app.launch();
  expect(app.account.drafts.get(chatId).text).toBe('newer');
});
