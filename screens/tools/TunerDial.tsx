import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Secondary, type ColorName } from '../../theme';

export const IN_TUNE_CENTS = 5;

const DEGREES_PER_CENT = 1;
const TICK_CENTS = Array.from({ length: 21 }, (_, index) => index * 5 - 50);
const NEEDLE_TIMING = { duration: 120 };
/** As fractions of the radius. The dial is tall enough for the needle at ±50 cents. */
const NEEDLE_LENGTH = 0.5;
const DIAL_HEIGHT = 0.7;
/** The ticks span 50° to each side of a pivot that lies below the dial. */
const MAX_ANGLE_RADIANS = (50 * DEGREES_PER_CENT * Math.PI) / 180;

/** Rotates about its center, so it is as tall as the circle of ticks. */
const styles = StyleSheet.create({
  spoke: { position: 'absolute', top: 0, width: 6, alignItems: 'center' },
});

const Dial = styled.View`
  align-self: center;
  align-items: center;
  justify-content: flex-end;
  overflow: hidden;
`;

const Mark = styled.View<{
  $color: ColorName;
  $width: number;
  $length: number;
}>`
  width: ${({ $width }) => $width}px;
  height: ${({ $length }) => $length}px;
  border-radius: ${({ $width }) => $width / 2}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Tick = styled(Mark)`
  margin-top: 8px;
  opacity: ${({ $color }) => ($color === 'success' ? 1 : 0.6)};
`;

const Labels = styled.View`
  flex-direction: row;
  justify-content: space-between;
  align-self: stretch;
`;

const Ticks = memo(({ radius }: { radius: number }) =>
  TICK_CENTS.map(cents => (
    <View
      key={cents}
      style={[
        styles.spoke,
        {
          height: 2 * radius,
          transform: [{ rotate: `${cents * DEGREES_PER_CENT}deg` }],
        },
      ]}
    >
      <Tick
        $color={Math.abs(cents) <= IN_TUNE_CENTS ? 'success' : 'textSecondary'}
        $width={3}
        $length={cents % 25 === 0 ? 28 : 16}
      />
    </View>
  )),
);

type Props = {
  width: number;
  /** From -50 to +50. */
  cents: number;
  needleColor: ColorName;
};

/** Decorative: the reading under it says the same in text. */
export function TunerDial({ width, cents, needleColor }: Props): ReactElement {
  const radius = width / 2 / Math.sin(MAX_ANGLE_RADIANS);
  const height = radius * DIAL_HEIGHT;
  const angle = useSharedValue(0);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle.value}deg` }],
  }));

  useEffect(() => {
    angle.value = withTiming(cents * DEGREES_PER_CENT, NEEDLE_TIMING);
  }, [angle, cents]);

  return (
    <Dial aria-hidden style={{ width, height }}>
      <Ticks radius={radius} />
      <Animated.View
        style={[styles.spoke, { height: 2 * radius }, needleStyle]}
      >
        <Mark
          $color={needleColor}
          $width={5}
          $length={radius * NEEDLE_LENGTH}
        />
      </Animated.View>
      <Labels>
        <Secondary allowFontScaling={false}>−50</Secondary>
        <Secondary allowFontScaling={false}>+50</Secondary>
      </Labels>
    </Dial>
  );
}
