import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { DateTile } from '../../../components/DateTile';
import { ListRow } from '../../../components/ListRow';
import { formatInTimeZone, formatTime } from '../../../model/dates';
import { formatSongCount } from '../../../model/serviceText';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectTimeZone } from '../../../store/teams/selectors';
import { Row } from '../../../theme';
import { ServiceBadges } from './ServiceBadges';

export const ServiceRow = memo(function ServiceRowContent({
  service,
}: {
  service: Service;
}): ReactElement {
  const navigation = useNavigation();
  const timeZone = useAppSelector(selectTimeZone);
  const { id, title, startsAt, status } = service;
  return (
    <ListRow
      title={title}
      titleColor={status === 'cancelled' ? 'textSecondary' : 'text'}
      subtitle={`${formatTime(startsAt, timeZone)} · ${formatSongCount(service)}`}
      leading={
        <DateTile
          caption={formatInTimeZone(startsAt, timeZone, 'EEE')}
          day={formatInTimeZone(startsAt, timeZone, 'd')}
        />
      }
      hasChevron
      onPress={() => navigation.navigate('ServiceDetail', { serviceId: id })}
    >
      <Row $wrap $gap={6}>
        <ServiceBadges service={service} />
      </Row>
    </ListRow>
  );
});
