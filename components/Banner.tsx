import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { metrics, Secondary, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

const Strip = styled.View<{ $background: ColorName; $minHeight: number }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: ${({ $minHeight }) => $minHeight}px;
  padding: 4px ${metrics.gutter}px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.background};
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const BannerText = styled(Secondary)`
  font-size: 14px;
`;

type Props = {
  message: string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
};

/** A full-width status strip at the top of a screen. */
export function Banner({
  message,
  icon,
  tone = 'warning',
  onPress,
}: Props): ReactElement {
  const colors = TONE_COLORS[tone];
  const strip = (
    <Strip
      aria-live="polite"
      $background={colors.background}
      $minHeight={onPress ? metrics.touchTarget : 30}
    >
      <Icon name={icon} size={16} color={colors.text} />
      <BannerText $font="semiBold" $color={colors.text}>
        {message}
      </BannerText>
    </Strip>
  );
  return onPress ? <Touchable onPress={onPress}>{strip}</Touchable> : strip;
}
