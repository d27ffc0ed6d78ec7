import Share, { type ShareOptions } from 'react-native-share';
import { failed, type DeviceFile, type ShareOutcome } from './outcomes';
import { namedCopy } from './phone/named-copy';
import { uriOfPath } from './phone/paths';

const couldNotShare = () => failed("This couldn't be shared");

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return { status: success ? 'shared' : 'cancelled' };
}

export const shareText = (text: string): Promise<ShareOutcome> =>
  openShareSheet({ message: text }).catch(couldNotShare);

export const shareFile = (file: DeviceFile): Promise<ShareOutcome> =>
  namedCopy(file)
    .then((path) => openShareSheet({ url: uriOfPath(path), type: file.mime }))
    .catch(couldNotShare);
