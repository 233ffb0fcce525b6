import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { FooterBar } from '../../components/FooterBar';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import type { Team } from '../../model/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { syncAll } from '../../store/sync/thunks';
import { selectActiveTeam, selectTeams } from '../../store/teams/selectors';
import { switchTeam } from '../../store/teams/thunks';
import { Content, Row, Title } from '../../theme';
import { AppScreen } from '../common/AppScreen';
import { RevocationNotice } from '../common/RevocationNotice';
import { AddTeamButtons } from './AddTeamButtons';
import { TEAM_ROLE_LABELS } from './teamRoleLabels';

const TitleRow = styled(Row)`
  min-height: 64px;
`;

export function TeamPickerScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const teams = useAppSelector(selectTeams);
  const activeTeam = useAppSelector(selectActiveTeam);

  useFocusEffect(
    useCallback(() => {
      dispatch(syncAll());
    }, [dispatch]),
  );

  // A change of active team resets the stack, which closes this screen.
  function closeIfAlreadyActive(team: Team): void {
    if (team.id === activeTeam?.id) {
      navigation.goBack();
    }
  }

  function openTeam(team: Team): void {
    dispatch(switchTeam(team.id));
    closeIfAlreadyActive(team);
  }

  const header = activeTeam ? (
    <Header title="Teams" onBack={navigation.goBack} />
  ) : (
    <Content>
      <TitleRow $spread>
        <Title>Teams</Title>
        <IconButton
          icon="account-circle"
          label="Profile"
          onPress={() => navigation.navigate('Account')}
        />
      </TitleRow>
    </Content>
  );

  if (teams.length === 0) {
    return (
      <AppScreen header={header} overlay={<RevocationNotice />}>
        <ScrollContent>
          <EmptyState
            icon="account-group"
            title="You're not on a team yet"
            message="Start one for your church, or ask your leader for the 8-character code."
          >
            <AddTeamButtons onJoined={closeIfAlreadyActive} />
          </EmptyState>
        </ScrollContent>
      </AppScreen>
    );
  }
  return (
    <AppScreen
      header={header}
      overlay={<RevocationNotice />}
      footer={
        <FooterBar>
          <AddTeamButtons fill onJoined={closeIfAlreadyActive} />
        </FooterBar>
      }
    >
      <ScrollContent>
        <View>
          {teams.map(team => (
            <ListRow
              key={team.id}
              title={team.name}
              subtitle={TEAM_ROLE_LABELS[team.role]}
              leading={<Avatar name={team.name} size={48} />}
              trailing={
                team.id === activeTeam?.id && (
                  <Icon
                    name="check-circle"
                    color="accentText"
                    label="Current team"
                  />
                )
              }
              hasChevron={team.id !== activeTeam?.id}
              onPress={() => openTeam(team)}
            />
          ))}
        </View>
      </ScrollContent>
    </AppScreen>
  );
}
