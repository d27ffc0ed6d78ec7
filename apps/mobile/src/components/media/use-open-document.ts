import { useFocusEffect, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { AppState, type View } from 'react-native';
import type { Referrer } from '../../attachments/referrers';
import { openFile } from '../../native/open-file';
import type { DeviceFile } from '../../native/outcomes';
import { isTyping } from '../../native/typing';
import { useAccount } from '../../store';
import { confirmThen } from '../confirm';
import { toast, toastError } from '../toast';
import { isUploaded, type ShownFile } from './Thumbnail';
import { offerFile } from './offer-file';
import { isOnScreen } from './on-screen';

export interface OpenedDocument {
  file: ShownFile;
  referrer: Referrer;
  uri: string;
}

/** Of several downloads, only the one asked for last may open. */
let latestTap: object | null = null;

function offerShareInstead(file: DeviceFile) {
  const title = 'No app on this phone opens this file';
  const message = 'You can share it to another app or device.';
  confirmThen({ title, message, action: 'Share' }, () => offerFile(file));
}

/** Returns a check that the person is still looking at the card that they have just tapped. */
function noteTap(card: { current: View | null }, visit: { current: object | null }) {
  const tap = { visit: visit.current, wasTyping: isTyping() };
  latestTap = tap;
  return () =>
    latestTap === tap &&
    visit.current === tap.visit &&
    AppState.currentState === 'active' &&
    (tap.wasTyping || !isTyping()) &&
    isOnScreen(card.current);
}

/** Downloads a document, unless it is here, and opens it unless the person has moved on. */
export function useOpenDocument(file: ShownFile, referrer: Referrer) {
  const { fileCache, localFiles } = useAccount();
  const navigation = useNavigation<NavigationProp<{ Reader: OpenedDocument }>>();
  const card = useRef<View>(null);
  const visit = useRef<object>(null);
  useFocusEffect(
    useCallback(() => {
      visit.current = {};
      return () => void (visit.current = null);
    }, []),
  );

  async function locate(): Promise<string | null> {
    if (!isUploaded(file)) return localFiles.uri(file);
    const { url } = file;
    const fetched = fileCache.has(url) ? null : await fileCache.documents.download(file, referrer);
    const outcome =
      fetched && fetched.status !== 'stored'
        ? fetched
        : await fileCache.load({ url, referrer, attachment: file });
    if (outcome.status === 'failed') toast(outcome.message);
    return outcome.status === 'ready' ? outcome.uri : null;
  }

  async function open() {
    const isStillAwaited = noteTap(card, visit);
    const uri = await locate();
    if (!uri || !isStillAwaited()) return;
    const onDevice = { uri, name: file.name, mime: file.mime };
    const outcome = await openFile(onDevice);
    if (outcome.status === 'for_reader') navigation.navigate('Reader', { file, referrer, uri });
    if (outcome.status === 'no_app') offerShareInstead(onDevice);
    if (outcome.status === 'failed') toast(outcome.message);
  }

  return { card, open: () => void open().catch(toastError) };
}
