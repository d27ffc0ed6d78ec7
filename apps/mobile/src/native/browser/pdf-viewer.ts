import type * as Library from 'pdfjs-dist';
import type * as Components from 'pdfjs-dist/web/pdf_viewer.mjs';
import type { PdfState, Zoomable } from '../reader';
import { blobAt } from './blob-uris';
import { readerPath } from './pdf-reader-files';

/** pdf.js keeps about ten pages drawn. Past this size it draws only the part in view sharply. */
const PIXELS_PER_PAGE = 2 ** 22;
const REDRAW_DELAY_MS = 300;
const WHEEL_PIXELS_TO_DOUBLE = 200;

declare const pdfjsLib: typeof Library;
declare const pdfjsViewer: typeof Components;

/** A browser never asks again for a module that failed, so each try gets an address of its own. */
let failedLoads = 0;

/** Not by `import()`, whose failure the app takes for a new release, and reloads. */
async function loadReader(signal: AbortSignal) {
  const add = (tag: 'link' | 'script', attributes: object) =>
    new Promise((onload, onerror) => {
      const element = Object.assign(document.createElement(tag), attributes, { onload, onerror });
      document.head.prepend(element);
      signal.addEventListener('abort', () => element.remove());
    });
  const run = (name: string) =>
    add('script', { type: 'module', src: `${readerPath(name)}#${failedLoads}` });
  try {
    await Promise.all([
      add('link', { rel: 'stylesheet', href: readerPath('pdf_viewer.css') }),
      // The components look for the library as they load.
      run('pdf.min.mjs').then(() => run('pdf_viewer.mjs')),
    ]);
    return { library: pdfjsLib, components: pdfjsViewer };
  } catch {
    failedLoads++;
    return null;
  }
}

/** Without a scripting manager, and without its sandbox on the server, no file's script can run. */
function createViewer(
  { library, components }: { library: typeof Library; components: typeof Components },
  container: HTMLDivElement,
  signal: AbortSignal,
) {
  const eventBus = new components.EventBus();
  const linkService = new components.PDFLinkService({
    eventBus,
    externalLinkTarget: components.LinkTarget.BLANK,
  });
  const options = {
    container,
    eventBus,
    linkService,
    abortSignal: signal,
    removePageBorders: true,
    maxCanvasPixels: PIXELS_PER_PAGE,
    imageResourcesPath: readerPath(),
    // Forms show their answers, but take none, since Save gives the file as it was sent.
    annotationMode: library.AnnotationMode.ENABLE,
    annotationEditorMode: library.AnnotationEditorType.DISABLE,
  };
  const viewer = new components.PDFViewer(options);
  linkService.setViewer(viewer);

  let wantedScale = 0;
  function zoomBy(factor: number, origin?: number[]) {
    // pdf.js rounds each step to a hundredth, which would swallow a slow pinch.
    if (Math.abs(wantedScale - viewer.currentScale) > 0.01) wantedScale = viewer.currentScale;
    wantedScale *= factor;
    const scaleFactor = wantedScale / viewer.currentScale;
    viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
  }
  listenForZoom(container, zoomBy, signal);

  // The window's width, up to a comfortable size for reading.
  const fitWidth = () => void (viewer.currentScaleValue = 'auto');
  const resizes = new ResizeObserver(() => viewer.currentScaleValue === 'auto' && fitWidth());
  resizes.observe(container);
  signal.addEventListener('abort', () => resizes.disconnect());
  eventBus.on('pagesinit', fitWidth);
  return { viewer, linkService, eventBus, zoomBy };
}

/** A pinch, on a screen or on a trackpad, which reports it as the wheel with Ctrl held. */
function listenForZoom(
  container: HTMLElement,
  zoomBy: (factor: number, origin: number[]) => void,
  signal: AbortSignal,
) {
  function zoomAt(factor: number, x: number, y: number) {
    const { left, top } = container.getBoundingClientRect();
    zoomBy(factor, [x - left, y - top]);
  }
  function onWheel(event: WheelEvent) {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomAt(2 ** (-event.deltaY / WHEEL_PIXELS_TO_DOUBLE), event.clientX, event.clientY);
  }
  let spread = 0;
  function onTouch(event: TouchEvent) {
    const [one, other] = event.touches;
    if (!one || !other) return;
    if (event.cancelable) event.preventDefault();
    const before = event.type === 'touchmove' ? spread : 0;
    spread = Math.hypot(one.clientX - other.clientX, one.clientY - other.clientY);
    if (before && spread) {
      zoomAt(spread / before, (one.clientX + other.clientX) / 2, (one.clientY + other.clientY) / 2);
    }
  }
  const options = { passive: false, signal };
  container.addEventListener('wheel', onWheel, options);
  container.addEventListener('touchstart', onTouch, options);
  container.addEventListener('touchmove', onTouch, options);
}

/** Draws a PDF in `container` until `signal` aborts. Null when it cannot; `report` hears why. */
export async function showPdf(
  container: HTMLDivElement,
  uri: string,
  signal: AbortSignal,
  report: (state: PdfState) => unknown,
): Promise<Zoomable | null> {
  const reader = await loadReader(signal);
  if (!reader) report({ status: 'no_reader' });
  if (!reader || signal.aborted) return null;
  const { getDocument, PasswordResponses, PDFWorker, VerbosityLevel } = reader.library;
  const { viewer, linkService, eventBus, zoomBy } = createViewer(reader, container, signal);

  const port = new Worker(readerPath('pdf.worker.min.mjs'), { type: 'module' });
  port.onerror = () => report({ status: 'no_reader' });
  try {
    const task = getDocument({
      data: await blobAt(uri).arrayBuffer(),
      worker: PDFWorker.create({ port, verbosity: VerbosityLevel.ERRORS }),
      cMapUrl: readerPath(),
      standardFontDataUrl: readerPath(),
      wasmUrl: readerPath(),
      // Our content security policy allows neither.
      isEvalSupported: false,
      useWasm: false,
    });
    const close = () => void task.destroy().finally(() => port.terminate());
    if (signal.aborted) close();
    signal.addEventListener('abort', close);
    task.onPassword = (unlock: (password: string) => void, reason: number) =>
      report({
        status: 'locked',
        wasWrong: reason === PasswordResponses.INCORRECT_PASSWORD,
        unlock,
      });

    const pdf = await task.promise;
    const reportPage = () =>
      report({ status: 'open', page: viewer.currentPageNumber, pages: pdf.numPages });
    eventBus.on('pagechanging', reportPage);
    viewer.setDocument(pdf);
    linkService.setDocument(pdf);
    await viewer.firstPagePromise;
    reportPage();
    return { zoomBy };
  } catch {
    port.terminate();
    report({ status: 'damaged' });
    return null;
  }
}
