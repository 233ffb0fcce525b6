import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { useDevice } from '../../contexts';
import { parseTimeZone, searchTimeZones } from '../../model/timeZones';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateTeam } from '../../store/teams/rosterThunks';
import { selectTimeZone } from '../../store/teams/selectors';
import { Content, contentContainerStyle } from '../../theme';
import { AppScreen } from '../common/AppScreen';
import { ConfirmActionSheet } from '../common/ConfirmActionSheet';

export function TimeZoneScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const teamTimeZone = useAppSelector(selectTimeZone);
  const [query, setQuery] = useState('');
  const [chosenTimeZone, setChosenTimeZone] = useState<string | null>(null);

  function renderRow({ item: timeZone }: { item: string }): ReactElement {
    const { city, region } = parseTimeZone(timeZone);
    const isCurrent = timeZone === teamTimeZone;
    return (
      <ListRow
        size="medium"
        title={city}
        subtitle={region}
        trailing={
          isCurrent && (
            <Icon
              name="check-circle"
              color="accentText"
              label="Current time zone"
            />
          )
        }
        onPress={() =>
          isCurrent ? navigation.goBack() : setChosenTimeZone(timeZone)
        }
      />
    );
  }

  return (
    <AppScreen header={<Header title="Time zone" onBack={navigation.goBack} />}>
      <Content>
        <SearchField
          label="Search time zones"
          placeholder="Nearest large city"
          value={query}
          onChangeText={setQuery}
        />
      </Content>
      <FlatList
        data={searchTimeZones(query, [teamTimeZone, device.getTimeZone()])}
        keyExtractor={timeZone => timeZone}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            title="No such time zone"
            message="Try the largest city that shares your time, such as Chicago, London or Lagos."
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentContainerStyle}
      />
      {chosenTimeZone && (
        <ConfirmActionSheet
          title={`Use ${parseTimeZone(chosenTimeZone).city} time?`}
          message="Everyone sees service times in this zone. Services that are already planned will show a different start time, so check them afterwards."
          confirmLabel="Change time zone"
          onConfirm={() =>
            dispatch(updateTeam({ timeZone: chosenTimeZone })).then(
              navigation.goBack,
            )
          }
          onClose={() => setChosenTimeZone(null)}
        />
      )}
    </AppScreen>
  );
}
