import type { StaticParamList } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { DisplayNameScreen } from '../screens/auth/DisplayNameScreen';
import { authScreens } from '../screens/auth/routes';
import { chartModals, chartScreens } from '../screens/chart/routes';
import { libraryModals, libraryScreens } from '../screens/library/routes';
import { AccountScreen } from '../screens/profile/AccountScreen';
import { profileScreens } from '../screens/profile/routes';
import { scheduleModals, scheduleScreens } from '../screens/schedule/routes';
import { teamScreens } from '../screens/teams/routes';
import { TeamPickerScreen } from '../screens/teams/TeamPickerScreen';
import { toolScreens } from '../screens/tools/routes';
import { CacheGate } from './CacheGate';
import { isTabRoute } from './tabs';
import { useAccountStage } from './useAccountStage';

const TAB_OPTIONS: NativeStackNavigationOptions = {
  animation: 'none',
  gestureEnabled: false,
};

const teamModals = { ...scheduleModals, ...libraryModals, ...chartModals };

export function isModalRoute(routeName: string): boolean {
  return routeName in teamModals;
}

const useIsSignedOut = (): boolean => useAccountStage() === 'signedOut';
const useNeedsName = (): boolean => useAccountStage() === 'needsName';
const useHasTeam = (): boolean => useAccountStage() === 'hasTeam';
const useHasName = (): boolean =>
  ['needsTeam', 'hasTeam'].includes(useAccountStage());

/** The initial route is the first screen of the first group whose `if` holds. */
export const RootStack = createNativeStackNavigator({
  screenOptions: ({ route }) => ({
    headerShown: false,
    // From iOS 26 a swipe anywhere goes back, which would take the swipe between songs.
    fullScreenGestureEnabled: false,
    ...(isTabRoute(route.name) && TAB_OPTIONS),
  }),
  screenLayout: ({ route, children }) => (
    <CacheGate routeName={route.name}>{children}</CacheGate>
  ),
  groups: {
    SignedOut: { if: useIsSignedOut, screens: authScreens },
    NeedsName: {
      if: useNeedsName,
      screens: { DisplayName: DisplayNameScreen },
    },
    Team: {
      if: useHasTeam,
      screens: {
        ...scheduleScreens,
        ...libraryScreens,
        ...chartScreens,
        ...toolScreens,
        ...profileScreens,
        ...teamScreens,
      },
    },
    TeamModals: {
      if: useHasTeam,
      screenOptions: { presentation: 'fullScreenModal' },
      screens: teamModals,
    },
    User: {
      if: useHasName,
      screens: { TeamPicker: TeamPickerScreen, Account: AccountScreen },
    },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
