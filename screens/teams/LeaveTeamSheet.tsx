import type { ReactElement } from 'react';
import { formatCount } from '../../model/formatCount';
import { isLastLeader } from '../../model/permissions';
import type { Team } from '../../model/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { selectTeamUnsentCount } from '../../store/sync/selectors';
import { leaveTeam } from '../../store/teams/rosterThunks';
import { selectMembers } from '../../store/teams/selectors';
import { ConfirmActionSheet } from '../common/ConfirmActionSheet';
import { NoticeSheet } from '../common/NoticeSheet';

type Props = { team: Team; onClose: () => void };

export function LeaveTeamSheet({ team, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const members = useAppSelector(selectMembers);
  const lostCount = useAppSelector(selectTeamUnsentCount);
  const loss =
    lostCount > 0 ? ` and lose ${formatCount(lostCount, 'unsent change')}` : '';

  const nextStep =
    members.length > 1
      ? 'Make someone else a leader'
      : 'Invite someone and make them a leader';

  if (user && isLastLeader(members, user.id)) {
    return (
      <NoticeSheet
        title="Choose another leader first"
        message={`You're the only leader of ${team.name}. ${nextStep} in Team settings, then you can leave.`}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmActionSheet
      title={`Leave ${team.name}${loss}?`}
      message="You're taken off its upcoming services, and its charts are removed from this device. You'll need an invite code to come back."
      confirmLabel="Leave team"
      isDestructive
      onConfirm={() => dispatch(leaveTeam())}
      onClose={onClose}
    />
  );
}
