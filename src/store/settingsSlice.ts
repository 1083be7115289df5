import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemeMode } from '../theme';

/** Preferences of this device, which outlive sign-out. */
export interface Settings {
  appearance: ThemeMode;
  isNearMeEnabled: boolean;
  isDeckAlertEnabled: boolean;
  isDeadlineReminderEnabled: boolean;
}

const initialState: Settings = {
  appearance: 'system',
  isNearMeEnabled: false,
  isDeckAlertEnabled: true,
  isDeadlineReminderEnabled: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

export function isValidSettings({ appearance }: Settings): boolean {
  return ['system', 'light', 'dark'].includes(appearance);
}
