import type { ReactElement, ReactNode } from 'react';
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

const Thumb = styled.View<{ $isOn: boolean }>`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({ theme, $isOn }) => ($isOn ? WHITE : theme.colors.textSecondary)};
`;

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Further lines under the description. */
  children?: ReactNode;
};

/** A setting whose whole row is the switch. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
  children,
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
          <Thumb $isOn={value} />
        </Track>
      }
    >
      {children}
    </ListRow>
  );
}
