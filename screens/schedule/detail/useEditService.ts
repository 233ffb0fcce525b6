import { useCallback } from 'react';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { toAppError } from '../../../model/errors';
import type { Service, ServiceFields } from '../../../model/types';
import { useAppDispatch } from '../../../store/hooks';
import { updateService } from '../../../store/services/thunks';

type GetFields = (service: Service) => Partial<ServiceFields>;
type Undo = { message: string; getFields: GetFields };

/** Never rejects. `undo` is offered in a toast once the edit is saved. */
export type EditService = (getFields: GetFields, undo?: Undo) => Promise<void>;

/** Saves one edit of the latest copy of a service, and offers a retry if that fails. */
export function useEditService(serviceId: string): EditService {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return useCallback(
    async function editService(
      getFields: GetFields,
      undo?: Undo,
    ): Promise<void> {
      try {
        await dispatch(updateService(serviceId, getFields));
        if (undo) {
          showToast({
            message: undo.message,
            action: {
              label: 'Undo',
              onPress: () => editService(undo.getFields),
            },
          });
        }
      } catch (error) {
        showToast({
          message: toAppError(error).message,
          isError: true,
          action: {
            label: 'Retry',
            onPress: () => editService(getFields, undo),
          },
        });
      }
    },
    [dispatch, serviceId, showToast],
  );
}
