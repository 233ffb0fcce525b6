import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppScreen } from '../common/AppScreen';
import { ChartPane } from './ChartPane';
import { Stage } from './stage/Stage';

type Props = StaticScreenProps<{ songId: string }>;

/** A chart opened from the library. */
export function ChartScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const { songId } = route.params;

  return (
    <AppScreen hasBottomInset={false}>
      <Stage>
        <ChartPane
          key={songId}
          songId={songId}
          onBack={() => navigation.goBack()}
        />
      </Stage>
    </AppScreen>
  );
}
