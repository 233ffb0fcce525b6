import { SongUsageScreen } from './SongUsageScreen';
import { TeamSettingsScreen } from './TeamSettingsScreen';
import { TimeZoneScreen } from './TimeZoneScreen';

export const teamScreens = {
  TeamSettings: TeamSettingsScreen,
  TimeZone: TimeZoneScreen,
  SongUsage: SongUsageScreen,
};
