import type { ReactElement } from 'react';
import { Body } from '../../theme';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  error,
  onConfirm,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Body $color="textSecondary">{message}</Body>
      <ErrorText message={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
