import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import type { RootState } from '../../store';
import {
  createNewServiceDraft,
  createServiceDraft,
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

function getEditorProps(
  state: RootState,
  serviceId: string | undefined,
): ComponentProps<typeof ServiceEditor> | undefined {
  const timeZone = selectTimeZone(state);
  if (!serviceId) {
    return {
      initialDraft: createNewServiceDraft(
        selectServices(state),
        selectToday(state),
        timeZone,
      ),
    };
  }
  const service = selectService(state, serviceId);
  return (
    service && {
      openedService: service,
      initialDraft: createServiceDraft(service, timeZone),
    }
  );
}

export function ServiceEditorScreen({
  route,
}: StaticScreenProps<{ serviceId?: string }>): ReactElement {
  const store = useAppStore();
  // Read once, so that an update or a deletion during editing does not replace the form.
  const [editorProps] = useState(() =>
    getEditorProps(store.getState(), route.params.serviceId),
  );
  return editorProps ? (
    <ServiceEditor {...editorProps} />
  ) : (
    <ServiceUnavailable />
  );
}
