import type { LocalFile } from '../attachments/local-file';
import type { PickedFile } from '../native/ports';
import type { OutboxContext } from './context';
import { refuseFile, releaseFiles, replaceFile } from './files';
import { refusedFilesOf } from './job';

export type Preparation = ReturnType<typeof startPreparation>;

/**
 * Turns picked files into files that can be uploaded, with or without a connection. A selection is
 * recorded, then copied, and only then compressed, so that closing the app loses none of it.
 */
export function startPreparation(context: OutboxContext) {
  const { device, prefix, work, localFiles } = context;
  let running = false;
  let stopped = false;

  /** Only the tab that picked a file can copy it, so no tab prepares while one is copying. */
  const inTurn = (task: () => Promise<void>) => device.tabs.exclusively(`${prefix}prepare`, task);

  function nextFile(): LocalFile | undefined {
    const unprepared = stopped ? [] : work.wantedFiles().filter((file) => file.unprepared);
    const refused = work.jobs().flatMap(refusedFilesOf);
    return unprepared.find((file) => !refused.some(({ local }) => local.id === file.id));
  }

  async function prepareNext() {
    // The tab whose turn it was may have prepared that file, and not yet said so.
    await work.commitToHolder(nextFile()?.id ?? '', () => undefined);
    const file = nextFile();
    if (!file) return;
    const result = await localFiles.prepare(file);
    if ('message' in result) return refuseFile(context, file, result.message);
    try {
      await replaceFile(context, file.id, result);
    } finally {
      await releaseFiles(context, [file, ...result]);
    }
  }

  async function run() {
    if (running) return;
    running = true;
    try {
      while (nextFile()) await inTurn(prepareNext);
    } catch {
      // Storage refused the result. The next change to any draft or job starts this again.
    } finally {
      running = false;
    }
  }

  async function copy(file: LocalFile) {
    const isWaiting = work.wantedFiles().some(({ id, unprepared }) => id === file.id && unprepared);
    if (stopped || !isWaiting) return;
    // Preparing a file that could not be copied says why.
    const copied = await localFiles.copyIn(file).catch(() => file);
    if (copied !== file) await replaceFile(context, file.id, [copied]).catch(() => undefined);
    await releaseFiles(context, [file]);
  }

  const subscriptions = [work.queue, work.drafts].map((store) => store.subscribe(() => void run()));
  void run();

  return {
    /** Has `record` put the selection in a draft or in jobs. Resolves once it is copied. */
    async add(
      picked: PickedFile[],
      photosOnly: boolean,
      record: (files: LocalFile[]) => Promise<void>,
    ) {
      const files = picked.map((source) => localFiles.describe(source, photosOnly));
      // The turn is asked for first, or recording the files would start preparing them.
      const recorded = Promise.resolve().then(() => record(files));
      const copied = inTurn(async () => {
        await recorded;
        for (const file of files) await copy(file);
      });
      await Promise.all([recorded, copied]);
    },
    stop() {
      stopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
