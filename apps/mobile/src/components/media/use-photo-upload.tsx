import type { Attachment } from '@pgc/shared';
import { useEffect, useRef, useState } from 'react';
import { describeError, OFFLINE_MESSAGE } from '../../api/request-error';
import { useAccount, useConnection } from '../../store';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { toast } from '../toast';
import { countOf } from '../wording';
import { createPhotoBatch, type PhotoBatch } from './photo-batch';
import { ProgressBar } from './ProgressBar';
import { useFilePicker } from './use-file-picker';

interface PhotoUploadOptions {
  /** How many photos may be chosen at once. */
  limit: number;
  /** Gets the photos in the order chosen. If it throws, the reason is shown with "Try again". */
  onUploaded: (photos: [Attachment, ...Attachment[]]) => unknown;
}

type Stage =
  | { name: 'uploading'; fraction: number; total: number }
  | { name: 'stopped'; problems: string[]; unfinished: PhotoBatch | null };

/** Picks photos and uploads them at once, for everything but messages. Render `sheet` anywhere. */
export function usePhotoUpload({ limit, onUploaded }: PhotoUploadOptions) {
  const account = useAccount();
  const { offline } = useConnection();
  const [stage, setStage] = useState<Stage | null>(null);
  const running = useRef<PhotoBatch>(null);
  useEffect(() => () => running.current?.cancel(), []);

  async function run(batch: PhotoBatch) {
    running.current = batch;
    const stop = (problems: string[], unfinished: PhotoBatch | null) =>
      setStage(problems.length > 0 ? { name: 'stopped', problems, unfinished } : null);
    try {
      const outcome = await batch.upload((fraction) =>
        setStage({ name: 'uploading', fraction, total: batch.total }),
      );
      if (outcome.status === 'cancelled') return;
      if (outcome.status === 'interrupted') return stop([outcome.message], batch);
      const [first, ...others] = outcome.photos;
      if (first) await onUploaded([first, ...others]);
      stop(outcome.refusals, null);
    } catch (error) {
      stop([describeError(error)], batch);
    }
  }

  function close() {
    running.current?.cancel();
    setStage(null);
  }

  const picker = useFilePicker({
    title: limit === 1 ? 'Choose a photo' : 'Add photos',
    photoLimit: limit,
    onPicked(files) {
      if (files.length > limit)
        toast(`There is room for ${countOf(limit, 'photo')}, so the rest were left out`);
      void run(createPhotoBatch(account, files.slice(0, limit)));
    },
  });

  const unfinished = stage?.name === 'stopped' && stage.unfinished;
  const sheet = !stage ? (
    picker.sheet
  ) : stage.name === 'uploading' ? (
    <Sheet title="Uploading" onClose={close}>
      <Text color="muted">{`${countOf(stage.total, 'photo')} · ${Math.round(stage.fraction * 100)}%`}</Text>
      <ProgressBar label="Uploading" fraction={stage.fraction} />
      <Button label="Cancel" variant="bare" onPress={close} />
    </Sheet>
  ) : (
    <Sheet title="Not added" onClose={close}>
      <Notice tone="error">{stage.problems.join('\n')}</Notice>
      {unfinished && <Button label="Try again" onPress={() => void run(unfinished)} />}
    </Sheet>
  );

  return { choose: () => (offline ? toast(OFFLINE_MESSAGE) : picker.choose()), sheet };
}
