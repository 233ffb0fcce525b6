import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../model/accountValidation';

type Props = Omit<ComponentProps<typeof TextField>, 'label'>;

export function DisplayNameField(props: Props): ReactElement {
  return (
    <TextField
      label="Your name"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      maxLength={MAX_NAME_LENGTH}
      {...props}
    />
  );
}
