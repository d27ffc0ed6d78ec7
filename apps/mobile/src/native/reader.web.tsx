import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { blobAt, saveToDownloads } from './browser/blob-uris';
import { showPdf } from './browser/pdf-viewer';
import type * as Phone from './reader';

const STYLES = `
  .pdf-pages { position: absolute; inset: 0; overflow: auto scroll; touch-action: pan-x pan-y; }
  .pdf-pages .page::after { display: none !important; }
`;

function PdfView({ uri, onState, ref }: Phone.PdfViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const shown = useRef<Phone.Zoomable>(null);
  const report = useEffectEvent(onState);
  useImperativeHandle(ref, () => ({ zoomBy: (factor) => shown.current?.zoomBy(factor) }));

  useEffect(() => {
    if (!container.current) return;
    const closed = new AbortController();
    const { signal } = closed;
    void showPdf(container.current, uri, signal, (state) => signal.aborted || report(state)).then(
      (viewer) => (shown.current = viewer),
    );
    return () => closed.abort();
  }, [uri]);

  return (
    <div ref={container} className="pdf-pages" role="document" aria-label="Pages" tabIndex={0}>
      <div className="pdfViewer" />
      <style>{STYLES}</style>
    </div>
  );
}

async function readText(uri: string) {
  const { decodeText } = await import('./browser/decode-text');
  return decodeText(new Uint8Array(await blobAt(uri).arrayBuffer()));
}

export const reader: typeof Phone.reader = { PdfView, readText, save: saveToDownloads };
