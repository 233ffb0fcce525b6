import { useCallback, useEffect } from 'react';
import type { ScrollView } from 'react-native';
import {
  scrollTo,
  useFrameCallback,
  type AnimatedRef,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { advanceScrollOffset } from '../../../model/autoScroll';

type Options = {
  scrollViewRef: AnimatedRef<ScrollView>;
  /** The offset to advance. Set it whenever something else scrolls the view. */
  offset: SharedValue<number>;
  maxOffset: number;
  /** In points per second; 0 is off. */
  speed: number;
  /** Its identity must be stable. */
  onEnd: () => void;
};

/** Scrolls on the UI thread by elapsed time, so that a busy JavaScript thread changes nothing. */
export function useAutoScrollFrames({
  scrollViewRef,
  offset,
  maxOffset,
  speed,
  onEnd,
}: Options): void {
  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      offset.value = advanceScrollOffset(
        offset.value,
        speed,
        timeSincePreviousFrame ?? 0,
        maxOffset,
      );
      scrollTo(scrollViewRef, 0, offset.value, false);
      if (offset.value >= maxOffset) {
        scheduleOnRN(onEnd);
      }
    },
    [scrollViewRef, offset, maxOffset, speed, onEnd],
  );
  const frameCallback = useFrameCallback(advanceFrame, false);
  const isRunning = speed > 0;
  useEffect(
    () => frameCallback.setActive(isRunning),
    [frameCallback, isRunning],
  );
}
