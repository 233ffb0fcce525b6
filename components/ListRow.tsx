import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Body, Column, ListTitle, Secondary, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  title: string;
  /** `large` for songs and services, `medium` for people, `setting` for settings and menus. */
  size?: 'large' | 'medium' | 'setting';
  titleColor?: ColorName;
  subtitle?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Non-interactive content at the end of the pressable area. */
  trailing?: ReactNode;
  /** Controls at the end of the row, outside the pressable area. */
  actions?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
};

const Container = styled.View<{ $hasDivider: boolean }>`
  flex-direction: row;
  align-items: center;
  border-bottom-width: ${({ $hasDivider }) => ($hasDivider ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.divider};
`;

const Cells = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 10px 0;
`;

const PressableArea = styled(Touchable)`
  flex: 1;
`;

export function ListRow({
  title,
  size = 'large',
  titleColor,
  subtitle,
  children,
  leading,
  trailing,
  actions,
  hasChevron = false,
  hasDivider = true,
  ...pressableProps
}: Props): ReactElement {
  const isSetting = size === 'setting';
  const TitleText = size === 'large' ? ListTitle : Body;
  const cells = (
    <Cells>
      {leading}
      <Column $fill $gap={1}>
        <TitleText
          $font={isSetting ? 'regular' : 'semiBold'}
          $color={titleColor}
          numberOfLines={isSetting ? undefined : 2}
        >
          {title}
        </TitleText>
        {subtitle ? (
          <Secondary numberOfLines={isSetting ? undefined : 3}>
            {subtitle}
          </Secondary>
        ) : null}
        {children}
      </Column>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" size={20} color="textSecondary" />
      )}
    </Cells>
  );
  return (
    <Container $hasDivider={hasDivider}>
      {pressableProps.onPress ? (
        <PressableArea {...pressableProps}>{cells}</PressableArea>
      ) : (
        <Column $fill>{cells}</Column>
      )}
      {actions}
    </Container>
  );
}
