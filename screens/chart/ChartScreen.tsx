import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';
import { ChartPane } from './ChartPane';
import { useKeepAwake } from './hooks/useKeepAwake';

type Props = StaticScreenProps<{ songId: string }>;

/** A chart opened from the library. */
export function ChartScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const { songId } = route.params;
  useKeepAwake();
  return (
    <AppScreen hasBottomInset={false}>
      <ChartPane
        key={songId}
        songId={songId}
        onBack={() => navigation.goBack()}
      />
    </AppScreen>
  );
}
