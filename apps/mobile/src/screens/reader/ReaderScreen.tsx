import { useEffect, useRef, useState } from 'react';
import { AppBar, Screen, toast, toastError } from '../../components';
import { Action, ActionBar } from '../../components/ActionBar';
import { cutInTheMiddle, documentTypeOf } from '../../components/media/document-wording';
import { offerFile } from '../../components/media/offer-file';
import { useKeepOffline } from '../../components/media/use-keep-offline';
import { reader, type PdfState, type Zoomable } from '../../native/reader';
import type { ScreenProps } from '../../navigation/params';
import { PdfDocument } from './PdfDocument';
import { TextDocument } from './TextDocument';

const ZOOM_STEP = 1.25;

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>) {
  const { file, referrer, uri } = route.params;
  const offline = useKeepOffline(file, referrer);
  const shown = useRef<Zoomable>(null);
  const [pdf, setPdf] = useState<PdfState>({ status: 'opening' });
  const onDevice = { uri, name: file.name, mime: file.mime };

  const isGone = offline?.held === false;
  useEffect(() => {
    if (!isGone) return;
    toast("This file isn't available any more");
    navigation.goBack();
  }, [isGone, navigation]);

  function save() {
    reader?.save(onDevice);
    toast('Saved to your downloads');
  }

  return (
    <Screen>
      <AppBar
        title={cutInTheMiddle(file.name, 'title')}
        subtitle={pdf.status === 'open' ? `Page ${pdf.page} of ${pdf.pages}` : undefined}
      />
      {reader && !isGone && (
        <>
          {documentTypeOf(file) === 'pdf' ? (
            <PdfDocument ref={shown} reader={reader} uri={uri} state={pdf} onState={setPdf} />
          ) : (
            <TextDocument ref={shown} reader={reader} uri={uri} />
          )}
          <ActionBar>
            <Action
              icon="minus"
              label="Zoom out"
              onPress={() => shown.current?.zoomBy(1 / ZOOM_STEP)}
            />
            <Action icon="plus" label="Zoom in" onPress={() => shown.current?.zoomBy(ZOOM_STEP)} />
            <Action icon="download" label="Save" onPress={save} />
            <Action
              icon="share"
              label="Share"
              onPress={() => void offerFile(onDevice).catch(toastError)}
            />
            {offline && (
              <Action
                icon="pin"
                label={offline.kept ? 'Kept offline' : 'Keep offline'}
                filled={offline.kept}
                onPress={offline.toggleKept}
              />
            )}
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
