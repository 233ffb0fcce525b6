import {
  RenderingCancelledException,
  type PDFPageProxy,
  type RenderTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { sendEvent } from './messages';

/** iOS leaves a canvas blank above 16 million pixels, and limits their total. */
const MAX_CANVAS_PIXELS = 8_000_000;

/** One page: a box with the page's proportions, holding a canvas while visible. */
export class PageView {
  readonly element = document.createElement('div');
  private isVisible = false;
  private renderedWidth = 0;
  private renderTask: RenderTask | null = null;

  constructor(
    private readonly page: PDFPageProxy,
    pageCount: number,
  ) {
    const { width, height } = page.getViewport({ scale: 1 });
    this.element.className = 'page';
    this.element.style.aspectRatio = `${width} / ${height}`;
    this.element.setAttribute('role', 'img');
    this.element.setAttribute(
      'aria-label',
      `Page ${page.pageNumber} of ${pageCount}`,
    );
  }

  setVisible(isVisible: boolean): void {
    this.isVisible = isVisible;
    if (isVisible) {
      this.render();
    } else {
      this.renderTask?.cancel();
      this.renderedWidth = 0;
      this.releaseCanvas();
      this.page.cleanup();
    }
  }

  async render(): Promise<void> {
    if (!this.isVisible || this.renderedWidth === this.element.clientWidth) {
      return;
    }
    this.renderTask?.cancel();
    this.renderedWidth = this.element.clientWidth;

    const viewport = this.page.getViewport({ scale: this.getRenderScale() });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    this.renderTask = this.page.render({
      canvasContext: canvas.getContext('2d')!,
      viewport,
    });
    try {
      await this.renderTask.promise;
      this.releaseCanvas();
      this.element.append(canvas);
    } catch (error) {
      if (!(error instanceof RenderingCancelledException)) {
        sendEvent({ type: 'error', error: 'damaged' });
      }
    }
  }

  private getRenderScale(): number {
    const { width, height } = this.page.getViewport({ scale: 1 });
    const screenScale = (this.renderedWidth * window.devicePixelRatio) / width;
    return Math.min(
      screenScale,
      Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    );
  }

  private releaseCanvas(): void {
    const canvas = this.element.querySelector('canvas');
    if (canvas) {
      // WebKit frees the pixels of a detached canvas only when it is resized.
      canvas.width = 0;
      canvas.remove();
    }
  }
}
