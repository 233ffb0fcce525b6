import { AddSongsScreen } from './AddSongsScreen';
import { AwayDatesScreen } from './AwayDatesScreen';
import { AwayEditorScreen } from './AwayEditorScreen';
import { DuplicateServiceScreen } from './DuplicateServiceScreen';
import { HomeScreen } from './HomeScreen';
import { SectionOrderScreen } from './sectionOrder/SectionOrderScreen';
import { ServiceDetailScreen } from './ServiceDetailScreen';
import { ServiceEditorScreen } from './ServiceEditorScreen';

/** Home is listed first because the stack opens on its first screen. */
export const scheduleScreens = {
  Home: HomeScreen,
  ServiceDetail: ServiceDetailScreen,
  AwayDates: AwayDatesScreen,
};

export const scheduleModals = {
  ServiceEditor: ServiceEditorScreen,
  AddSongs: AddSongsScreen,
  DuplicateService: DuplicateServiceScreen,
  AwayEditor: AwayEditorScreen,
  SectionOrder: SectionOrderScreen,
};
