import { ProfileScreen } from './ProfileScreen';

export const profileScreens = { Profile: ProfileScreen };
