import { useCallback, useEffect, useState } from 'react';
import { toAppError } from '../model/errors';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectIsOffline } from './sync/selectors';
import type { AppThunk } from './types';

export interface Loader {
  /** The code of the error that the latest attempt failed with. */
  errorCode: string | null;
  retry: () => void;
}

/** Dispatches `load` when it, `reloadKey` or the connection changes. */
export function useLoader(
  load: AppThunk<Promise<unknown>> | null,
  reloadKey?: string,
): Loader {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setErrorCode(null);
    if (load) {
      dispatch(load).catch(error => {
        if (isCurrent) {
          setErrorCode(toAppError(error).code);
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, load, reloadKey, isOffline, retryCount]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  return { errorCode, retry };
}
