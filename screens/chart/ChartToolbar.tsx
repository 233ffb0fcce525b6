import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Row } from '../../theme';

const PADDING = 8;

const Bar = styled(Row)`
  padding: ${PADDING}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

type Props = { keyControls: ReactNode; children: ReactNode };

export function ChartToolbar({ keyControls, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Bar
      role="toolbar"
      $gap={0}
      $spread
      style={{ paddingBottom: Math.max(insets.bottom, PADDING) }}
    >
      {keyControls}
      <Row $gap={2}>{children}</Row>
    </Bar>
  );
}
