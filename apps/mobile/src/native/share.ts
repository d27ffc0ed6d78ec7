import Share, { type ShareOptions } from 'react-native-share';
import { failed, type DeviceFile, type ShareOutcome } from './outcomes';
import { namedCopies } from './phone/named-copy';
import { uriOfPath } from './phone/paths';

const couldNotShare = () => failed("This couldn't be shared");

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return { status: success ? 'shared' : 'cancelled' };
}

export const shareText = (text: string): Promise<ShareOutcome> =>
  openShareSheet({ message: text }).catch(couldNotShare);

async function offer(files: DeviceFile[]): Promise<ShareOutcome> {
  const urls = (await namedCopies(files)).map(uriOfPath);
  const [type, otherType] = new Set(files.map(({ mime }) => mime));
  // On Android fewer apps take a list, even a list of one.
  const content = urls.length === 1 ? { url: urls[0] } : { urls };
  return openShareSheet({ ...content, type: otherType ? '*/*' : type });
}

export const shareFiles = (files: DeviceFile[]): Promise<ShareOutcome> =>
  offer(files).catch(couldNotShare);

export const shareFile = (file: DeviceFile) => shareFiles([file]);
