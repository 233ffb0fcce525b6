import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Secondary } from '../theme';
import { Icon } from './Icon';

const Container = styled.View`
  flex-direction: row;
  gap: 6px;
`;

const IconBox = styled.View`
  padding-top: 2px;
`;

/** An inline error, announced by screen readers. Renders nothing without a message. */
export function ErrorText({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <Container accessible role="alert" aria-live="assertive">
      <IconBox>
        <Icon name="alert-circle" size={16} color="error" />
      </IconBox>
      <Secondary $color="error">{message}</Secondary>
    </Container>
  );
}
