import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column, metrics, Secondary } from '../theme';
import { ErrorText } from './ErrorText';

type FrameProps = { $isFocused?: boolean; $hasError?: boolean };

function getBorderWidth({ $isFocused, $hasError }: FrameProps): number {
  return $isFocused || $hasError ? 2 : 1;
}

/** The box around an input. Its padding offsets the border width, so focus moves no text. */
export const FieldFrame = styled.View<FrameProps>`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${metrics.controlHeight}px;
  padding: ${props => 2 - getBorderWidth(props)}px
    ${props => 13 - getBorderWidth(props)}px;
  border-radius: ${metrics.controlRadius}px;
  border-width: ${getBorderWidth}px;
  border-color: ${({ theme, $isFocused, $hasError }) =>
    theme.colors[$hasError ? 'error' : $isFocused ? 'accent' : 'border']};
  background-color: ${({ theme }) => theme.colors.surface};
`;

export type FieldProps = {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Outlines the control as `error` does, for a message that is shown elsewhere. */
  isInvalid?: boolean;
  /** Shares the width of a `Row` equally with its siblings. */
  fill?: boolean;
};

/** A form control with its label above and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column $gap={6} $fill={fill}>
      {!isLabelHidden && <Secondary aria-hidden>{label}</Secondary>}
      {children}
      <ErrorText message={error} />
      {!error && hint ? <Secondary>{hint}</Secondary> : null}
    </Column>
  );
}
