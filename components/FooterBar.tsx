import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Content, Row } from '../theme';

const VERTICAL_PADDING = 12;

const Bar = styled.View`
  padding-top: ${VERTICAL_PADDING}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** The main actions of a screen or sheet: one or two buttons with `fill`. */
export function FooterBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Bar style={{ paddingBottom: Math.max(insets.bottom, VERTICAL_PADDING) }}>
      <Content>
        <Row>{children}</Row>
      </Content>
    </Bar>
  );
}
