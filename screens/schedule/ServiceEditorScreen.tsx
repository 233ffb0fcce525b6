import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { RootState } from '../../store';
import {
  createNewServiceDraft,
  createServiceDraft,
  type ServiceDraft,
} from '../../store/drafts/serviceDraft';
import { useAppStore } from '../../store/hooks';
import {
  selectService,
  selectServices,
  selectToday,
} from '../../store/services/selectors';
import { selectTimeZone } from '../../store/teams/selectors';
import { ServiceEditor } from './editor/ServiceEditor';
import { ServiceUnavailable } from './ServiceUnavailable';

function getInitialDraft(
  state: RootState,
  serviceId: string | undefined,
): ServiceDraft | undefined {
  const timeZone = selectTimeZone(state);
  if (!serviceId) {
    return createNewServiceDraft(
      selectServices(state),
      selectToday(state),
      timeZone,
    );
  }
  const service = selectService(state, serviceId);
  return service && createServiceDraft(service, timeZone);
}

export function ServiceEditorScreen({
  route,
}: StaticScreenProps<{ serviceId?: string }>): ReactElement {
  const { serviceId } = route.params;
  const store = useAppStore();
  // Read once, so that an update or a deletion during editing does not replace the form.
  const [initialDraft] = useState(() =>
    getInitialDraft(store.getState(), serviceId),
  );
  return initialDraft ? (
    <ServiceEditor serviceId={serviceId} initialDraft={initialDraft} />
  ) : (
    <ServiceUnavailable />
  );
}
