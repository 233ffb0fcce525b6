import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Screen, type ScreenProps } from '../../components/Screen';
import { BottomBarProvider } from '../../components/toast/BottomBar';
import { ToastHost } from '../../components/toast/ToastHost';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/sync/selectors';
import { StorageFailureBanner } from './StorageFailureBanner';

/** The frame of every signed-in screen: `Screen` with the status banners and toasts. */
export function AppScreen({
  banner,
  overlay,
  ...screenProps
}: ScreenProps): ReactElement {
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <BottomBarProvider>
      <Screen
        {...screenProps}
        banner={
          <>
            {isOffline && (
              <Banner
                icon="cloud-off-outline"
                message="Offline — showing saved charts"
              />
            )}
            <StorageFailureBanner />
            {banner}
          </>
        }
        overlay={
          <>
            {overlay}
            {isFocused && <ToastHost />}
          </>
        }
      />
    </BottomBarProvider>
  );
}
