import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Label, Row } from '../../theme';
import type { ChartMetrics } from './chartMetrics';

const Container = styled(Row)`
  position: absolute;
`;

const Rule = styled.View`
  flex: 1;
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;

type Props = {
  label: string;
  top: number;
  width: number;
  metrics: ChartMetrics;
};

export const ChartHeading = memo(function ChartHeadingView({
  label,
  top,
  width,
  metrics: { headingFontSize, headingHeight },
}: Props): ReactElement {
  return (
    <Container $gap={10} style={{ top, width, height: headingHeight }}>
      <Label
        role="heading"
        allowFontScaling={false}
        numberOfLines={1}
        $font="bold"
        style={{ fontSize: headingFontSize, lineHeight: headingFontSize * 1.3 }}
      >
        {label}
      </Label>
      <Rule />
    </Container>
  );
});
