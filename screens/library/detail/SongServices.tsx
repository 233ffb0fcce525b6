import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import { getStartTime } from '../../../model/services';
import { describeSongUsage } from '../../../model/songUsage';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSongUsage } from '../../../store/library/selectors';
import {
  selectSongServices,
  selectStartOfToday,
  selectToday,
} from '../../../store/services/selectors';
import { Secondary } from '../../../theme';
import { SongServiceRow } from './SongServiceRow';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

/** The services that use a song: upcoming ones by date, then past ones, newest first. */
export function SongServices({ songId }: { songId: string }): ReactElement {
  const services = useAppSelector(state => selectSongServices(state, songId));
  const startOfToday = useAppSelector(selectStartOfToday);
  const usage = useAppSelector(state => selectSongUsage(state, songId));
  const pastUse = describeSongUsage(usage, useAppSelector(selectToday));
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const isUpcoming = (service: Service): boolean =>
    getStartTime(service) >= startOfToday;
  const orderedServices = [
    ...services.filter(isUpcoming),
    ...services.filter(service => !isUpcoming(service)).reverse(),
  ];

  return (
    <View>
      <SectionHeader title="Services" />
      {services.length === 0 && <Secondary>Not in any setlist yet.</Secondary>}
      {pastUse && <Secondary>{pastUse}</Secondary>}
      {orderedServices.slice(0, rowCount).map(service => (
        <SongServiceRow
          key={service.id}
          service={service}
          songId={songId}
          isUpcoming={isUpcoming(service)}
        />
      ))}
      {services.length > rowCount && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </View>
  );
}
