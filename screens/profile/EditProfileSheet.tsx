import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { displayNameSchema } from '../../model/accountValidation';
import type { User } from '../../model/types';
import { useAppDispatch } from '../../store/hooks';
import { updateProfile } from '../../store/session/thunks';
import { useTextForm } from '../shared/useTextForm';
import { DisplayNameField } from './DisplayNameField';

type Props = { user: User; onClose: () => void };

export function EditProfileSheet({ user, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const form = useTextForm({
    initialValue: user.displayName,
    schema: displayNameSchema,
    onSubmit: async displayName => {
      await dispatch(updateProfile({ displayName }));
      onClose();
    },
  });
  return (
    <Sheet title="Edit profile" onClose={onClose}>
      <DisplayNameField {...form.fieldProps} />
      <Button
        label="Save"
        variant="filled"
        isBusy={form.isPending}
        onPress={form.submit}
      />
    </Sheet>
  );
}
