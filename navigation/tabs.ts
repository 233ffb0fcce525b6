import { StackActions, type StackActionType } from '@react-navigation/native';
import type { IconName } from '../components/Icon';

export type TabRouteName = 'Home' | 'Library' | 'Tools' | 'Profile';

type Tab = { routeName: TabRouteName; label: string; icon: IconName };

export const TABS: readonly Tab[] = [
  { routeName: 'Home', label: 'Services', icon: 'calendar-month' },
  { routeName: 'Library', label: 'Library', icon: 'music-box-multiple' },
  { routeName: 'Tools', label: 'Tools', icon: 'metronome' },
  { routeName: 'Profile', label: 'Profile', icon: 'account-circle' },
];

export function isTabRoute(routeName: string): boolean {
  return TABS.some(tab => tab.routeName === routeName);
}

/**
 * Keeps Home at the bottom of the stack with at most one other tab above it,
 * so Android's back button returns to Home and then leaves the app.
 */
export function getSwitchTabAction(
  currentRouteName: string,
  targetRouteName: TabRouteName,
): StackActionType {
  if (targetRouteName === 'Home') {
    return StackActions.popTo('Home');
  }
  return currentRouteName === 'Home'
    ? StackActions.push(targetRouteName)
    : StackActions.replace(targetRouteName);
}
