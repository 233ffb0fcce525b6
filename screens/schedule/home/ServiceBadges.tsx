import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import {
  formatOwnRoles,
  getServiceAssignments,
} from '../../../model/assignments';
import { countReplies } from '../../../model/replies';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import {
  selectAreRepliesOpen,
  selectCanManageServices,
  selectOwnReply,
  selectOwnUserId,
} from '../../../store/schedule/selectors';
import { SyncMark } from '../../common/SyncMark';
import { StatusBadge } from '../StatusBadge';

/** The user's roles in `service`, its status and its replies. Place it in a wrapping `Row`. */
export function ServiceBadges({ service }: { service: Service }): ReactElement {
  const userId = useAppSelector(selectOwnUserId);
  const ownReply = useAppSelector(state => selectOwnReply(state, service));
  const showsDeclines = useAppSelector(
    state =>
      selectCanManageServices(state) && selectAreRepliesOpen(state, service),
  );
  const ownRoles = formatOwnRoles(getServiceAssignments(service), userId);
  const declinedCount = showsDeclines ? countReplies(service).declined : 0;
  return (
    <>
      {ownRoles && service.status !== 'cancelled' && <Badge label={ownRoles} />}
      <StatusBadge status={service.status} />
      {ownReply === 'unanswered' && (
        <Badge label="Reply needed" tone="warning" />
      )}
      {ownReply === 'declined' && <Badge label="You declined" tone="neutral" />}
      {declinedCount > 0 && (
        <Badge label={`${declinedCount} can't make it`} tone="error" />
      )}
      <SyncMark recordId={service.id} />
    </>
  );
}
