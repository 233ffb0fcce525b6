import { useShowToast } from '../../components/toast/ToastProvider';
import { toAppError } from '../../model/errors';

/** Returns a rejection handler that shows the error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useShowToast();
  return error =>
    showToast({ message: toAppError(error).message, isError: true });
}
