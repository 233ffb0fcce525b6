import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ErrorText } from '../../components/ErrorText';
import { FooterBar } from '../../components/FooterBar';
import { Header } from '../../components/Header';
import { ScrollContent } from '../../components/ScrollContent';
import { useShowToast } from '../../components/toast/ToastProvider';
import { getReportingPeriods } from '../../model/reportingPeriods';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../store/hooks';
import { selectToday } from '../../store/services/selectors';
import { exportSongUsage } from '../../store/songs/usageThunks';
import { Body, Column, Row } from '../../theme';
import { AppScreen } from '../common/AppScreen';
import { DateTimeField } from '../common/DateTimeField';

export function SongUsageScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const periods = getReportingPeriods(useAppSelector(selectToday));
  const [startDate, setStartDate] = useState(periods[0].startDate);
  const [endDate, setEndDate] = useState(periods[0].endDate);
  const isRangeValid = startDate <= endDate;
  const csvExport = useAsyncAction(async () => {
    if (await dispatch(exportSongUsage({ startDate, endDate }))) {
      showToast({ message: 'Song usage saved' });
    }
  });

  const footer = (
    <FooterBar>
      <Column $fill $gap={10}>
        <ErrorText message={csvExport.error?.message} />
        <Button
          label="Export CSV"
          icon="tray-arrow-down"
          variant="filled"
          disabled={!isRangeValid}
          isBusy={csvExport.isPending}
          onPress={() => csvExport.run()}
        />
      </Column>
    </FooterBar>
  );
  return (
    <AppScreen
      header={<Header title="Export song usage" onBack={navigation.goBack} />}
      footer={footer}
    >
      <ScrollContent>
        <Body $color="textSecondary">
          A spreadsheet for your licence report: each song's title, author and
          CCLI number, and how many published services it was sung in.
        </Body>
        <Row $wrap role="radiogroup" aria-label="Period">
          {periods.map(period => (
            <Chip
              key={period.label}
              role="radio"
              label={period.label}
              isSelected={
                period.startDate === startDate && period.endDate === endDate
              }
              onPress={() => {
                setStartDate(period.startDate);
                setEndDate(period.endDate);
              }}
            />
          ))}
        </Row>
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
          error={isRangeValid ? null : 'Choose a date on or after From.'}
          onChange={setEndDate}
        />
      </ScrollContent>
    </AppScreen>
  );
}
