import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { vi } from 'vitest';
import { freePort } from '../../apps/api/test/place';
import { FILE_INPUT, PHONE, type Driver } from './driver';

const findMiniBrowser = () =>
  execFileSync('dpkg', ['-L', 'libwebkit2gtk-4.1-0'], { encoding: 'utf8' })
    .split('\n')
    .find((path) => path.endsWith('/MiniBrowser'));

/** MiniBrowser asks where to save in a dialog that WebDriver cannot reach, so the page reads it. */
function readNextDownload() {
  window.nextDownload = new Promise((resolve) => {
    document.body.append = async (frame: HTMLIFrameElement) => {
      delete document.body.append;
      resolve([...new Uint8Array(await (await fetch(frame.src)).arrayBuffer())]);
    };
  });
}

/** WebKitGTK on a display of its own. A window under automation is always a private one. */
export async function startWebKit(): Promise<Driver> {
  const port = await freePort();
  const program = spawn(
    'xvfb-run',
    ['-a', 'dbus-run-session', 'WebKitWebDriver', `--port=${port}`],
    {
      detached: true,
      stdio: 'ignore',
      env: { ...process.env, NO_AT_BRIDGE: '1', WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
    },
  );
  await once(program, 'spawn');
  const endProgram = () => process.kill(-program.pid);
  let address = `http://127.0.0.1:${port}`;

  async function command(path: string, body?: object) {
    const request = body && { method: 'POST', body: JSON.stringify(body) };
    const answer = await fetch(address + path, { ...request, signal: AbortSignal.timeout(90_000) });
    const { value } = await answer.json();
    if (!answer.ok) throw new Error(`WebDriver ${path}: ${value.error}: ${value.message}`);
    return value;
  }

  try {
    await vi.waitFor(() => command('/status'), { timeout: 60_000, interval: 200 });
    const browser = { binary: findMiniBrowser(), args: ['--automation'] };
    const { sessionId } = await command('/session', {
      capabilities: { alwaysMatch: { 'webkitgtk:browserOptions': browser } },
    });
    address += `/session/${sessionId}`;
    await command('/window/rect', PHONE);
  } catch (error) {
    endProgram();
    throw error;
  }

  const run = (script, ...args) =>
    command('/execute/sync', { script: `return (${script})(...arguments)`, args });
  const act = (type: string, actions: object[]) =>
    command('/actions', { actions: [{ id: type, type, actions }] });

  return {
    keepsCaches: false,
    run,
    goto: (url) => command('/url', { url }),
    click: (x, y) =>
      act('pointer', [
        { type: 'pointerMove', x, y },
        { type: 'pointerDown', button: 0 },
        { type: 'pointerUp', button: 0 },
      ]),
    type: (text) =>
      act(
        'key',
        [...text].flatMap((value) => ['keyDown', 'keyUp'].map((type) => ({ type, value }))),
      ),
    async chooseFiles(paths) {
      const input = await command('/element', { using: 'css selector', value: FILE_INPUT });
      await command(`/element/${Object.values(input)[0]}/value`, { text: paths.join('\n') });
    },
    async download(start) {
      await run(readNextDownload);
      await start();
      return new Uint8Array(await run(() => window.nextDownload));
    },
    stop: async () => endProgram(),
  };
}
