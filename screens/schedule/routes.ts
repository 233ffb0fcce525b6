import { AddSongsScreen } from './AddSongsScreen';
import { HomeScreen } from './HomeScreen';
import { SectionOrderScreen } from './sectionOrder/SectionOrderScreen';
import { ServiceDetailScreen } from './ServiceDetailScreen';
import { ServiceEditorScreen } from './ServiceEditorScreen';

/** Home is listed first because the stack opens on its first screen. */
export const scheduleScreens = {
  Home: HomeScreen,
  ServiceDetail: ServiceDetailScreen,
};

export const scheduleModals = {
  ServiceEditor: ServiceEditorScreen,
  AddSongs: AddSongsScreen,
  SectionOrder: SectionOrderScreen,
};
