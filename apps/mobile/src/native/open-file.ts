import { open } from 'react-native-file-viewer-turbo';
import { failed, type DeviceFile, type OpenOutcome } from './outcomes';
import { namedCopy } from './phone/named-copy';

export async function openFile(file: DeviceFile): Promise<OpenOutcome> {
  try {
    // The viewer gets a plain path, because it decodes only part of a `file:` address.
    await open(await namedCopy(file), { displayName: file.name });
    return { status: 'opened' };
  } catch (error) {
    // The library gives every failure the same code, so only the wording tells them apart.
    const noApp =
      error instanceof Error && /No app associated|File not supported/.test(error.message);
    return noApp ? { status: 'no_app' } : failed("This file couldn't be opened");
  }
}
