import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Label, Row } from '../theme';

const Container = styled(Row)`
  min-height: 36px;
`;

type Props = {
  title: string;
  /** Usually a `Button` of the `text` variant. */
  action?: ReactNode;
};

export function SectionHeader({ title, action }: Props): ReactElement {
  return (
    <Container $spread>
      <Label role="heading">{title}</Label>
      {action}
    </Container>
  );
}
