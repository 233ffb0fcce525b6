import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { canManageServices } from '../../model/permissions';
import { useAppSelector } from '../../store/hooks';
import { selectActiveTeam } from '../../store/teams/selectors';
import { TabScreen } from '../shared/TabScreen';
import { InviteButton } from '../teams/InviteButton';

export function HomeScreen(): ReactElement {
  const team = useAppSelector(selectActiveTeam);
  return (
    <TabScreen title="Services">
      <ScrollContent>
        <EmptyState
          icon="calendar-blank"
          title="No services scheduled"
          message={
            canManageServices(team)
              ? 'Invite your musicians and singers, and add your songs to the library.'
              : 'When your leader plans a service, it shows up here.'
          }
        >
          <InviteButton />
        </EmptyState>
      </ScrollContent>
    </TabScreen>
  );
}
