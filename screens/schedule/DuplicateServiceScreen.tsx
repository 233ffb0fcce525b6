import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectService } from '../../store/services/selectors';
import { DuplicateForm } from './editor/DuplicateForm';
import { ServiceUnavailable } from './ServiceUnavailable';

export function DuplicateServiceScreen({
  route,
}: StaticScreenProps<{ serviceId: string }>): ReactElement {
  const service = useAppSelector(state =>
    selectService(state, route.params.serviceId),
  );
  return service ? <DuplicateForm service={service} /> : <ServiceUnavailable />;
}
