import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppSelector } from '../../store/hooks';
import { selectCanManageServices } from '../../store/schedule/selectors';
import { Content } from '../../theme';
import { TabScreen } from '../common/TabScreen';
import { ServiceList } from './home/ServiceList';

const TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const TabRow = styled(Content)`
  padding-bottom: 12px;
`;

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const canManage = useAppSelector(selectCanManageServices);
  const [tab, setTab] = useState<'upcoming' | 'past'>('upcoming');
  return (
    <TabScreen
      title="Services"
      action={
        canManage && (
          <Button
            label="+ Service"
            onPress={() => navigation.navigate('ServiceEditor', {})}
          />
        )
      }
    >
      <TabRow>
        <SegmentedControl
          label="Services to show"
          options={TABS}
          value={tab}
          onChange={setTab}
        />
      </TabRow>
      <ServiceList key={tab} isPast={tab === 'past'} />
    </TabScreen>
  );
}
