import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/IconButton';
import { COMPACT_FONT_SCALE, Row, Secondary } from '../../../theme';

const Bar = styled(Row)`
  padding: 0 8px;
`;

const Value = styled(Secondary)`
  min-width: 66px;
`;

type Props = {
  /** Completes the accessibility labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  children: ReactNode;
};

/** A bar for something that is running, with its rate adjustable at the end. */
export function ControlBar({
  label,
  value,
  valueText,
  minimum,
  maximum,
  onChange,
  children,
}: Props): ReactElement {
  return (
    <Bar $gap={0}>
      <Row $fill $gap={4}>
        {children}
      </Row>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        disabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Value
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        $font="semiBold"
        $color="text"
        $centered
      >
        {valueText}
      </Value>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        disabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Bar>
  );
}
