import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ProfileScreen } from './ProfileScreen';
import { UnsentChangesScreen } from './UnsentChangesScreen';

export const profileScreens = {
  Profile: ProfileScreen,
  NotificationSettings: NotificationSettingsScreen,
  UnsentChanges: UnsentChangesScreen,
};
