import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { canManageTeam } from '../../model/permissions';
import { useAppSelector } from '../../store/hooks';
import { selectActiveTeam } from '../../store/teams/selectors';
import { LeaveTeamSheet } from '../teams/LeaveTeamSheet';

/** The rows of Profile that need an active team. */
export function TeamRows(): ReactElement | null {
  const navigation = useNavigation();
  const team = useAppSelector(selectActiveTeam);
  const [isLeaving, setIsLeaving] = useState(false);

  if (!team) {
    return null;
  }
  return (
    <View>
      <ListRow
        size="setting"
        title="Notifications"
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
