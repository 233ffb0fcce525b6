import { useCallback } from 'react';
import { useAppDispatch, useAsyncAction } from '../hooks';
import { syncAll } from './thunks';

export interface RefreshControls {
  /** True only during a refresh that `refresh` started. */
  isRefreshing: boolean;
  refresh: () => void;
}

export function useRefresh(): RefreshControls {
  const dispatch = useAppDispatch();
  const { run, isPending } = useAsyncAction(
    useCallback(() => dispatch(syncAll()), [dispatch]),
  );
  return { isRefreshing: isPending, refresh: run };
}
