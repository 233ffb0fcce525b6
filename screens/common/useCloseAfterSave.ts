import { StackActions, useNavigation } from '@react-navigation/native';
import { waitForSyncState } from '../../store/conflicts/thunks';
import { useAppDispatch } from '../../store/hooks';

/**
 * Returns a function that closes an editor after it saved `recordId`, or opens
 * the Conflict screen in its place if the server does not apply the edit.
 */
export function useCloseAfterSave(): (recordId: string) => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return async recordId => {
    const syncState = await dispatch(waitForSyncState(recordId));
    // The user can close the editor during the wait.
    if (navigation.isFocused()) {
      navigation.dispatch(
        syncState === 'conflict' || syncState === 'refused'
          ? StackActions.replace('Conflict', { recordId })
          : StackActions.pop(),
      );
    }
  };
}
