import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectService } from '../../store/services/selectors';
import { ServiceDetail } from './detail/ServiceDetail';
import { ServiceUnavailable } from './ServiceUnavailable';

export function ServiceDetailScreen({
  route,
}: StaticScreenProps<{ serviceId: string }>): ReactElement {
  const service = useAppSelector(state =>
    selectService(state, route.params.serviceId),
  );
  return service ? (
    <ServiceDetail key={service.id} service={service} />
  ) : (
    <ServiceUnavailable />
  );
}
