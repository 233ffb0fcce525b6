import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { metrics, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** Accessibility label. */
  label: string;
  color?: ColorName;
  /** Makes the button a switch, highlighted while on. */
  isOn?: boolean;
};

const Container = styled(Touchable)<{ $isOn: boolean }>`
  min-width: ${metrics.touchTarget}px;
  min-height: ${metrics.touchTarget}px;
  align-items: center;
  justify-content: center;
  border-radius: ${metrics.controlRadius}px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.accentBackground : 'transparent')};
`;

export function IconButton({
  icon,
  label,
  color = 'text',
  isOn,
  ...props
}: Props): ReactElement {
  return (
    <Container
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      $isOn={isOn === true}
      {...props}
    >
      <Icon name={icon} color={isOn ? 'accentText' : color} />
    </Container>
  );
}
