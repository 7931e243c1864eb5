import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../services/Notifications';

/** Assumed granted until the permission is read, so that no notice precedes its prompt. */
const initialState: NotificationPermission = {
  isGranted: true,
  canScheduleExactAlarms: true,
};

export const permissionSlice = createSlice({
  name: 'notificationPermission',
  initialState,
  reducers: {
    permissionRead(state, action: PayloadAction<NotificationPermission>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { permissionRead } = permissionSlice.actions;
