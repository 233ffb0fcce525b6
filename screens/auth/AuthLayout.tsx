import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StorageFailureBanner } from '../common/StorageFailureBanner';

const Form = styled.View`
  width: 100%;
  max-width: 440px;
  align-self: center;
  gap: 24px;
  padding: 0 8px;
`;

/** Collapses when the keyboard or a small screen leaves no free height. */
const Spacer = styled.View<{ $weight: number }>`
  flex-grow: ${({ $weight }) => $weight};
`;

type Props = { onBack?: () => void; children: ReactNode };

/** A narrow form in the upper part of the screen. */
export function AuthLayout({ onBack, children }: Props): ReactElement {
  return (
    <Screen
      banner={<StorageFailureBanner />}
      header={onBack && <Header onBack={onBack} />}
    >
      <ScrollContent gap={8}>
        {!onBack && <Spacer $weight={1} />}
        <Form>{children}</Form>
        <Spacer $weight={3} />
      </ScrollContent>
    </Screen>
  );
}
