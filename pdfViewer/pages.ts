import { toByteArray } from 'base64-js';
import {
  getDocument,
  GlobalWorkerOptions,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { pageList, scroller } from './elements';
import { sendEvent } from './messages';
import { PageView } from './PageView';

/** The bundled pdf.js worker, which build.ts defines. */
declare const WORKER_SOURCE: string;

const RERENDER_DELAY_MS = 150;

const workerUrl = URL.createObjectURL(
  new Blob([WORKER_SOURCE], { type: 'text/javascript' }),
);
const pageViews = new Map<Element, PageView>();
let worker: Worker | null = null;
let loadingTask: PDFDocumentLoadingTask | null = null;
let rerenderTimer = 0;

// Only pages within one screen of the viewport hold a canvas.
const visibilityObserver = new IntersectionObserver(
  entries =>
    entries.forEach(entry =>
      pageViews.get(entry.target)?.setVisible(entry.isIntersecting),
    ),
  { root: scroller, rootMargin: '100% 0px' },
);

// The old canvas is stretched until a zoom or rotation has settled.
new ResizeObserver(() => {
  clearTimeout(rerenderTimer);
  rerenderTimer = window.setTimeout(
    () => pageViews.forEach(pageView => pageView.render()),
    RERENDER_DELAY_MS,
  );
}).observe(pageList);

export async function openDocument(base64: string): Promise<void> {
  closeDocument();
  worker = new Worker(workerUrl);
  worker.onerror = () => sendEvent({ type: 'error', error: 'unavailable' });
  GlobalWorkerOptions.workerPort = worker;
  const task = getDocument({
    data: toByteArray(base64),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  loadingTask = task;
  try {
    const views = await createPageViews(await task.promise);
    if (task === loadingTask) {
      views.forEach(addPageView);
      sendEvent({ type: 'load', pageCount: views.length });
    }
  } catch (error) {
    if (task === loadingTask) {
      const isPasswordError =
        error instanceof Error && error.name === 'PasswordException';
      sendEvent({
        type: 'error',
        error: isPasswordError ? 'password' : 'damaged',
      });
    }
  }
}

function closeDocument(): void {
  visibilityObserver.disconnect();
  pageViews.forEach(pageView => pageView.setVisible(false));
  pageViews.clear();
  pageList.replaceChildren();
  worker?.terminate();
}

async function createPageViews(pdf: PDFDocumentProxy): Promise<PageView[]> {
  if (pdf.numPages === 0) {
    throw new Error('numPages is 0');
  }
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
  );
  return pages.map(page => new PageView(page, pdf.numPages));
}

function addPageView(pageView: PageView): void {
  pageViews.set(pageView.element, pageView);
  pageList.append(pageView.element);
  visibilityObserver.observe(pageView.element);
}
