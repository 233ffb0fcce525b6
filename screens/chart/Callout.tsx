import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../components/Icon';
import { TONE_COLORS, type Tone } from '../../components/tones';
import { Body, Column, metrics, type ColorName } from '../../theme';

const Container = styled.View<{ $background: ColorName }>`
  flex-direction: row;
  gap: 8px;
  padding: 8px 10px;
  border-radius: ${metrics.controlRadius}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const IconCell = styled.View`
  padding-top: 2px;
`;

type Props = { text: string; icon: IconName; tone: Tone; trailing?: ReactNode };

/** A highlighted line inside a chart. */
export function Callout({ text, icon, tone, trailing }: Props): ReactElement {
  const colors = TONE_COLORS[tone];
  return (
    <Container $background={colors.background}>
      <IconCell>
        <Icon name={icon} size={18} color={colors.text} />
      </IconCell>
      <Column $fill>
        <Body $font="medium" $color={colors.text}>
          {text}
        </Body>
      </Column>
      {trailing ? <IconCell>{trailing}</IconCell> : null}
    </Container>
  );
}
