import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme';

export type IconName = MaterialDesignIconsIconName;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Set when the icon carries meaning alone; without it, screen readers skip the icon. */
  label?: string;
};

export function Icon({
  name,
  size = 24,
  color = 'text',
  label,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
