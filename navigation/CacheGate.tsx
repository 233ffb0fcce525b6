import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Header } from '../components/Header';
import { Skeleton } from '../components/Skeleton';
import { AppScreen } from '../screens/common/AppScreen';
import { TabScreen } from '../screens/common/TabScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsCachePartial } from '../store/session/selectors';
import { Content } from '../theme';
import { TABS } from './tabs';

function LoadingScreen({ routeName }: { routeName: string }): ReactElement {
  const navigation = useNavigation();
  const tabLabel = TABS.find(tab => tab.routeName === routeName)?.label;
  const skeleton = (
    <Content>
      <Skeleton label="Loading" />
    </Content>
  );
  return tabLabel ? (
    <TabScreen title={tabLabel}>{skeleton}</TabScreen>
  ) : (
    <AppScreen header={<Header onBack={navigation.goBack} />}>
      {skeleton}
    </AppScreen>
  );
}

type Props = { routeName: string; children: ReactNode };

/** Replaces every screen but Home until the whole cache is loaded, so none acts on missing rows. */
export function CacheGate({ routeName, children }: Props): ReactElement {
  const isWaiting = useAppSelector(
    state => routeName !== 'Home' && selectIsCachePartial(state),
  );
  return isWaiting ? <LoadingScreen routeName={routeName} /> : <>{children}</>;
}
