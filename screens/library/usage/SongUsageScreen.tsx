import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorText } from '../../../components/ErrorText';
import { FooterBar } from '../../../components/FooterBar';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { formatCount } from '../../../model/formatCount';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../../store/hooks';
import {
  selectUsageReport,
  type UsageReportRow,
} from '../../../store/library/usageSelectors';
import { selectToday } from '../../../store/services/selectors';
import { exportSongUsage } from '../../../store/songs/usageThunks';
import {
  Column,
  contentContainerStyle,
  ListTitle,
  Secondary,
} from '../../../theme';
import { AppScreen } from '../../shared/AppScreen';
import { DateTimeField } from '../../shared/DateTimeField';

/** The report for a licence such as CCLI: how often each song was sung in a date range. */
export function SongUsageScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const today = useAppSelector(selectToday);
  const [startDate, setStartDate] = useState(
    `${Number(today.slice(0, 4)) - 1}${today.slice(4, 7)}-01`,
  );
  const [endDate, setEndDate] = useState(today);
  const rows = useAppSelector(state =>
    selectUsageReport(state, startDate, endDate),
  );
  const isRangeValid = startDate <= endDate;

  const exporting = useAsyncAction(async () => {
    if (await dispatch(exportSongUsage({ startDate, endDate }))) {
      showToast({ message: 'Report saved' });
    }
  });

  function renderItem({
    item: { song, useCount },
  }: ListRenderItemInfo<UsageReportRow>): ReactElement {
    return (
      <ListRow
        size="medium"
        title={song.title}
        subtitle={[
          song.author,
          song.ccliNumber ? `CCLI ${song.ccliNumber}` : 'No CCLI number',
        ]
          .filter(Boolean)
          .join(' · ')}
        trailing={<ListTitle $color="accentText">{useCount}×</ListTitle>}
        onPress={() => navigation.navigate('SongDetail', { songId: song.id })}
      />
    );
  }

  return (
    <AppScreen
      header={<Header title="Song usage" onBack={navigation.goBack} />}
      footer={
        <FooterBar>
          <Column $fill $gap={8}>
            <ErrorText message={exporting.error?.message} />
            <Button
              label="Export CSV"
              icon="file-export-outline"
              variant="filled"
              disabled={!isRangeValid}
              isBusy={exporting.isPending}
              onPress={() => exporting.run()}
            />
          </Column>
        </FooterBar>
      }
    >
      <FlatList
        data={rows}
        keyExtractor={({ song }) => song.id}
        renderItem={renderItem}
        contentContainerStyle={contentContainerStyle}
        ListHeaderComponent={
          <Column $gap={12}>
            <Secondary>
              For licence reporting. A song counts once for each published
              service.
            </Secondary>
            <DateTimeField
              label="From"
              mode="date"
              value={startDate}
              onChange={setStartDate}
            />
            <DateTimeField
              label="To"
              mode="date"
              value={endDate}
              error={
                isRangeValid
                  ? undefined
                  : 'Choose a date on or after the first one.'
              }
              onChange={setEndDate}
            />
            {rows.length > 0 && (
              <SectionHeader title={formatCount(rows.length, 'song')} />
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="chart-bar"
            title="No songs in these dates"
            message="Try a longer range."
          />
        }
      />
    </AppScreen>
  );
}
