import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectService } from '../../store/services/selectors';
import { AppScreen } from '../common/AppScreen';
import { SetlistPane } from './SetlistPane';

type Props = StaticScreenProps<{ serviceId: string; itemId?: string }>;

/** The charts of a service, from the row `itemId` or from the top of the set. */
export function ServiceChartScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const { serviceId } = route.params;
  const firstItemId = useAppSelector(
    state => selectService(state, serviceId)?.items[0]?.id,
  );
  const [itemId, setItemId] = useState(route.params.itemId ?? firstItemId);
  return (
    <AppScreen hasBottomInset={false}>
      <SetlistPane
        serviceId={serviceId}
        itemId={itemId ?? firstItemId}
        onItemChange={setItemId}
        onBack={() => navigation.goBack()}
      />
    </AppScreen>
  );
}
