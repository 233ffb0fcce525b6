import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import {
  formatOwnRoles,
  getServiceAssignments,
} from '../../../model/assignments';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnUserId } from '../../../store/schedule/selectors';
import { SyncMark } from '../../shared/SyncMark';
import { StatusBadge } from '../StatusBadge';

/** The user's roles in `service` and its status. Place it in a wrapping `Row`. */
export function ServiceBadges({ service }: { service: Service }): ReactElement {
  const userId = useAppSelector(selectOwnUserId);
  const ownRoles = formatOwnRoles(getServiceAssignments(service), userId);
  return (
    <>
      {ownRoles && service.status !== 'cancelled' && <Badge label={ownRoles} />}
      <StatusBadge status={service.status} />
      <SyncMark recordId={service.id} />
    </>
  );
}
