import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column, Heading, metrics, Secondary } from '../theme';
import { Icon, type IconName } from './Icon';

const Container = styled.View`
  flex-grow: 1;
  width: 100%;
  max-width: 420px;
  align-self: center;
  justify-content: center;
  gap: 20px;
  padding: 24px ${metrics.gutter}px;
`;

const IconTile = styled.View`
  width: 88px;
  height: 88px;
  align-self: center;
  align-items: center;
  justify-content: center;
  border-radius: 24px;
  background-color: ${({ theme }) => theme.colors.accentBackground};
`;

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
};

/** Fills a scroll view or list that has nothing to show; also used for errors, with a retry button. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <Container>
      <IconTile>
        <Icon name={icon} size={44} color="accentText" />
      </IconTile>
      <Column $gap={10}>
        <Heading $centered>{title}</Heading>
        {message ? <Secondary $centered>{message}</Secondary> : null}
      </Column>
      {children ? <Column $gap={10}>{children}</Column> : null}
    </Container>
  );
}
