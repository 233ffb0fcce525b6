import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { useDevice } from '../contexts';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus } from '../store/session/selectors';
import { selectActiveTeam } from '../store/teams/selectors';
import { RootStack } from './RootStack';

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

/** Renders nothing, under the splash screen, until the cache is loaded. */
export function AppNavigator(): ReactElement | null {
  const { splashScreen } = useDevice();
  const theme = useNavigationTheme();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const teamId = useAppSelector(state => selectActiveTeam(state)?.id);

  if (sessionStatus === 'starting') {
    return null;
  }
  // The key resets the stack when the team changes: its routes name that team's records.
  return (
    <Navigation
      key={teamId}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => splashScreen.hide()}
    />
  );
}
