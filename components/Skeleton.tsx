import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column } from '../theme';

const TITLE_WIDTH_PERCENTS = [62, 48, 74, 55];

const Container = styled.View`
  gap: 28px;
  padding: 16px 0;
  overflow: hidden;
`;

const Bar = styled.View<{ $widthPercent: number; $height: number }>`
  width: ${({ $widthPercent }) => $widthPercent}%;
  height: ${({ $height }) => $height}px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

type Props = {
  /** Accessibility label, such as "Loading songs". */
  label: string;
  rowCount?: number;
};

/** The loading state of a list or chart. */
export function Skeleton({ label, rowCount = 6 }: Props): ReactElement {
  return (
    <Container accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rowCount }, (_, index) => {
        const widthPercent =
          TITLE_WIDTH_PERCENTS[index % TITLE_WIDTH_PERCENTS.length];
        return (
          <Column key={index} $gap={8}>
            <Bar $widthPercent={widthPercent} $height={20} />
            <Bar $widthPercent={widthPercent - 20} $height={14} />
          </Column>
        );
      })}
    </Container>
  );
}
