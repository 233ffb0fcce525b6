import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { formatCount } from '../../model/formatCount';
import { canManageTeam } from '../../model/permissions';
import { formatRoles } from '../../model/roles';
import type { Member } from '../../model/types';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { selectFirstSyncStatus } from '../../store/sync/selectors';
import { useRefresh } from '../../store/sync/useRefresh';
import { selectActiveTeam, selectMembers } from '../../store/teams/selectors';
import { Column, contentContainerStyle } from '../../theme';
import { AppScreen } from '../common/AppScreen';
import { MemberMenuButton } from './MemberMenuButton';
import { TeamDetails } from './TeamDetails';
import { TEAM_ROLE_LABELS } from './teamRoleLabels';

type MemberRowProps = { member: Member; canManage: boolean };

function MemberRow({ member, canManage }: MemberRowProps): ReactElement {
  const isSelf = useAppSelector(
    state => selectUser(state)?.id === member.userId,
  );
  return (
    <ListRow
      size="medium"
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      subtitle={formatRoles(member.instruments)}
      leading={<Avatar name={member.displayName} />}
      trailing={
        member.role === 'leader' && <Badge label={TEAM_ROLE_LABELS.leader} />
      }
      actions={canManage && <MemberMenuButton member={member} />}
    />
  );
}

/** A roster always has the user in it, so an empty one has not synced yet. */
function RosterPlaceholder(): ReactElement {
  const firstSyncStatus = useAppSelector(selectFirstSyncStatus);
  const { isRefreshing, refresh } = useRefresh();
  if (firstSyncStatus === 'loading') {
    return <Skeleton label="Loading members" rowCount={3} />;
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title="Couldn't load the roster"
      message="Check your connection and try again."
    >
      <Button label="Try again" isBusy={isRefreshing} onPress={refresh} />
    </EmptyState>
  );
}

/** Becomes a read-only roster when the user is demoted while it is open. */
export function TeamSettingsScreen(): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const team = useAppSelector(selectActiveTeam);
  const members = useAppSelector(selectMembers);
  const { isRefreshing, refresh } = useRefresh();

  if (!team) {
    return null;
  }
  return (
    <AppScreen
      header={<Header title="Team settings" onBack={navigation.goBack} />}
    >
      <FlatList
        data={members}
        keyExtractor={member => member.userId}
        renderItem={({ item }) => (
          <MemberRow member={item} canManage={canManageTeam(team)} />
        )}
        ListHeaderComponent={
          <Column $gap={8}>
            <TeamDetails team={team} />
            {members.length > 0 && (
              <SectionHeader title={formatCount(members.length, 'member')} />
            )}
          </Column>
        }
        ListEmptyComponent={RosterPlaceholder}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentContainerStyle}
      />
    </AppScreen>
  );
}
