import type { RootState } from '../types';

export const selectOpenedServiceId = (state: RootState): string | null =>
  state.notifications.openedServiceId;
