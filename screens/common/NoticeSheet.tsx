import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { Body } from '../../theme';

type Props = { title: string; message: string; onClose: () => void };

/** A message that needs only an acknowledgement. */
export function NoticeSheet({ title, message, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Body $color="textSecondary">{message}</Body>
      <Button label="OK" variant="filled" onPress={onClose} />
    </Sheet>
  );
}
