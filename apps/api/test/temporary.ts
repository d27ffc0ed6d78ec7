import { onTestFinished } from 'vitest';
import { newFolder, removeFolder } from './place';

export async function temporaryFolder() {
  const folder = await newFolder();
  onTestFinished(() => removeFolder(folder));
  return folder;
}

/** Stops a server or a service when the test ends. */
export async function temporary<Running extends { stop(): unknown }>(starting: Promise<Running>) {
  const running = await starting;
  onTestFinished(async () => void (await running.stop()));
  return running;
}
