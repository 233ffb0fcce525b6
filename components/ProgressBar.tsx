import type { ReactElement } from 'react';
import styled from 'styled-components/native';

const Track = styled.View`
  height: 6px;
  border-radius: 3px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Bar = styled.View<{ $percent: number }>`
  width: ${({ $percent }) => $percent}%;
  height: 100%;
  background-color: ${({ theme }) => theme.colors.accent};
`;

type Props = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

export function ProgressBar({ label, progress }: Props): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar $percent={percent} />
    </Track>
  );
}
