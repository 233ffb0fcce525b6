import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../session/slice';

interface NotificationsState {
  /** The service of a tapped notification, until the navigator has opened it. */
  openedServiceId: string | null;
  isDeviceRegistered: boolean;
  hasRequestedPermission: boolean;
}

const initialState: NotificationsState = {
  openedServiceId: null,
  isDeviceRegistered: false,
  hasRequestedPermission: false,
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
  permissionRequested,
} = notificationsSlice.actions;
