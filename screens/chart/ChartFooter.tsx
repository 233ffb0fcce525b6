import { Children, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { BottomBar } from '../../components/toast/BottomBar';
import { useCompactLayout } from './hooks/useCompactLayout';

const Container = styled.View<{ $isShort: boolean }>`
  background-color: ${({ theme }) => theme.colors.surface};
  ${({ $isShort }) => ($isShort ? 'flex-direction: row; flex-wrap: wrap;' : '')}
`;

const Strip = styled.View<{ $isShort: boolean }>`
  justify-content: center;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  ${({ $isShort }) => ($isShort ? 'flex-grow: 1; flex-basis: 372px;' : '')}
`;

/** The bars under a chart, one per child, down to the bottom edge of the screen. */
export function ChartFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const { isShort } = useCompactLayout();
  return (
    <BottomBar>
      <Container $isShort={isShort} style={{ paddingBottom: insets.bottom }}>
        {Children.map(children, bar =>
          bar ? <Strip $isShort={isShort}>{bar}</Strip> : null,
        )}
      </Container>
    </BottomBar>
  );
}
