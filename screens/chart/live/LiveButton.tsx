import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import {
  MenuSheet,
  type MenuAction,
} from '../../../components/sheet/MenuSheet';
import { getUserRoles } from '../../../model/assignments';
import { canManageServices } from '../../../model/permissions';
import type { SetlistItem } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/selectors';
import { selectActiveTeam } from '../../../store/teams/selectors';
import { useLeaderName } from './useLeaderName';
import type { LiveSet } from './useLiveSet';

type Props = { liveSet: LiveSet; item: SetlistItem };

/** Opens the choice to lead or follow. A team leader or the song's leader can lead. */
export function LiveButton({ liveSet, item }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const leaderName = useLeaderName(liveSet);
  const canLead = useAppSelector(
    state =>
      canManageServices(selectActiveTeam(state)) ||
      getUserRoles(item.assignments, selectUser(state)?.id).includes('lead'),
  );
  const { mode } = liveSet;
  const isLive = mode === 'leading' || mode === 'following';

  const followAction: MenuAction = {
    label: `Follow ${leaderName ?? 'the leader'}`,
    icon: 'account-arrow-right-outline',
    description: 'You keep your own capo, text size and display.',
    onPress: liveSet.startFollowing,
  };
  const leadAction: MenuAction = {
    label: leaderName ? `Take over from ${leaderName}` : 'Lead the band',
    icon: 'access-point',
    description: 'Key changes reach your followers and are not saved.',
    onPress: liveSet.startLeading,
  };
  const stopAction: MenuAction = {
    label: `Stop ${mode}`,
    icon: 'access-point-off',
    onPress: liveSet.stop,
  };

  return (
    <>
      <IconButton
        icon="access-point"
        label="Lead or follow"
        color={isLive ? 'accentText' : 'text'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title="Follow the leader"
          subtitle="Followers' charts move to the leader's song, section and key."
          actions={[
            canLead && mode !== 'leading' && leadAction,
            isLive ? stopAction : followAction,
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
