import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DateTile } from '../../../components/DateTile';
import { KeyBadge } from '../../../components/KeyBadge';
import { ListRow } from '../../../components/ListRow';
import { getAssignedMembers } from '../../../model/assignments';
import { formatInTimeZone } from '../../../model/dates';
import { getFirstName } from '../../../model/names';
import type { Member, Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectToday } from '../../../store/services/selectors';
import {
  selectMembersById,
  selectTimeZone,
} from '../../../store/teams/selectors';

type Props = { service: Service; songId: string; isUpcoming: boolean };

function describeStatus({ status }: Service, isUpcoming: boolean): string {
  if (status === 'published') {
    return isUpcoming ? 'Upcoming' : '';
  }
  return status === 'draft' ? 'Draft' : 'Cancelled';
}

function describeSongLeaders(leaders: Member[], isUpcoming: boolean): string {
  if (leaders.length === 0) {
    return '';
  }
  const names = leaders.map(({ displayName }) => getFirstName(displayName));
  const presentVerb = leaders.length === 1 ? 'leads' : 'lead';
  return `${names.join(', ')} ${isUpcoming ? presentVerb : 'led'}`;
}

export function SongServiceRow({
  service,
  songId,
  isUpcoming,
}: Props): ReactElement {
  const navigation = useNavigation();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const membersById = useAppSelector(selectMembersById);
  const formatStart = (pattern: string): string =>
    formatInTimeZone(service.startsAt, timeZone, pattern);

  const items = service.items.filter(item => item.songId === songId);
  const songLeaders = getAssignedMembers(
    items
      .flatMap(item => item.assignments)
      .filter(({ role }) => role === 'lead'),
    membersById,
  );
  const year = formatStart('yyyy');
  const details = [
    today.startsWith(year) ? '' : year,
    describeStatus(service, isUpcoming),
    service.status === 'cancelled'
      ? ''
      : describeSongLeaders(songLeaders, isUpcoming),
  ];

  return (
    <ListRow
      size="medium"
      title={service.title}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<DateTile caption={formatStart('MMM')} day={formatStart('d')} />}
      trailing={<KeyBadge musicalKey={items[0].key} />}
      onPress={() =>
        navigation.navigate('ServiceDetail', { serviceId: service.id })
      }
    />
  );
}
