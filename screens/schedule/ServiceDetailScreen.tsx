import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { useAppSelector } from '../../store/hooks';
import { selectCanManageServices } from '../../store/schedule/selectors';
import { selectService } from '../../store/services/selectors';
import { AppScreen } from '../shared/AppScreen';
import { SyncBanner } from '../shared/SyncBanner';
import { LeaderActions } from './detail/LeaderActions';
import { Roster } from './detail/Roster';
import { ServiceFooter } from './detail/ServiceFooter';
import { ServiceSummary } from './detail/ServiceSummary';
import { Setlist } from './detail/Setlist';
import { ShareButton } from './detail/ShareButton';
import { ServiceUnavailable } from './ServiceUnavailable';

export function ServiceDetailScreen({
  route,
}: StaticScreenProps<{ serviceId: string }>): ReactElement {
  const { serviceId } = route.params;
  const navigation = useNavigation();
  const service = useAppSelector(state => selectService(state, serviceId));
  const canManage = useAppSelector(selectCanManageServices);

  if (!service) {
    return <ServiceUnavailable />;
  }
  const isEditable = canManage && service.status !== 'cancelled';
  return (
    <AppScreen
      banner={<SyncBanner recordId={serviceId} />}
      header={
        <Header onBack={navigation.goBack}>
          <ShareButton service={service} />
          {canManage && <LeaderActions service={service} />}
        </Header>
      }
      footer={
        <ServiceFooter
          service={service}
          isEditable={isEditable}
          onPlaySet={() => navigation.navigate('ServiceChart', { serviceId })}
        />
      }
    >
      <Setlist
        service={service}
        isEditable={isEditable}
        header={<ServiceSummary service={service} isEditable={isEditable} />}
        footer={<Roster service={service} />}
        onOpenItem={itemId =>
          navigation.navigate('ServiceChart', { serviceId, itemId })
        }
      />
    </AppScreen>
  );
}
