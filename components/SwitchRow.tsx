import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { WHITE } from '../theme';
import { ListRow } from './ListRow';

const Track = styled.View<{ $isOn: boolean }>`
  width: 50px;
  padding: 3px;
  border-radius: 15px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'accent' : 'border']};
`;

const Thumb = styled.View`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${WHITE};
`;

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** A setting whose whole row is the switch. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      size="setting"
      title={label}
      subtitle={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <Track $isOn={value}>
          <Thumb />
        </Track>
      }
    />
  );
}
