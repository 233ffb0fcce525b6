import type { PedalDirection } from '../services/device/types';
import { pageList, scroller } from './elements';
import { sendEvent } from './messages';

/** Keeps the last lines of the previous screen in view. */
const PAGE_SCROLL_RATIO = 0.85;
/** Browsers round scrollTop to whole pixels. */
const ROUNDING_TOLERANCE = 2;
/** Frames stop in the background, and that time must not be scrolled. */
const MAX_FRAME_DURATION_MS = 1000;

let animationFrame = 0;

function isAtEdge(direction: PedalDirection): boolean {
  const distance =
    direction === 'back'
      ? scroller.scrollTop
      : scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop;
  return distance < ROUNDING_TOLERANCE;
}

export function scrollPage(direction: PedalDirection): void {
  if (isAtEdge(direction)) {
    sendEvent({ type: 'edgeReached', direction });
    return;
  }
  const distance = scroller.clientHeight * PAGE_SCROLL_RATIO;
  // Auto-scroll would interrupt an animation on its next frame.
  const isAnimated =
    animationFrame === 0 &&
    !matchMedia('(prefers-reduced-motion: reduce)').matches;
  scroller.scrollBy({
    top: direction === 'forward' ? distance : -distance,
    behavior: isAnimated ? 'smooth' : 'auto',
  });
}

/** `speed` is in pixels per second; 0 stops. */
export function setAutoScrollSpeed(speed: number): void {
  cancelAnimationFrame(animationFrame);
  animationFrame = 0;
  // Holds the fraction of a pixel that scrollTop drops.
  let offset = scroller.scrollTop;
  let previousTime = performance.now();

  function scrollFrame(time: number): void {
    if (Math.abs(scroller.scrollTop - offset) > ROUNDING_TOLERANCE) {
      offset = scroller.scrollTop;
    }
    offset +=
      (speed * Math.min(time - previousTime, MAX_FRAME_DURATION_MS)) / 1000;
    previousTime = time;
    scroller.scrollTop = offset;

    if (pageList.hasChildNodes() && isAtEdge('forward')) {
      animationFrame = 0;
      sendEvent({ type: 'autoScrollEnd' });
    } else {
      animationFrame = requestAnimationFrame(scrollFrame);
    }
  }

  if (speed > 0) {
    animationFrame = requestAnimationFrame(scrollFrame);
  }
}
