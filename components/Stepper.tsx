import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { COMPACT_FONT_SCALE, ListTitle, metrics } from '../theme';
import { IconButton } from './IconButton';

export const StepperFrame = styled.View`
  flex-direction: row;
  align-items: center;
  border-radius: ${metrics.controlRadius}px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.accent};
`;

const Value = styled(ListTitle)`
  min-width: 40px;
`;

type Props = {
  /** Completes the accessibility labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  onChange,
}: Props): ReactElement {
  return (
    <StepperFrame>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        disabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Value
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        $font="monoBold"
        $color="accentText"
        $centered
      >
        {value}
      </Value>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        disabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </StepperFrame>
  );
}
