import type { ComponentProps, ReactElement } from 'react';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useAsyncAction } from '../../store/hooks';

type Props = Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isBusy' | 'error' | 'onConfirm'
> & {
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
};

/** A `ConfirmSheet` for an asynchronous action. */
export function ConfirmActionSheet({
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  const { run, isPending, error } = useAsyncAction(async () => {
    await onConfirm();
    sheetProps.onClose();
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={isPending}
      error={error?.message}
      onConfirm={() => run()}
    />
  );
}
