import type { Ref } from 'react';

import type { PedalDirection } from '../types';

export type PdfError = 'password' | 'damaged' | 'unavailable';

export interface PdfViewHandle {
  /** Scrolls by most of the view's height, or calls `onEdgeReached` if it cannot. */
  scrollPage(direction: PedalDirection): void;
}

/** Fills its parent, and shows every page at full width with pinch zoom. */
export type PdfViewProps = {
  /** A FileStore path. */
  path: string;
  /** In pixels per second; 0 or omitted is off. */
  autoScrollSpeed?: number;
  ref?: Ref<PdfViewHandle>;
  onLoad?: (pageCount: number) => void;
  /** The error is `unavailable` if `path` cannot be read or pdf.js cannot start. */
  onError?: (error: PdfError) => void;
  onTouchStart?: () => void;
  onTap?: () => void;
  onAutoScrollEnd?: () => void;
  onEdgeReached?: (direction: PedalDirection) => void;
  /** A touch gives the view the keyboard focus, and pedal presses then arrive here. */
  onPedalPress?: (direction: PedalDirection) => void;
};

/** From the app to the page in pdfViewer/. */
export type ViewerCommand =
  | { type: 'open'; base64: string }
  | { type: 'setAutoScrollSpeed'; speed: number }
  | { type: 'scrollPage'; direction: PedalDirection };

/** From the page to the app. */
export type ViewerEvent =
  | { type: 'ready' | 'touchStart' | 'tap' | 'autoScrollEnd' }
  | { type: 'load'; pageCount: number }
  | { type: 'error'; error: PdfError }
  | { type: 'zoom'; isZoomed: boolean }
  | { type: 'edgeReached' | 'pedalPress'; direction: PedalDirection };
