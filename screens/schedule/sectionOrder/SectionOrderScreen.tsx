import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ScrollContent } from '../../../components/ScrollContent';
import { listSectionLabels, parseChart } from '../../../music';
import { useAppSelector } from '../../../store/hooks';
import { selectService } from '../../../store/services/selectors';
import { useChart } from '../../../store/songs/useChart';
import { AppScreen } from '../../common/AppScreen';
import { ChartUnavailable } from '../../common/ChartUnavailable';
import { SectionOrderEditor } from './SectionOrderEditor';

export function SectionOrderScreen({
  route,
}: StaticScreenProps<{ serviceId: string; itemId: string }>): ReactElement {
  const { serviceId, itemId } = route.params;
  const navigation = useNavigation();
  const service = useAppSelector(state => selectService(state, serviceId));
  const item = service?.items.find(({ id }) => id === itemId);
  const { song, status, retry } = useChart(item?.songId);
  const chartText = song?.chartText ?? '';
  const chart = useMemo(() => parseChart(chartText), [chartText]);

  if (service && item && song && listSectionLabels(chart).length > 0) {
    return (
      <SectionOrderEditor
        service={service}
        item={item}
        songTitle={song.title}
        chart={chart}
      />
    );
  }

  function renderBody(): ReactElement {
    if (!item) {
      return (
        <ScrollContent>
          <EmptyState
            icon="playlist-remove"
            title="This song is no longer in the set"
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        </ScrollContent>
      );
    }
    if (!song) {
      return <ChartUnavailable status={status} onRetry={retry} />;
    }
    return (
      <ScrollContent>
        <EmptyState
          icon="format-list-numbered"
          title="This chart has no sections"
          message="Add lines like {Verse 1} and {Chorus} to the chart, then set their order here."
        >
          <Button
            label="Edit song"
            onPress={() =>
              navigation.navigate('SongEditor', { songId: song.id })
            }
          />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <AppScreen
      header={<Header title="Section order" onClose={navigation.goBack} />}
    >
      {renderBody()}
    </AppScreen>
  );
}
