import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { canManageTeam } from '../../model/permissions';
import { selectOwnAwayPeriods } from '../../store/away/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/services/selectors';
import { selectUnsentEdits } from '../../store/sync/unsentEdits';
import { selectActiveTeam } from '../../store/teams/selectors';
import { Body } from '../../theme';
import { LeaveTeamSheet } from '../teams/LeaveTeamSheet';
import { OfflineLibraryRow } from './OfflineLibraryRow';

/** The rows of Profile that need an active team. */
export function TeamRows(): ReactElement | null {
  const navigation = useNavigation();
  const team = useAppSelector(selectActiveTeam);
  const unsentCount = useAppSelector(state => selectUnsentEdits(state).length);
  const awayCount = useAppSelector(
    state =>
      selectOwnAwayPeriods(state).filter(
        period => period.endDate >= selectToday(state),
      ).length,
  );
  const [isLeaving, setIsLeaving] = useState(false);

  if (!team) {
    return null;
  }
  return (
    <View>
      <OfflineLibraryRow />
      {unsentCount > 0 && (
        <ListRow
          size="setting"
          title="Unsent changes"
          trailing={<Badge label={String(unsentCount)} tone="warning" />}
          hasChevron
          onPress={() => navigation.navigate('UnsentChanges')}
        />
      )}
      <ListRow
        size="setting"
        title="Dates I'm away"
        trailing={
          awayCount > 0 && <Body $color="textSecondary">{awayCount}</Body>
        }
        hasChevron
        onPress={() => navigation.navigate('AwayDates')}
      />
      <ListRow
        size="setting"
        title="Notifications and calendar"
        hasChevron
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      {canManageTeam(team) && (
        <ListRow
          size="setting"
          title="Team settings"
          hasChevron
          onPress={() => navigation.navigate('TeamSettings')}
        />
      )}
      <ListRow
        size="setting"
        title="Leave team"
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && (
        <LeaveTeamSheet team={team} onClose={() => setIsLeaving(false)} />
      )}
    </View>
  );
}
