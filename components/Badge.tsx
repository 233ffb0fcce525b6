import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Secondary, type ColorName } from '../theme';
import { TONE_COLORS, type Tone } from './tones';

const Container = styled.View<{ $background: ColorName }>`
  flex-shrink: 1;
  padding: 2px 8px;
  border-radius: 6px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const BadgeText = styled(Secondary)`
  font-size: 14px;
`;

type Props = { label: string; tone?: Tone };

/** A short status such as "Draft" or "You: Keys". Place it in a `Row`. */
export function Badge({ label, tone = 'accent' }: Props): ReactElement {
  const colors = TONE_COLORS[tone];
  return (
    <Container $background={colors.background}>
      <BadgeText $font="semiBold" $color={colors.text}>
        {label}
      </BadgeText>
    </Container>
  );
}
