import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { formatCount } from '../../model/formatCount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session/thunks';
import { selectUnsentCount } from '../../store/sync/selectors';
import { ConfirmActionSheet } from '../common/ConfirmActionSheet';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'fill'>;

function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentCount);
  const wording =
    unsentCount > 0
      ? {
          title: `Sign out and lose ${formatCount(unsentCount, 'unsent change')}?`,
          message:
            "Changes that haven't reached your team exist only on this device, and signing out deletes them.",
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          message:
            "Saved charts are removed from this device. You'll need a connection to sign in again.",
          confirmLabel: 'Sign out',
        };
  return (
    <ConfirmActionSheet
      {...wording}
      cancelLabel="Stay signed in"
      isDestructive={unsentCount > 0}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}

export function SignOutButton(buttonProps: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
