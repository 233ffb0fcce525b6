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

const Bubble = styled(Row)<{ $isError: boolean }>`
  min-height: 52px;
  padding: 6px 14px;
  border-radius: ${metrics.cardRadius}px;
  border-width: 1px;
  border-color: ${({ theme, $isError }) => theme.colors[$isError ? 'error' : 'accent']};
  background-color: ${({ theme, $isError }) => theme.colors[$isError ? 'errorBackground' : 'accentBackground']};
`;

export function ToastHost(): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  const barHeight = useContext(BottomBarHeightContext);
  const showToast = useShowToast();
  if (!toast) {
    return null;
  }
  const { message, isError = false, action } = toast;
  return (
    <Anchor $barHeight={barHeight}>
      <Bubble $gap={10} $isError={isError}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          size={20}
          color={isError ? 'error' : 'accentText'}
        />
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
