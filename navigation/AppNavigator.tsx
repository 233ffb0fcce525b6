import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  useNavigationContainerRef,
  type NavigationState,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { useDevice } from '../contexts';
import { useChartPreload } from '../screens/chart/hooks/useChartPreload';
import { LibraryQueryProvider } from '../screens/library/list/LibraryQueryProvider';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectOpenedServiceId } from '../store/notifications/selectors';
import { openedServiceHandled } from '../store/notifications/slice';
import { selectSessionStatus } from '../store/session/selectors';
import { selectActiveTeam } from '../store/teams/selectors';
import { isModalRoute, RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

/** Colors the native stack's background, which shows during transitions. */
function useNavigationTheme(): Theme {
  const { name, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = name === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [name, colors]);
}

/** Renders nothing, under the splash screen, until the session is restored. */
export function AppNavigator(): ReactElement | null {
  const { splashScreen } = useDevice();
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const theme = useNavigationTheme();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const teamId = useAppSelector(state => selectActiveTeam(state)?.id);
  const openedServiceId = useAppSelector(selectOpenedServiceId);
  const [readyTeamId, setReadyTeamId] = useState<string>();
  const [isModalOpen, setIsModalOpen] = useState(false);
  useChartPreload(readyTeamId);

  // A tapped notification can switch teams, so its service opens once that team's stack is mounted.
  // It also waits for a modal to close: iOS presents any screen above a modal as a sheet.
  useEffect(() => {
    if (openedServiceId && teamId && teamId === readyTeamId && !isModalOpen) {
      navigationRef.navigate('ServiceDetail', { serviceId: openedServiceId });
      dispatch(openedServiceHandled());
    }
  }, [
    dispatch,
    isModalOpen,
    navigationRef,
    openedServiceId,
    readyTeamId,
    teamId,
  ]);

  function handleReady(): void {
    setReadyTeamId(teamId);
    setIsModalOpen(false);
    splashScreen.hide();
  }

  function handleStateChange(state?: NavigationState): void {
    setIsModalOpen(
      state?.routes.some(route => isModalRoute(route.name)) ?? false,
    );
  }

  if (sessionStatus === 'starting') {
    return null;
  }
  // The key resets the stack when the team changes: its routes name that team's records.
  return (
    <LibraryQueryProvider key={teamId}>
      <Navigation
        ref={navigationRef}
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={handleReady}
        onStateChange={handleStateChange}
      />
    </LibraryQueryProvider>
  );
}
