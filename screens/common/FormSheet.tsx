import { useState, type ComponentProps, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Sheet } from '../../components/sheet/Sheet';

type Props = ComponentProps<typeof Sheet> & { isDirty: boolean };

/** A `Sheet` that asks before closing while `isDirty`. Asking unmounts `children`, so the caller holds the form's state. */
export function FormSheet({
  isDirty,
  onClose,
  ...sheetProps
}: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) {
    return (
      <ConfirmSheet
        title="Discard your changes?"
        message="They haven't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet
      {...sheetProps}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
    />
  );
}
