import { Children, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

const Container = styled.View`
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Strip = styled.View`
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;

/** The bars under a chart, one per child, down to the bottom edge of the screen. */
export function ChartFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Container style={{ paddingBottom: insets.bottom }}>
      {Children.map(children, bar => (bar ? <Strip>{bar}</Strip> : null))}
    </Container>
  );
}
