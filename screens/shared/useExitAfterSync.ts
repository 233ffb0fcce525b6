import { StackActions, useNavigation } from '@react-navigation/native';
import { waitForSyncState } from '../../store/conflicts/thunks';
import { useAppDispatch } from '../../store/hooks';

/** Returns a function that closes an editor after its save, or opens Conflict if the server rejects it. */
export function useExitAfterSync(): (recordId: string) => Promise<void> {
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
