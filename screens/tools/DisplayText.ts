import styled from 'styled-components/native';
import { Body } from '../../theme';

/** Text that is read from a distance. It is already large, so it ignores the font scale. */
export const DisplayText = styled(Body).attrs({
  $font: 'bold',
  allowFontScaling: false,
})<{ $size: number }>`
  font-size: ${({ $size }) => $size}px;
  line-height: ${({ $size }) => Math.round($size * 1.1)}px;
  font-variant: tabular-nums;
`;
