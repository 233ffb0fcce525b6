import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Horizontal and vertical distances in points that tell a swipe from a scroll. */
const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_DISTANCE = 16;
const SWIPE_DISTANCE = 80;
/** Seconds of travel at the release velocity that count toward `SWIPE_DISTANCE`. */
const FLING_DURATION = 0.1;
/** Share of the finger's movement that the chart follows where the set ends. */
const END_RESISTANCE = 0.15;

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});

type Props = {
  onPrevious?: () => void;
  onNext?: () => void;
  children: ReactNode;
};

/** Moves through a set with a horizontal swipe. */
export function SwipeArea({
  onPrevious,
  onNext,
  children,
}: Props): ReactElement {
  const translateX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.value }],
  }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(Boolean(onPrevious ?? onNext))
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
        .onUpdate(({ translationX }) => {
          const handler = translationX < 0 ? onNext : onPrevious;
          translateX.value = handler
            ? translationX
            : translationX * END_RESISTANCE;
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const distance = translationX + velocityX * FLING_DURATION;
          const handler = translationX < 0 ? onNext : onPrevious;
          if (
            isCompleted &&
            handler &&
            distance * Math.sign(translationX) > SWIPE_DISTANCE
          ) {
            scheduleOnRN(handler);
          } else {
            translateX.value = withTiming(0);
          }
        }),
    [onNext, onPrevious, translateX],
  );

  return (
    <View style={styles.clip}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.content, animatedStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
