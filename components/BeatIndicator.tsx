import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row, type ColorName } from '../theme';

/** Diameter of an unaccented beat, as a fraction of `size`. */
const PLAIN_BEAT_SCALE = 0.7;
/** Bars of more beats than this get smaller dots, to fit a 320 pt screen. */
const MAX_FULL_SIZE_BEAT_COUNT = 6;

const Dots = styled(Row)<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  justify-content: center;
`;

const Dot = styled.View<{ $diameter: number; $background: ColorName }>`
  width: ${({ $diameter }) => $diameter}px;
  height: ${({ $diameter }) => $diameter}px;
  border-radius: ${({ $diameter }) => $diameter / 2}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

type Props = {
  beatsPerBar: number;
  /** The lit beat, from 0; `null` lights none. */
  beatIndex: number | null;
  /** Diameter of the accented first beat. */
  size?: number;
};

/** One dot per beat of the bar. */
export function BeatIndicator({
  beatsPerBar,
  beatIndex,
  size = 44,
}: Props): ReactElement {
  const accentDiameter =
    size * Math.min(1, MAX_FULL_SIZE_BEAT_COUNT / beatsPerBar);
  return (
    <Dots
      accessible
      role="img"
      aria-label={
        beatIndex === null
          ? `${beatsPerBar} beats per bar`
          : `Beat ${beatIndex + 1} of ${beatsPerBar}`
      }
      $height={size}
      $gap={accentDiameter / 3}
    >
      {Array.from({ length: beatsPerBar }, (_, index) => (
        <Dot
          key={index}
          $diameter={accentDiameter * (index === 0 ? 1 : PLAIN_BEAT_SCALE)}
          $background={index === beatIndex ? 'accentText' : 'border'}
        />
      ))}
    </Dots>
  );
}
