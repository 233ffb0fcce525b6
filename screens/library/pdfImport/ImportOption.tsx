import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { Body, Card, Column, Row, Secondary } from '../../../theme';

const OptionCard = styled(Card)<{ $isSelected: boolean }>`
  padding: ${({ $isSelected }) => ($isSelected ? 13 : 14)}px;
  border-width: ${({ $isSelected }) => ($isSelected ? 2 : 1)}px;
  border-color: ${({ theme, $isSelected }) =>
    theme.colors[$isSelected ? 'accent' : 'border']};
`;

type Props = {
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
};

export function ImportOption({
  icon,
  title,
  description,
  isSelected,
  disabled,
  onSelect,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
    >
      <OptionCard $isSelected={isSelected}>
        <Row $gap={12}>
          <Icon name={icon} size={28} color="accentText" />
          <Column $fill $gap={2}>
            <Body $font="semiBold">{title}</Body>
            <Secondary>{description}</Secondary>
          </Column>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'accentText' : 'textSecondary'}
          />
        </Row>
      </OptionCard>
    </Touchable>
  );
}
