import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { avatarColors, fonts, WHITE } from '../theme';

const Circle = styled.View<{ $size: number; $background: string }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ $background }) => $background};
`;

const Initials = styled.Text<{ $size: number }>`
  font-family: ${fonts.bold};
  font-size: ${({ $size }) => Math.max(11, Math.round($size * 0.36))}px;
  color: ${WHITE};
`;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

function getAvatarColor(name: string): string {
  const checksum = Array.from(name).reduce(
    (sum, character, index) => sum + (index + 1) * character.charCodeAt(0),
    0,
  );
  return avatarColors[checksum % avatarColors.length];
}

type Props = { name: string; size?: number };

/** Decorative: screen readers skip it. */
export function Avatar({ name, size = 36 }: Props): ReactElement {
  return (
    <Circle aria-hidden $size={size} $background={getAvatarColor(name)}>
      <Initials allowFontScaling={false} $size={size}>
        {getInitials(name)}
      </Initials>
    </Circle>
  );
}
