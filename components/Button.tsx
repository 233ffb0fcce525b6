import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Body, metrics, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant =
  'filled' | 'outlined' | 'neutral' | 'destructive' | 'text';

type VariantColors = {
  text: ColorName;
  border?: ColorName;
  background?: ColorName;
};

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  filled: { text: 'onAccent', border: 'accent', background: 'accent' },
  outlined: { text: 'text', border: 'accent' },
  neutral: { text: 'text', border: 'border' },
  destructive: { text: 'error', border: 'error' },
  text: { text: 'accentText' },
};

/** Dimmed, the filled colors would leave the label unreadable. */
const DISABLED_FILLED_COLORS: VariantColors = {
  text: 'text',
  border: 'border',
  background: 'border',
};

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and blocks presses. */
  isBusy?: boolean;
  /** Shares the width of a `Row` equally with its siblings. */
  fill?: boolean;
};

const Container = styled(Touchable)<{ $colors: VariantColors; $fill: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: ${({ $colors }) => ($colors.border ? metrics.controlHeight : metrics.touchTarget)}px;
  padding: 4px
    ${({ $colors, $fill }) => ($colors.border ? ($fill ? 6 : 14) : 0)}px;
  border-radius: ${metrics.controlRadius}px;
  border-width: ${({ $colors }) => ($colors.border ? 2 : 0)}px;
  border-color: ${({ theme, $colors }) => theme.colors[$colors.border ?? 'border']};
  background-color: ${({ theme, $colors }) =>
    $colors.background ? theme.colors[$colors.background] : 'transparent'};
  ${({ $fill }) => ($fill ? 'flex: 1; align-self: stretch;' : '')}
`;

export function Button({
  label,
  variant = 'outlined',
  icon,
  isBusy = false,
  fill = false,
  disabled,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  const colors =
    variant === 'filled' && disabled && !isBusy
      ? DISABLED_FILLED_COLORS
      : VARIANT_COLORS[variant];
  return (
    <Container
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      $colors={colors}
      $fill={fill}
      {...props}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden color={theme.colors[colors.text]} />
      )}
      {!isBusy && icon && <Icon name={icon} size={20} color={colors.text} />}
      <Body $font="semiBold" $color={colors.text} $centered>
        {label}
      </Body>
    </Container>
  );
}
