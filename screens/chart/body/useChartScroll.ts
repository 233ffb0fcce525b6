import {
  useCallback,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  useAnimatedRef,
  useReducedMotion,
  useSharedValue,
  type AnimatedRef,
} from 'react-native-reanimated';
import type { ChartPage } from '../../../components/chart/chartPage';
import {
  getCurrentSectionIndex,
  getMaxScrollOffset,
  getSectionStart,
} from '../../../components/chart/readingPosition';
import { useReadingPosition } from '../../../components/chart/useReadingPosition';
import type { PedalDirection } from '../../../services/device/types';
import type { ScrollProps, SectionJump } from './types';
import { useAutoScrollFrames } from './useAutoScrollFrames';

/** Share of the viewport that a pedal scrolls; the rest stays visible for context. */
const PAGE_SHARE = 0.75;
/** A pedal changes song when fewer points than this remain to scroll. */
const EDGE_TOLERANCE = 12;
/** Upper bound of the platforms' scroll animation. */
const PAGE_ANIMATION_MS = 500;

export type ChartScrollOptions = ScrollProps & {
  currentSectionIndex: number;
  sectionJump: SectionJump | null;
  onSectionChange: (sectionIndex: number) => void;
};

type ChartScroll = {
  renderOffset: number;
  scrollViewProps: ScrollViewProps & { ref: AnimatedRef<ScrollView> };
};

/** Everything that moves a text chart: the finger, section jumps, the pedal and auto-scroll. */
export function useChartScroll(
  page: ChartPage,
  viewportHeight: number,
  options: ChartScrollOptions,
): ChartScroll {
  const { autoScrollSpeed, sectionJump } = options;
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const autoScrollOffset = useSharedValue(0);
  const lastPageScrollRef = useRef({ time: 0, offset: 0 });
  const isMotionReduced = useReducedMotion();
  const maxOffset = getMaxScrollOffset(page, viewportHeight);
  const isAutoScrolling = autoScrollSpeed > 0;

  const scrollToOffset = useCallback(
    (y: number, animated = false) => {
      autoScrollOffset.value = y;
      scrollViewRef.current?.scrollTo({ y, animated });
    },
    [autoScrollOffset, scrollViewRef],
  );
  const position = useReadingPosition({ page, viewportHeight, scrollToOffset });

  const startFromCurrentOffset = useEffectEvent(() => {
    autoScrollOffset.value = position.getOffset();
  });
  useLayoutEffect(() => {
    if (isAutoScrolling) {
      startFromCurrentOffset();
    }
  }, [isAutoScrolling]);
  useAutoScrollFrames({
    scrollViewRef,
    offset: autoScrollOffset,
    maxOffset,
    speed: autoScrollSpeed,
    onEnd: options.onAutoScrollEnd,
  });

  const showSection = useEffectEvent((sectionIndex: number) =>
    position.moveTo(getSectionStart(sectionIndex)),
  );
  useLayoutEffect(() => {
    if (sectionJump) {
      showSection(sectionJump.sectionIndex);
    }
  }, [sectionJump]);

  function scrollPage(direction: PedalDirection): void {
    const offset = position.getOffset();
    const remainingDistance =
      direction === 'forward' ? maxOffset - offset : offset;
    if (remainingDistance < EDGE_TOLERANCE) {
      options.onEdgeReached(direction);
      return;
    }
    // A press during the animation continues from where that animation ends.
    const isAnimating =
      Date.now() - lastPageScrollRef.current.time < PAGE_ANIMATION_MS;
    const startOffset = isAnimating ? lastPageScrollRef.current.offset : offset;
    const distance =
      (direction === 'forward' ? 1 : -1) * viewportHeight * PAGE_SHARE;
    const targetOffset = Math.max(
      0,
      Math.min(maxOffset, startOffset + distance),
    );
    lastPageScrollRef.current = { time: Date.now(), offset: targetOffset };
    scrollToOffset(targetOffset, !isMotionReduced && !isAutoScrolling);
  }
  useImperativeHandle(options.ref, () => ({ scrollPage }));

  function handleScroll(offset: number): void {
    if (position.trackOffset(offset) && maxOffset > 0) {
      options.onSectionChange(
        getCurrentSectionIndex(page, offset, viewportHeight),
      );
    }
  }

  return {
    renderOffset: position.renderOffset,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: event => handleScroll(event.nativeEvent.contentOffset.y),
      onScrollBeginDrag: options.onTouchStart,
      onContentSizeChange: position.handleContentSizeChange,
    },
  };
}
