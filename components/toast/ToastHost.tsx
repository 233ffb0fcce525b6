import { useContext, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column, Content, metrics, Row, Secondary } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { BottomBarHeightContext } from './BottomBar';
import { CurrentToastContext, useShowToast } from './ToastProvider';

const Anchor = styled(Content)<{ $barHeight: number }>`
  position: absolute;
  bottom: ${({ $barHeight }) => $barHeight + 12}px;
`;

const Bubble = styled(Row)`
  min-height: 52px;
  padding: 4px 14px;
  border-radius: ${metrics.cardRadius}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.panel};
`;

export function ToastHost(): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  const barHeight = useContext(BottomBarHeightContext);
  const showToast = useShowToast();
  if (!toast) {
    return null;
  }
  const { message, isError, action } = toast;
  return (
    <Anchor $barHeight={barHeight}>
      <Bubble $gap={10}>
        {isError && <Icon name="alert-circle" size={20} color="error" />}
        <Column $fill>
          <Secondary $color="text">{message}</Secondary>
        </Column>
        {action && (
          <Button
            label={action.label}
            variant="text"
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          />
        )}
      </Bubble>
    </Anchor>
  );
}
