import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { displayNameSchema } from '../../model/accountValidation';
import { formatRoles, ROLE_LABELS, ROLES } from '../../model/roles';
import type { Role, User } from '../../model/types';
import { useAppDispatch } from '../../store/hooks';
import { updateProfile } from '../../store/session/thunks';
import { Row } from '../../theme';
import { FormSheet } from '../common/FormSheet';
import { useTextForm } from '../common/useTextForm';
import { DisplayNameField } from './DisplayNameField';

type Props = { user: User; onClose: () => void };

export function EditProfileSheet({ user, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [instruments, setInstruments] = useState(user.instruments);
  const form = useTextForm({
    initialValue: user.displayName,
    schema: displayNameSchema,
    onSubmit: async displayName => {
      await dispatch(updateProfile({ displayName, instruments }));
      onClose();
    },
  });
  const isDirty =
    form.fieldProps.value !== user.displayName ||
    formatRoles(instruments) !== formatRoles(user.instruments);

  function toggleInstrument(role: Role): void {
    setInstruments(
      instruments.includes(role)
        ? instruments.filter(instrument => instrument !== role)
        : [...instruments, role],
    );
  }

  return (
    <FormSheet
      isDirty={isDirty}
      title="Edit profile"
      subtitle={user.email}
      onClose={onClose}
    >
      <DisplayNameField {...form.fieldProps} />
      <Field
        label="What you play"
        hint="Leaders see you first when they fill these roles."
      >
        <Row $wrap>
          {ROLES.map(role => (
            <Chip
              key={role}
              label={ROLE_LABELS[role]}
              isSelected={instruments.includes(role)}
              onPress={() => toggleInstrument(role)}
            />
          ))}
        </Row>
      </Field>
      <Button
        label="Save"
        variant="filled"
        isBusy={form.isPending}
        onPress={form.submit}
      />
    </FormSheet>
  );
}
