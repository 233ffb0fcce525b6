import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { metrics, Secondary, type ColorName, type FontName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 36;
const HIT_SLOP = (metrics.touchTarget - CHIP_HEIGHT) / 2;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  /** Makes the chip a checkbox; pass `role="radio"` for a single choice. */
  isSelected?: boolean;
  trailingIcon?: IconName;
  font?: FontName;
  color?: ColorName;
};

const Container = styled.View<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: ${CHIP_HEIGHT}px;
  min-width: ${CHIP_HEIGHT}px;
  max-width: 280px;
  padding: 4px 12px;
  border-radius: ${metrics.controlRadius}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'panel']};
`;

/** Without `onPress`, a plain tag. */
export function Chip({
  label,
  isSelected,
  trailingIcon,
  font = 'semiBold',
  color = 'text',
  ...props
}: Props): ReactElement {
  const textColor = isSelected ? 'onAccent' : color;
  const content = (
    <Container $isSelected={isSelected === true}>
      <Secondary $font={font} $color={textColor} numberOfLines={1}>
        {label}
      </Secondary>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={textColor} />}
    </Container>
  );
  if (!props.onPress) {
    return content;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      {...props}
    >
      {content}
    </Touchable>
  );
}
