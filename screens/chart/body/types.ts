import type { Ref } from 'react';
import type { PedalDirection } from '../../../services/device/types';

export type ChartBodyHandle = {
  /** Scrolls by most of the viewport, or calls `onEdgeReached` if it cannot. */
  scrollPage: (direction: PedalDirection) => void;
};

/** How the player scrolls the body of a chart. */
export type ScrollProps = {
  ref: Ref<ChartBodyHandle>;
  /** In points per second; 0 is off. */
  autoScrollSpeed: number;
  onTouchStart: () => void;
  onTap: () => void;
  onAutoScrollEnd: () => void;
  onEdgeReached: (direction: PedalDirection) => void;
};

/** A request to show a section. Each new object scrolls once. */
export type SectionJump = { sectionIndex: number };
