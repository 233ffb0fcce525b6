import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../session/slice';

interface NotificationsState {
  /** The service of a tapped notification, until the navigator has opened it. */
  openedServiceId: string | null;
  isDeviceRegistered: boolean;
  hasRequestedPermission: boolean;
  /** The reminders last passed to the device, to skip an unchanged list. */
  remindersJson: string | null;
}

const initialState: NotificationsState = {
  openedServiceId: null,
  isDeviceRegistered: false,
  hasRequestedPermission: false,
  remindersJson: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    serviceOpened(state, { payload }: PayloadAction<string | null>) {
      state.openedServiceId = payload;
    },
    openedServiceHandled(state) {
      state.openedServiceId = null;
    },
    deviceRegistered(state) {
      state.isDeviceRegistered = true;
    },
    remindersScheduled(state, { payload }: PayloadAction<string | null>) {
      state.remindersJson = payload;
    },
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  serviceOpened,
  openedServiceHandled,
  deviceRegistered,
  remindersScheduled,
  permissionRequested,
} = notificationsSlice.actions;
