import { pageList, scroller } from './elements';
import { sendEvent } from './messages';

const MAX_ZOOM = 4;
/** Trackpads report a pinch as wheel events with ctrlKey. */
const WHEEL_DELTA_PER_DOUBLING = 100;

let zoom = 1;
let pageWidth = 0;

/** Resizes the pages, keeping the content at (`focusX`, `focusY`) in position. */
function layoutPages(focusX: number, focusY: number): void {
  const { scrollLeft, scrollTop } = scroller;
  const newWidth = scroller.clientWidth * zoom;
  const ratio = pageWidth > 0 ? newWidth / pageWidth : 1;
  pageWidth = newWidth;
  pageList.style.width = `${newWidth}px`;
  scroller.scrollTo(
    (scrollLeft + focusX) * ratio - focusX,
    (scrollTop + focusY) * ratio - focusY,
  );
}

function setZoom(newZoom: number, focusX: number, focusY: number): void {
  const wasZoomed = zoom > 1;
  zoom = Math.min(Math.max(newZoom, 1), MAX_ZOOM);
  layoutPages(focusX, focusY);
  const isZoomed = zoom > 1;
  if (isZoomed !== wasZoomed) {
    sendEvent({ type: 'zoom', isZoomed });
  }
}

function getTouchDistance({ touches }: TouchEvent): number {
  return Math.hypot(
    touches[0].clientX - touches[1].clientX,
    touches[0].clientY - touches[1].clientY,
  );
}

export function resetZoom(): void {
  setZoom(1, 0, 0);
}

/**
 * Zooms by layout, because the WebView's own zoom stretches the canvas and
 * hides part of the scroll range from auto-scroll.
 */
export function enableZoom(): void {
  let zoomPerPixel = 0;

  function startPinch(event: TouchEvent): void {
    if (event.touches.length === 2) {
      zoomPerPixel = zoom / getTouchDistance(event);
    }
  }

  function continuePinch(event: TouchEvent): void {
    if (event.touches.length === 2 && event.cancelable) {
      event.preventDefault();
      const [first, second] = event.touches;
      setZoom(
        zoomPerPixel * getTouchDistance(event),
        (first.clientX + second.clientX) / 2,
        (first.clientY + second.clientY) / 2,
      );
    }
  }

  function zoomByWheel(event: WheelEvent): void {
    if (event.ctrlKey) {
      event.preventDefault();
      setZoom(
        zoom * 2 ** (-event.deltaY / WHEEL_DELTA_PER_DOUBLING),
        event.clientX,
        event.clientY,
      );
    }
  }

  scroller.addEventListener('touchstart', startPinch, { passive: true });
  scroller.addEventListener('touchmove', continuePinch, { passive: false });
  scroller.addEventListener('wheel', zoomByWheel, { passive: false });
  window.addEventListener('resize', () => layoutPages(0, 0));
}
