import { HomeScreen } from './HomeScreen';

/** Home is listed first because the stack opens on its first screen. */
export const scheduleScreens = { Home: HomeScreen };

export const scheduleModals = {};
