import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Row } from '../../theme';

const Bar = styled(Row)`
  padding: 8px;
`;

type Props = { keyControls: ReactNode; children: ReactNode };

export function ChartToolbar({ keyControls, children }: Props): ReactElement {
  return (
    <Bar role="toolbar" $gap={0} $spread>
      {keyControls}
      <Row $gap={2}>{children}</Row>
    </Bar>
  );
}
