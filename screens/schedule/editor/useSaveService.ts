import { StackActions, useNavigation } from '@react-navigation/native';
import type { Service } from '../../../model/types';
import {
  getServiceDraftFields,
  type ServiceDraft,
} from '../../../store/drafts/serviceDraft';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { createServiceCopies } from '../../../store/schedule/thunks';
import { selectService } from '../../../store/services/selectors';
import { createService, updateService } from '../../../store/services/thunks';
import { selectTimeZone } from '../../../store/teams/selectors';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';

type ServiceSaver = {
  /** True when `openedService` was deleted during editing; a save then creates a new service. */
  isDeleted: boolean;
  /** Stores `draft`, calls `onStored`, and leaves the editor. */
  saveDraft: (draft: ServiceDraft, onStored: () => void) => Promise<void>;
};

export function useSaveService(
  openedService: Service | undefined,
): ServiceSaver {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const closeAfterSave = useCloseAfterSave();
  const timeZone = useAppSelector(selectTimeZone);
  const isDeleted = useAppSelector(
    state =>
      openedService !== undefined && !selectService(state, openedService.id),
  );

  async function saveDraft(
    draft: ServiceDraft,
    onStored: () => void,
  ): Promise<void> {
    const fields = getServiceDraftFields(draft, timeZone);
    if (!openedService) {
      const serviceId = await dispatch(
        createService({ ...fields, items: [], bandAssignments: [] }),
      );
      onStored();
      navigation.dispatch(StackActions.replace('ServiceDetail', { serviceId }));
    } else if (isDeleted) {
      const { items, bandAssignments } = openedService;
      const [serviceId] = await dispatch(
        createServiceCopies([{ ...fields, items, bandAssignments }]),
      );
      onStored();
      navigation.dispatch(StackActions.popTo('ServiceDetail', { serviceId }));
    } else {
      await dispatch(
        updateService(openedService.id, () => fields, draft.version),
      );
      onStored();
      await closeAfterSave(openedService.id);
    }
  }

  return { isDeleted, saveDraft };
}
