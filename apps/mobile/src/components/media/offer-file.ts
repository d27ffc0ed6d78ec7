import type { DeviceFile } from '../../native/outcomes';
import { shareFile } from '../../native/share';
import { toast } from '../toast';

/** Opens the share sheet, and says what happened where the system does not. */
export async function offerFile(file: DeviceFile): Promise<void> {
  const outcome = await shareFile(file);
  if (outcome.status === 'downloaded') toast('Saved to your downloads');
  if (outcome.status === 'failed') toast(outcome.message);
}
