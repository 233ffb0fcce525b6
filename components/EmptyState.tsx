import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Body, Column, Heading, metrics, Secondary } from '../theme';
import { Icon, type IconName } from './Icon';

/** Below this window height, the icon and spacing shrink so that the buttons stay in view. */
const MIN_REGULAR_HEIGHT = 640;

const Container = styled.View<{ $isCompact: boolean }>`
  flex-grow: 1;
  width: 100%;
  max-width: 420px;
  align-self: center;
  justify-content: center;
  gap: ${({ $isCompact }) => ($isCompact ? 16 : 20)}px;
  padding: ${({ $isCompact }) => ($isCompact ? '12px 0' : `24px ${metrics.gutter}px`)};
`;

const IconTile = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-self: center;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size }) => Math.round($size * 0.27)}px;
  background-color: ${({ theme }) => theme.colors.accentBackground};
`;

type Props = {
  icon: IconName;
  title: string;
  /** The name of the song, file or other item that `title` refers to. */
  subject?: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
};

/** Fills a scroll view or list that has nothing to show; also used for errors, with a retry button. */
export function EmptyState({
  icon,
  title,
  subject,
  message,
  children,
}: Props): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const tileSize = isCompact ? 64 : 88;
  return (
    <Container $isCompact={isCompact}>
      <IconTile $size={tileSize}>
        <Icon name={icon} size={tileSize / 2} color="accentText" />
      </IconTile>
      <Column $gap={10}>
        <Heading $centered>{title}</Heading>
        {subject ? (
          <Body $font="semiBold" $centered>
            “{subject}”
          </Body>
        ) : null}
        {message ? <Secondary $centered>{message}</Secondary> : null}
      </Column>
      {children ? <Column $gap={10}>{children}</Column> : null}
    </Container>
  );
}
