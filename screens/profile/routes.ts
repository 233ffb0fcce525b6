import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileScreens = {
  Profile: ProfileScreen,
  NotificationSettings: NotificationSettingsScreen,
};
