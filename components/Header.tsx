import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column, ListTitle, metrics, Row } from '../theme';
import { IconButton } from './IconButton';

const Container = styled(Row)`
  width: 100%;
  max-width: ${metrics.maxContentWidth}px;
  min-height: 56px;
  align-self: center;
  padding: 4px 8px;
`;

type Props = {
  title?: string;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows a close button, for a modal screen. */
  onClose?: () => void;
  /** Icon buttons or a `HeaderButton`, at the end. */
  children?: ReactNode;
};

export function Header({
  title,
  onBack,
  onClose,
  children,
}: Props): ReactElement {
  return (
    <Container $gap={4}>
      {onBack && (
        <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      )}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      <Column $fill>
        {title ? (
          <ListTitle role="heading" numberOfLines={1}>
            {title}
          </ListTitle>
        ) : null}
      </Column>
      {children}
    </Container>
  );
}
