import { useState } from 'react';
import type { User } from '../../model/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { updateProfile } from '../../store/session/thunks';
import { useErrorToast } from '../common/useErrorToast';

type SettingName = 'accidentalPref' | 'emailNotifications';

/** A setting stored on the server: it shows a new value at once, and reverts with a toast if the save fails. */
export function useProfileSetting<Name extends SettingName>(
  name: Name,
): [User[Name] | undefined, (value: User[Name]) => Promise<void>] {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const savedValue = useAppSelector(state => selectUser(state)?.[name]);
  const [pendingValue, setPendingValue] = useState<User[Name]>();

  async function saveValue(value: User[Name]): Promise<void> {
    setPendingValue(value);
    await dispatch(updateProfile({ [name]: value })).catch(showError);
    setPendingValue(current => (current === value ? undefined : current));
  }

  return [pendingValue ?? savedValue, saveValue];
}
