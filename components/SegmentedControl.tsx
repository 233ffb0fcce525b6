import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { metrics, Secondary } from '../theme';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  /** Accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

const TRACK_PADDING = 3;

const Track = styled.View`
  flex-direction: row;
  padding: ${TRACK_PADDING}px;
  border-radius: ${metrics.controlRadius}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  min-height: ${metrics.touchTarget - 2 * TRACK_PADDING}px;
  padding: 4px;
  align-items: center;
  justify-content: center;
  border-radius: 6px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.background : 'transparent')};
`;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Track role="tablist" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            $isSelected={isSelected}
          >
            <Secondary
              $font="semiBold"
              $color={isSelected ? 'text' : 'textSecondary'}
              $centered
            >
              {option.label}
            </Secondary>
          </Segment>
        );
      })}
    </Track>
  );
}
