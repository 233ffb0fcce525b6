import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { isLastLeader } from '../../model/permissions';
import type { Member } from '../../model/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { removeMember, setMemberRole } from '../../store/teams/rosterThunks';
import { selectMembers } from '../../store/teams/selectors';
import { ConfirmActionSheet } from '../common/ConfirmActionSheet';
import { TEAM_ROLE_LABELS } from './teamRoleLabels';

type OpenSheet = 'menu' | 'promote' | 'demote' | 'remove' | null;

type Props = { member: Member };

export function MemberMenuButton({ member }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { userId, displayName, role } = member;
  const isSelf = useAppSelector(state => selectUser(state)?.id === userId);
  const isOnlyLeader = useAppSelector(state =>
    isLastLeader(selectMembers(state), userId),
  );
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${displayName}`}
        color="textSecondary"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={displayName}
          subtitle={TEAM_ROLE_LABELS[role]}
          actions={[
            role === 'member' && {
              label: 'Make leader',
              icon: 'account-arrow-up-outline',
              onPress: () => setOpenSheet('promote'),
            },
            role === 'leader' && {
              label: 'Make member',
              icon: 'account-arrow-down-outline',
              description: isOnlyLeader
                ? 'A team needs a leader. Make someone else one first.'
                : undefined,
              disabled: isOnlyLeader,
              onPress: () => setOpenSheet('demote'),
            },
            !isSelf && {
              label: 'Remove from team',
              icon: 'account-remove-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('remove'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'promote' && (
        <ConfirmActionSheet
          title={`Make ${displayName} a leader?`}
          message="Leaders plan and publish services, delete songs and manage the roster."
          confirmLabel="Make leader"
          onConfirm={() => dispatch(setMemberRole(userId, 'leader'))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'demote' && (
        <ConfirmActionSheet
          title={
            isSelf ? 'Step down as leader?' : `Make ${displayName} a member?`
          }
          message="Members play from the charts and edit songs, but can't change services or the roster."
          confirmLabel="Make member"
          onConfirm={() => dispatch(setMemberRole(userId, 'member'))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'remove' && (
        <ConfirmActionSheet
          title={`Remove ${displayName}?`}
          message="They're taken off upcoming services and lose the team's charts. The invite code changes, so they can't rejoin with the old one."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => dispatch(removeMember(userId))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
