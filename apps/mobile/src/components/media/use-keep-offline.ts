import type { Referrer } from '../../attachments/referrers';
import { useAccount } from '../../store';
import { useFileStatus } from '../../store/files';
import { toastError } from '../toast';
import { isUploaded, type ShownFile } from './Thumbnail';

/** Where a document stands on this device, with its "Keep offline" switch. Null while unsent. */
export function useKeepOffline(file: ShownFile, referrer: Referrer) {
  const { documents } = useAccount().fileCache;
  const status = useFileStatus(isUploaded(file) ? file.url : '');
  if (!isUploaded(file) || referrer.kind === 'draft') return null;
  return {
    ...status,
    toggleKept: () => void documents.keep(file, referrer, !status.kept).catch(toastError),
    cancel: () => void documents.cancel(file.url).catch(toastError),
  };
}
