import { PRODUCT_NAME } from '@pgc/shared';
import type { SaveRequest, SaveResult } from '../../attachments/file-saver';
import type { SentFile } from '../../attachments/sent-file';
import type { Destination } from '../../native/file-batch';
import { saveFiles } from '../../native/save-files';
import { shareFiles } from '../../native/share';
import { useAccount } from '../../store';
import { toast, toastError } from '../toast';
import { useSavingNotices } from './SavingFrame';
import { describeMissed, describeSaved } from './saving-wording';

const shareTogether: Destination = async (first, rest) => {
  const files = [first];
  for (let file = await rest.next(); file; file = await rest.next()) files.push(file);
  return shareFiles(files);
};

function announce(result: SaveResult, files: readonly SentFile[]) {
  const { outcome, count } = result;
  const missed = describeMissed(result);
  if (outcome.status === 'cancelled') return;
  if (outcome.status === 'denied') useSavingNotices.setState({ denial: outcome.message });
  else if (outcome.status === 'failed') toastError(outcome.message);
  else if (missed) useSavingNotices.setState({ missed });
  else if (outcome.status !== 'shared') toast(describeSaved(files, count));
}

/**
 * Saves or shares files; `title` names their ZIP. The work outlasts the caller, ignores a repeated
 * tap, and shows its own progress and result.
 */
export function useSaveFiles() {
  const { saver } = useAccount().fileCache;
  const starter =
    (purpose: SaveRequest['purpose'], destination: Destination) =>
    (files: readonly SentFile[], title: string = PRODUCT_NAME) =>
      void saver
        .run({ purpose, files, title }, destination)
        .then((result) => result && announce(result, files));
  return { save: starter('save', saveFiles), share: starter('share', shareTogether) };
}
