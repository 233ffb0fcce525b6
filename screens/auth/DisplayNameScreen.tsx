import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { displayNameSchema } from '../../model/accountValidation';
import { useAppDispatch } from '../../store/hooks';
import { updateProfile } from '../../store/session/thunks';
import { Body, Column, Title } from '../../theme';
import { DisplayNameField } from '../profile/DisplayNameField';
import { SignOutButton } from '../profile/SignOutButton';
import { useTextForm } from '../common/useTextForm';
import { AuthLayout } from './AuthLayout';

export function DisplayNameScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useTextForm({
    schema: displayNameSchema,
    onSubmit: displayName => dispatch(updateProfile({ displayName })),
  });
  return (
    <AuthLayout>
      <Column $gap={8}>
        <Title>What's your name?</Title>
        <Body $color="textSecondary">
          Your team sees it on setlists and on the roster.
        </Body>
      </Column>
      <Column $gap={12}>
        <DisplayNameField autoFocus {...form.fieldProps} />
        <Button
          label="Continue"
          variant="filled"
          isBusy={form.isPending}
          onPress={form.submit}
        />
        <SignOutButton variant="text" />
      </Column>
    </AuthLayout>
  );
}
