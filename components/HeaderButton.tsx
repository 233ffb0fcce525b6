import styled from 'styled-components/native';
import { metrics } from '../theme';
import { Button } from './Button';

/** A `Button` in a `Header`, aligned with the content's gutter. */
export const HeaderButton = styled(Button)`
  min-height: ${metrics.touchTarget}px;
  margin-right: 8px;
`;
