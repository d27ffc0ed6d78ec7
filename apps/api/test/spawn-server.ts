import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { visitorOf } from './client';
import { newPlace, type Env } from './place';

const command = fileURLToPath(new URL('../dist/main.js', import.meta.url));

// Tests run with it, and benchmarks without.
const nodeOptions = process.execArgv.filter((option) => option === '--liftoff-only');

/** The built `private-group-chat` command, with no settings but `env`. */
export function runCommand(args: string[], env: Env = {}, input = '') {
  const child = spawn(process.execPath, [...nodeOptions, command, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  child.stdin.on('error', () => {}).end(input);
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = new Promise<{ code: number | null; output: string }>((resolve) => {
    child.once('close', (code) => {
      process.off('exit', killChild);
      resolve({ code, output });
    });
  });
  return { child, ended, output: () => output };
}

export type SpawnedServer = Awaited<ReturnType<typeof spawnServer>>;

export async function spawnServer(env: Env = {}) {
  const place = await newPlace(env);
  let run: ReturnType<typeof runCommand>;

  function start() {
    run = runCommand([], place.env);
    return new Promise<void>((resolve, reject) => {
      run.child.stdout.on('data', (text) => String(text).includes('is ready at') && resolve());
      run.ended.then(({ output }) => reject(new Error(`The server did not start:\n${output}`)));
    });
  }

  /** Resolves with the exit code. */
  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    run.child.kill(signal);
    return (await run.ended).code;
  }

  await start().catch(async (error) => {
    await place.remove();
    throw error;
  });
  return {
    ...visitorOf(place.url, place.dataDir),
    env: place.env,
    get pid() {
      return run.child.pid;
    },
    output: () => run.output(),
    start,
    kill,
    async stop() {
      await kill();
      await place.remove();
    },
  };
}
