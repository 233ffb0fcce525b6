import { useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { type AppError, toAppError } from '../model/errors';
import type { AppDispatch, AppStore, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export interface AsyncAction<Args extends unknown[]> {
  /** Resolves with whether the action ran and succeeded; never rejects. */
  run: (...args: Args) => Promise<boolean>;
  isPending: boolean;
  error: AppError | null;
  clearError: () => void;
}

/** Tracks the progress of `action`, ignoring calls while one is pending. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<AppError | null>(null);
  const isPendingRef = useRef(false);

  const run = useCallback(
    async (...args: Args): Promise<boolean> => {
      if (isPendingRef.current) {
        return false;
      }
      isPendingRef.current = true;
      setIsPending(true);
      setError(null);
      try {
        await action(...args);
        return true;
      } catch (caughtError) {
        setError(toAppError(caughtError));
        return false;
      } finally {
        isPendingRef.current = false;
        setIsPending(false);
      }
    },
    [action],
  );
  const clearError = useCallback(() => setError(null), []);

  return { run, isPending, error, clearError };
}
