import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import {
  getAssignedMembers,
  getServiceAssignments,
} from '../../../model/assignments';
import { getLocalDate } from '../../../model/dates';
import { formatDaysUntil, formatSongCount } from '../../../model/serviceText';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectServiceDownload } from '../../../store/offline/selectors';
import {
  selectCanManageServices,
  selectServiceStartText,
} from '../../../store/schedule/selectors';
import { selectToday } from '../../../store/services/selectors';
import {
  selectMembersById,
  selectTimeZone,
} from '../../../store/teams/selectors';
import { Card, Column, Heading, Label, Row, Secondary } from '../../../theme';
import { AvatarStack } from './AvatarStack';
import { DownloadStatus } from './DownloadStatus';
import { ServiceBadges } from './ServiceBadges';

const Summary = styled(Touchable)`
  gap: 10px;
`;

const Badges = styled(Row)`
  flex-shrink: 1;
`;

export function NextServiceCard({
  service,
}: {
  service: Service;
}): ReactElement {
  const navigation = useNavigation();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const membersById = useAppSelector(selectMembersById);
  const canManage = useAppSelector(selectCanManageServices);
  const startText = useAppSelector(state =>
    selectServiceStartText(state, service),
  );
  const download = useAppSelector(state =>
    selectServiceDownload(state, service.id),
  );
  const params = { serviceId: service.id };
  const hasSongs = service.items.length > 0;

  return (
    <Card $gap={12}>
      <Summary onPress={() => navigation.navigate('ServiceDetail', params)}>
        <Row $spread $wrap>
          <Label $color="accentText">
            Next ·{' '}
            {formatDaysUntil(getLocalDate(service.startsAt, timeZone), today)}
          </Label>
          <DownloadStatus {...download} />
        </Row>
        {download.storedCount < download.totalCount && (
          <ProgressBar
            label="Charts saved for offline use"
            progress={download.storedCount / download.totalCount}
          />
        )}
        <Column $gap={2}>
          <Heading numberOfLines={3}>{service.title}</Heading>
          <Secondary>
            {startText} · {formatSongCount(service)}
          </Secondary>
        </Column>
        <Row $spread $wrap>
          <Badges $wrap $gap={6}>
            <ServiceBadges service={service} />
          </Badges>
          <AvatarStack
            members={getAssignedMembers(
              getServiceAssignments(service),
              membersById,
            )}
          />
        </Row>
      </Summary>
      {hasSongs && (
        <Button
          label="Play set"
          icon="play"
          variant="filled"
          onPress={() => navigation.navigate('ServiceChart', params)}
        />
      )}
      {!hasSongs && canManage && (
        <Button
          label="Build the setlist"
          icon="playlist-plus"
          variant="filled"
          onPress={() => navigation.navigate('ServiceDetail', params)}
        />
      )}
    </Card>
  );
}
